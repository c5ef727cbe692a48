import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../store/accountStore';
import { Banner, Button } from '../ui';
import { AccountCodeForm } from './AccountCodeForm';
import { NewPasswordForm } from './NewPasswordForm';

type PasswordChangeStep = 'currentPassword' | 'loginCode' | 'newPassword';

interface PasswordChangeProps {
  initialStep: PasswordChangeStep;
  onSaved: () => void;
}

/** Sets a new password, authorized by the current password or by a recent login code. */
export function PasswordChange({ initialStep, onSaved }: PasswordChangeProps): ReactNode {
  const { t } = useTranslation('auth');
  const { email } = useCurrentUser();
  const [step, setStep] = useState(initialStep);

  if (step === 'loginCode') {
    return (
      <>
        <Banner icon="mail" message={t('code.message', { email })} />
        <AccountCodeForm onVerified={() => setStep('newPassword')} />
      </>
    );
  }
  return (
    <>
      <NewPasswordForm
        requiresCurrentPassword={step === 'currentPassword'}
        onSaved={onSaved}
        onCodeExpired={() => setStep('loginCode')}
      />
      {step === 'currentPassword' && (
        <Button
          variant="link"
          label={t('signIn.forgotPassword')}
          onPress={() => setStep('loginCode')}
        />
      )}
    </>
  );
}
