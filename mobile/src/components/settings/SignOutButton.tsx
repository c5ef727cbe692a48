import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '../../api/auth';
import { useUnsentMarkCount } from '../../store/attendanceQueueStore';
import { Button, ConfirmSheet } from '../ui';

/** Signs out at once, or after a warning when attendance marks have not been sent. */
export function SignOutButton(): ReactNode {
  const { t } = useTranslation('settings');
  const unsentMarkCount = useUnsentMarkCount();
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const signOutMutation = useMutation({ mutationFn: signOut });

  return (
    <>
      <Button
        variant="outline"
        icon="log-out-outline"
        label={t('signOut.action')}
        pending={signOutMutation.isPending}
        onPress={() => (unsentMarkCount > 0 ? setIsWarningOpen(true) : signOutMutation.mutate())}
      />
      <ConfirmSheet
        destructive
        visible={isWarningOpen && unsentMarkCount > 0}
        title={t('signOut.unsentMarks', { count: unsentMarkCount })}
        message={t('signOut.unsentMarksMessage')}
        confirmLabel={t('signOut.confirm')}
        cancelLabel={t('signOut.cancel')}
        pending={signOutMutation.isPending}
        onConfirm={() => signOutMutation.mutate()}
        onClose={() => setIsWarningOpen(false)}
      />
    </>
  );
}
