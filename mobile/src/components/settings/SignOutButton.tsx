import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '../../store/accountStore';
import { usePendingMarkCount } from '../../store/attendanceQueueStore';
import { Button, ConfirmSheet } from '../ui';

/** Signs out at once, or after a warning when attendance marks have not been sent. */
export function SignOutButton(): ReactNode {
  const { t } = useTranslation('settings');
  const pendingMarkCount = usePendingMarkCount();
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  return (
    <>
      <Button
        variant="outline"
        icon="log-out-outline"
        label={t('signOut.action')}
        onPress={() => (pendingMarkCount > 0 ? setIsWarningOpen(true) : signOut())}
      />
      <ConfirmSheet
        destructive
        visible={isWarningOpen && pendingMarkCount > 0}
        title={t('signOut.unsentMarks', { count: pendingMarkCount })}
        message={t('signOut.unsentMarksMessage')}
        confirmLabel={t('signOut.confirm')}
        cancelLabel={t('signOut.cancel')}
        onConfirm={signOut}
        onClose={() => setIsWarningOpen(false)}
      />
    </>
  );
}
