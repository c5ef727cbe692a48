import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategorySwitches } from '../../components/notifications/CategorySwitches';
import { PushPermissionCard } from '../../components/notifications/PushPermissionCard';
import { ReminderSetting } from '../../components/notifications/ReminderSetting';
import { Screen, SectionHeader, Text } from '../../components/ui';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  return (
    <Screen title={t('settings.title')}>
      <PushPermissionCard />
      <SectionHeader variant="overline" title={t('settings.categories')} />
      <CategorySwitches />
      <Text variant="caption">{t('settings.footer')}</Text>
      <SectionHeader variant="overline" title={t('reminders.title')} />
      <ReminderSetting />
    </Screen>
  );
}
