import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { updateSettings, useDeviceSettingsStore } from '../../store/deviceSettingsStore';
import { IconTile, ListRow, RowGroup } from '../ui';
import { OptionRow } from './OptionRow';

const APPEARANCES = ['dark', 'light', 'system'] as const;

export function PreferenceRows(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const settings = useDeviceSettingsStore();

  return (
    <RowGroup>
      <ListRow
        title={t('notifications')}
        leading={<IconTile icon="notifications" tone="warning" />}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <OptionRow
        title={t('language.title')}
        leading={<IconTile icon="language" tone="teal" />}
        options={[
          { value: 'system', label: t('language.system') },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={settings.language}
        onChange={(language) => updateSettings({ language })}
      />
      <OptionRow
        title={t('appearance.title')}
        leading={<IconTile icon="contrast" tone="purple" />}
        options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
        value={settings.appearance}
        onChange={(appearance) => updateSettings({ appearance })}
      />
    </RowGroup>
  );
}
