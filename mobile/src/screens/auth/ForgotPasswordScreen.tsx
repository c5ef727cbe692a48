import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '../../components/auth/AuthLayout';
import { EmailForm } from '../../components/auth/EmailForm';
import { useSendLoginCode } from '../../hooks/useSendLoginCode';
import type { RootScreenProps } from '../../navigation/types';

export function ForgotPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation('auth');
  const { mutateAsync: sendLoginCode } = useSendLoginCode();

  async function startPasswordReset(email: string): Promise<void> {
    await sendLoginCode(email);
    navigation.navigate('LoginCode', { email, purpose: 'resetPassword' });
  }

  return (
    <AuthLayout icon="key" title={t('forgotPassword.title')} message={t('forgotPassword.message')}>
      <EmailForm
        label={t('fields.email')}
        defaultEmail={route.params.email}
        onSubmit={startPasswordReset}
      />
    </AuthLayout>
  );
}
