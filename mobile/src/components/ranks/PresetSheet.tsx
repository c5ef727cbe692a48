import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RANK_PRESET_NAMES, RANK_PRESETS } from '../../utils/rankPresets';
import { ListRow, RowGroup, Sheet } from '../ui';
import { RankColorStrip } from './RankColorStrip';

interface PresetSheetProps {
  gymId: string;
  visible: boolean;
  onClose: () => void;
}

export function PresetSheet({ gymId, visible, onClose }: PresetSheetProps): ReactNode {
  const { t } = useTranslation('ranks');
  const navigation = useNavigation();
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('presets.title')}
      message={t('presets.message')}
    >
      <RowGroup>
        {RANK_PRESET_NAMES.map((preset) => (
          <ListRow
            key={preset}
            title={t(`presets.${preset}.title`)}
            onPress={() => {
              onClose();
              navigation.navigate('CreateRankSystem', { gymId, preset });
            }}
          >
            <RankColorStrip ranks={RANK_PRESETS[preset].ranks} />
          </ListRow>
        ))}
      </RowGroup>
    </Sheet>
  );
}
