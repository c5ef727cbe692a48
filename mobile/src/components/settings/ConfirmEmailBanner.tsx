import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../store/accountStore';
import { updateSettings, useDeviceSettingsStore } from '../../store/deviceSettingsStore';
import { Banner } from '../ui';

/** Asks an unverified user to confirm the email, to which undeliverable pushes are sent. */
export function ConfirmEmailBanner(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const dismissedByUserId = useDeviceSettingsStore(
    (settings) => settings.emailPromptDismissedByUserId,
  );
  if (user.is_email_verified || dismissedByUserId === user.id) return null;

  return (
    <Banner
      icon="mail"
      message={t('email.prompt')}
      action={{ label: t('email.confirm'), onPress: () => navigation.navigate('ConfirmEmail') }}
      onDismiss={() => updateSettings({ emailPromptDismissedByUserId: user.id })}
    />
  );
}
