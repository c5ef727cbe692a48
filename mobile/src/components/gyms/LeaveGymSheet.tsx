import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Membership } from '../../api/generated';
import { useEndMembership } from '../../api/memberships';
import { showSuccessToast } from '../../services/feedback';
import { ConfirmActionSheet } from '../form/ConfirmActionSheet';

interface LeaveGymSheetProps {
  membership: Membership;
  visible: boolean;
  onClose: () => void;
}

/** Confirms leaving a gym, or withdrawing a join request when membership is pending. */
export function LeaveGymSheet({ membership, ...sheetProps }: LeaveGymSheetProps): ReactNode {
  const { t } = useTranslation('gyms');
  const { mutateAsync: endMembership } = useEndMembership();
  const action = membership.state === 'pending' ? 'withdraw' : 'leave';
  const gym = membership.gym.name;

  async function leaveGym(): Promise<void> {
    await endMembership(membership);
    showSuccessToast(t(`${action}.done`, { gym }));
  }

  return (
    <ConfirmActionSheet
      {...sheetProps}
      destructive
      title={t(`${action}.title`, { gym })}
      message={t(`${action}.message`, { gym })}
      confirmLabel={t(`${action}.confirm`)}
      cancelLabel={t(`${action}.cancel`)}
      onConfirm={leaveGym}
    />
  );
}
