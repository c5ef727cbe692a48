import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RankSystemList } from '../../api/generated';
import { useUpdateRankSettings } from '../../api/ranks';
import { useRankFormatters } from '../../hooks/useRankFormatters';
import { showErrorToast } from '../../services/feedback';
import { ListRow, RowGroup, SectionHeader, SwitchRow } from '../ui';
import { PresetSheet } from './PresetSheet';
import { RankColorStrip } from './RankColorStrip';

interface RankSettingsSectionProps {
  gymId: string;
  systemList: RankSystemList;
}

/** The gym's rank systems and rank settings, for an admin. */
export function RankSettingsSection({ gymId, systemList }: RankSettingsSectionProps): ReactNode {
  const { t } = useTranslation('ranks');
  const { formatSystem } = useRankFormatters();
  const navigation = useNavigation();
  const updateMutation = useUpdateRankSettings(gymId);
  const [isPresetSheetOpen, setIsPresetSheetOpen] = useState(false);
  const settings = updateMutation.isPending ? updateMutation.variables : systemList.settings;

  return (
    <>
      <SectionHeader
        title={t('systems.title')}
        action={{ label: t('systems.add'), onPress: () => setIsPresetSheetOpen(true) }}
      />
      <RowGroup>
        {systemList.items.map((system) => (
          <ListRow
            key={system.id}
            title={formatSystem(system)}
            onPress={() => navigation.navigate('EditRankSystem', { gymId, systemId: system.id })}
          >
            <RankColorStrip ranks={system.ranks} />
          </ListRow>
        ))}
        <SwitchRow
          title={t('settings.showProgress')}
          subtitle={t('settings.showProgressHint')}
          value={settings.is_progress_visible}
          onValueChange={(isVisible) =>
            updateMutation.mutate({ is_progress_visible: isVisible }, { onError: showErrorToast })
          }
        />
      </RowGroup>
      <PresetSheet
        gymId={gymId}
        visible={isPresetSheetOpen}
        onClose={() => setIsPresetSheetOpen(false)}
      />
    </>
  );
}
