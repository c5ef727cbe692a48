import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '../../components/auth/AuthLayout';
import { PasswordChange } from '../../components/auth/PasswordChange';
import { Button } from '../../components/ui';
import { setPasswordPromptReason, useAccountStore } from '../../store/accountStore';

function closePrompt(): void {
  setPasswordPromptReason(null);
}

/** Follows a sign-in by login code when the password was forgotten or has been cleared. */
export function PasswordPromptScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const reason = useAccountStore((state) => state.passwordPromptReason) ?? 'forgotten';

  return (
    <AuthLayout
      icon="lock-closed"
      title={t('passwordPrompt.title')}
      message={t(`passwordPrompt.${reason}`)}
    >
      <PasswordChange initialStep="newPassword" onSaved={closePrompt} />
      <Button variant="link" label={t('common:actions.notNow')} onPress={closePrompt} />
    </AuthLayout>
  );
}
