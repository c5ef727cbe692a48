import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { signInWithCode } from '../../api/auth';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { LoginCodeForm } from '../../components/auth/LoginCodeForm';
import { useSendLoginCode } from '../../hooks/useSendLoginCode';
import type { RootScreenProps } from '../../navigation/types';

export function LoginCodeScreen({ route }: RootScreenProps<'LoginCode'>): ReactNode {
  const { email, purpose } = route.params;
  const { t } = useTranslation('auth');
  const { mutateAsync: sendLoginCode } = useSendLoginCode();

  return (
    <AuthLayout icon="mail" title={t('code.title')} message={t('code.message', { email })}>
      <LoginCodeForm
        onSubmit={(code) => signInWithCode({ email, code }, purpose)}
        onSend={() => sendLoginCode(email)}
      />
    </AuthLayout>
  );
}
