import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Gym, RankSystemRequest } from '../../api/generated';
import { useGym } from '../../api/gyms';
import { QueryState } from '../../components/query/QueryState';
import { RankSystemForm } from '../../components/ranks/RankSystemForm';
import { Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { RANK_PRESETS, type PresetRank } from '../../utils/rankPresets';

export function CreateRankSystemScreen({ route }: RootScreenProps<'CreateRankSystem'>): ReactNode {
  const { gymId, preset } = route.params;
  const { t } = useTranslation('ranks');
  const gymQuery = useGym(gymId);

  function formatRankName({ color, secondary_color: secondaryColor }: PresetRank): string {
    if (!secondaryColor) return t(`presets.beltNames.${color}`);
    const variant = secondaryColor === 'white' ? 'white' : 'black';
    return t(`presets.twoColorBeltNames.${variant}`, { color: t(`colors.${color}`) });
  }

  function getPresetValues({ disciplines }: Gym): RankSystemRequest {
    const { countedDisciplines, ranks } = RANK_PRESETS[preset];
    const offeredDisciplines = countedDisciplines.filter((name) => disciplines.includes(name));
    return {
      discipline: offeredDisciplines[0] ?? disciplines[0] ?? '',
      name: t(`presets.${preset}.name`),
      counted_disciplines: offeredDisciplines,
      ranks: ranks.map((rank) => ({ ...rank, name: formatRankName(rank) })),
    };
  }

  const gym = gymQuery.data;
  if (gym) return <RankSystemForm gym={gym} initialValues={getPresetValues(gym)} />;
  return (
    <Screen title={t('editor.createTitle')}>
      <QueryState query={gymQuery}>{() => null}</QueryState>
    </Screen>
  );
}
