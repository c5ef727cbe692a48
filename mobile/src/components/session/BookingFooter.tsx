import type { ReactNode } from 'react';

import type { Session } from '../../api/generated';
import { useBookingController } from '../../hooks/useBookingController';
import { BookingButton } from '../booking/BookingButton';
import { Banner } from '../ui';

interface BookingFooterProps {
  session: Session;
}

export function BookingFooter({ session }: BookingFooterProps): ReactNode {
  const booking = useBookingController(session);
  return (
    <>
      {booking.failure && <Banner isAlert {...booking.failure} />}
      <BookingButton session={session} booking={booking} />
    </>
  );
}
