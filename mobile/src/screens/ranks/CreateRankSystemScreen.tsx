import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGym } from '../../api/gyms';
import { QueryState } from '../../components/query/QueryState';
import { RankSystemForm } from '../../components/ranks/RankSystemForm';
import { Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { getPresetValues, type PresetRank } from '../../utils/rankPresets';

export function CreateRankSystemScreen({ route }: RootScreenProps<'CreateRankSystem'>): ReactNode {
  const { gymId, preset } = route.params;
  const { t } = useTranslation('ranks');
  const gymQuery = useGym(gymId);

  function formatRankName({ color, secondary_color: secondaryColor }: PresetRank): string {
    if (!secondaryColor) return t(`presets.beltNames.${color}`);
    const variant = secondaryColor === 'white' ? 'white' : 'black';
    return t(`presets.twoColorBeltNames.${variant}`, { color: t(`colors.${color}`) });
  }

  const gym = gymQuery.data;
  if (gym) {
    const initialValues = getPresetValues(preset, gym.disciplines, formatRankName);
    return (
      <RankSystemForm
        gym={gym}
        initialValues={{ ...initialValues, name: t(`presets.${preset}.name`) }}
      />
    );
  }
  return (
    <Screen title={t('editor.createTitle')}>
      <QueryState query={gymQuery}>{() => null}</QueryState>
    </Screen>
  );
}
