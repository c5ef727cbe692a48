import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '../../components/auth/AuthLayout';
import { PasswordChange } from '../../components/auth/PasswordChange';
import type { RootScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../store/accountStore';

export function ChangePasswordScreen({ navigation }: RootScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation('auth');
  const user = useCurrentUser();

  return (
    <AuthLayout
      icon="key"
      title={t('passwordPrompt.title')}
      message={t('passwordPrompt.forgotten')}
    >
      <PasswordChange
        initialStep={user.has_password ? 'currentPassword' : 'loginCode'}
        onSaved={() => navigation.goBack()}
      />
    </AuthLayout>
  );
}
