import type { ReactNode } from 'react';

import { signInWithCode } from '../../api/auth';
import { useSendLoginCode } from '../../hooks/useSendLoginCode';
import { useCurrentUser } from '../../store/accountStore';
import { LoginCodeForm } from './LoginCodeForm';

interface AccountCodeFormProps {
  onVerified: () => void;
}

/** Emails a login code to the signed-in user and verifies it. */
export function AccountCodeForm({ onVerified }: AccountCodeFormProps): ReactNode {
  const { email } = useCurrentUser();
  const { mutateAsync: sendLoginCode } = useSendLoginCode();

  async function verifyCode(code: string): Promise<void> {
    await signInWithCode({ email, code });
    onVerified();
  }

  return <LoginCodeForm sendsOnMount onSend={() => sendLoginCode(email)} onSubmit={verifyCode} />;
}
