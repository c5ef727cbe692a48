import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useChildProfile } from '../../api/family';
import type { Session } from '../../api/generated';
import type { BookingController } from '../../hooks/useBookingController';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import { ConfirmSheet } from '../ui';

interface CancelBookingSheetProps {
  visible: boolean;
  session: Session;
  booking: BookingController;
  onClose: () => void;
}

export function CancelBookingSheet({
  visible,
  session,
  booking,
  onClose,
}: CancelBookingSheetProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatSessionPhrase, formatStartPhrase } = useSessionFormatters();
  const currentTime = useCurrentTime();
  const childName = useChildProfile(booking.profileId)?.display_name;
  const context = childName === undefined ? undefined : 'child';
  const message = t(session.waitlist_count > 0 ? 'cancel.waitlistMessage' : 'cancel.message', {
    context,
    name: formatSessionPhrase(session),
    start: formatStartPhrase(session.starts_at, currentTime),
  });
  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t('cancel.title', { context, childName })}
      message={message}
      confirmLabel={t('actions.cancel')}
      cancelLabel={t('cancel.keep', { context })}
      pending={booking.isPending}
      error={booking.failure?.tone === 'danger' ? booking.failure.message : undefined}
      onConfirm={() => booking.submitAction('cancel', onClose)}
      onClose={onClose}
    />
  );
}
