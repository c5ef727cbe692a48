import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { saveNewEmail } from '../../api/account';
import { requestEmailChange } from '../../api/generated';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { EmailForm } from '../../components/auth/EmailForm';
import { LoginCodeForm } from '../../components/auth/LoginCodeForm';
import type { RootScreenProps } from '../../navigation/types';
import { showSuccessToast } from '../../services/feedback';
import { useCurrentUser } from '../../store/accountStore';

export function ChangeEmailScreen({ navigation }: RootScreenProps<'ChangeEmail'>): ReactNode {
  const { t } = useTranslation(['settings', 'auth']);
  const { email: currentEmail } = useCurrentUser();
  const [newEmail, setNewEmail] = useState<string>();

  async function sendCode(email: string): Promise<void> {
    await requestEmailChange({ body: { email } });
    setNewEmail(email);
  }

  async function confirmChange(email: string, code: string): Promise<void> {
    await saveNewEmail({ email, code });
    showSuccessToast(t('email.changed'));
    navigation.goBack();
  }

  return newEmail === undefined ? (
    <AuthLayout
      icon="mail"
      title={t('email.changeTitle')}
      message={t('email.changeMessage', { email: currentEmail })}
    >
      <EmailForm label={t('email.newEmail')} onSubmit={sendCode} />
    </AuthLayout>
  ) : (
    <AuthLayout
      icon="mail"
      title={t('auth:code.title')}
      message={t('auth:code.message', { email: newEmail })}
    >
      <LoginCodeForm
        onSend={() => sendCode(newEmail)}
        onSubmit={(code) => confirmChange(newEmail, code)}
      />
    </AuthLayout>
  );
}
