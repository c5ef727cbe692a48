import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountCodeForm } from '../../components/auth/AccountCodeForm';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { Button } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { showSuccessToast } from '../../services/feedback';
import { useCurrentUser } from '../../store/accountStore';

export function ConfirmEmailScreen({ navigation }: RootScreenProps<'ConfirmEmail'>): ReactNode {
  const { t } = useTranslation('auth');
  const { email } = useCurrentUser();

  function finishConfirmation(): void {
    showSuccessToast(t('confirmEmail.confirmed'));
    navigation.goBack();
  }

  return (
    <AuthLayout icon="mail" title={t('confirmEmail.title')} message={t('code.message', { email })}>
      <AccountCodeForm onVerified={finishConfirmation} />
      <Button
        variant="link"
        label={t('confirmEmail.changeEmail')}
        onPress={() => navigation.replace('ChangeEmail')}
      />
    </AuthLayout>
  );
}
