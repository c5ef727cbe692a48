import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../api/generated';
import type { BookingController } from '../../hooks/useBookingController';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import type { BookingAction } from '../../utils/sessions';
import { Button, type ButtonVariant } from '../ui';
import { CancelBookingSheet } from './CancelBookingSheet';

const VARIANTS: Record<BookingAction, ButtonVariant> = {
  book: 'primary',
  cancel: 'dangerTonal',
  joinWaitlist: 'primary',
  leaveWaitlist: 'outline',
};

/** In a list, only a session with a free spot gets the filled button. */
const COMPACT_VARIANTS: typeof VARIANTS = { ...VARIANTS, joinWaitlist: 'outline' };

interface BookingButtonProps {
  session: Session;
  booking: BookingController;
  compact?: boolean;
  /** Names the family member in the accessible label, where a screen books for several. */
  profileName?: string;
}

/** The button for `booking.action`. Only cancelling asks for confirmation. */
export function BookingButton({
  session,
  booking,
  compact = false,
  profileName,
}: BookingButtonProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatSessionName, formatStartPhrase } = useSessionFormatters();
  const currentTime = useCurrentTime();
  const [isConfirming, setIsConfirming] = useState(false);
  const { action } = booking;
  if (!action) return null;

  const label = t(`actions.${action}`);
  return (
    <>
      <Button
        label={label}
        aria-label={profileName ? `${profileName}: ${label}` : label}
        accessibilityHint={`${formatSessionName(session)}, ${formatStartPhrase(session.starts_at, currentTime)}`}
        variant={(compact ? COMPACT_VARIANTS : VARIANTS)[action]}
        compact={compact}
        pending={booking.isPending}
        onPress={() => {
          setIsConfirming(action === 'cancel');
          if (action !== 'cancel') booking.submitAction(action);
        }}
      />
      <CancelBookingSheet
        visible={isConfirming && action === 'cancel'}
        session={session}
        booking={booking}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
