import type { Session } from '../../api/generated';
import { useSessionBooking } from '../../hooks/useSessionBooking';
import { BookingButton } from '../booking/BookingButton';
import { Banner } from '../ui';

interface BookingFooterProps {
  session: Session;
}

export function BookingFooter({ session }: BookingFooterProps) {
  const booking = useSessionBooking(session);
  return (
    <>
      {booking.failure && <Banner {...booking.failure} />}
      <BookingButton session={session} booking={booking} />
    </>
  );
}
