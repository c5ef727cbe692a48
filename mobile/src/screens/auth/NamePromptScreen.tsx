import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { saveAccountChanges } from '../../api/account';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { NameForm } from '../../components/auth/NameForm';
import { Button } from '../../components/ui';
import { signOut } from '../../store/accountStore';

/** Follows a first sign-in by login code, which creates an account without a name. */
export function NamePromptScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);

  return (
    <AuthLayout icon="person" title={t('namePrompt.title')} message={t('namePrompt.message')}>
      <NameForm submitLabel={t('common:actions.continue')} onSubmit={saveAccountChanges} />
      <Button variant="link" label={t('namePrompt.useAnotherAccount')} onPress={signOut} />
    </AuthLayout>
  );
}
