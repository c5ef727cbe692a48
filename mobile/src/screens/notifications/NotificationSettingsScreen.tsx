import { useTranslation } from 'react-i18next';

import { CategorySwitches } from '../../components/notifications/CategorySwitches';
import { PushPermissionCard } from '../../components/notifications/PushPermissionCard';
import { Screen, SectionHeader, Text } from '../../components/ui';

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  return (
    <Screen title={t('settings.title')}>
      <PushPermissionCard />
      <SectionHeader variant="overline" title={t('settings.categories')} />
      <CategorySwitches />
      <Text variant="caption">{t('settings.footer')}</Text>
    </Screen>
  );
}
