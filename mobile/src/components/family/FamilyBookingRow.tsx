import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FamilyProfile } from '../../api/family';
import type { Session } from '../../api/generated';
import { useLiveQuery } from '../../api/realtime/liveQuery';
import { getSessionQueryOptions } from '../../api/sessions';
import { useBookingController } from '../../hooks/useBookingController';
import { getErrorMessage } from '../../i18n/errorMessages';
import { radius, sizes, spacing } from '../../theme';
import { BookingButton } from '../booking/BookingButton';
import { SessionStatusPill } from '../booking/SessionStatusPill';
import { Button, PersonRow, Row, SkeletonBlock, useScreenReaderAnnouncement } from '../ui';

interface FamilyBookingRowProps {
  profile: FamilyProfile;
  sessionId: string;
}

export function FamilyBookingRow({ profile, sessionId }: FamilyBookingRowProps): ReactNode {
  const { t } = useTranslation();
  const {
    data: session,
    error,
    refetch,
  } = useLiveQuery(getSessionQueryOptions(profile.id, sessionId));
  if (session) return <LoadedRow profile={profile} session={session} />;

  return error ? (
    <PersonRow
      person={profile}
      subtitle={getErrorMessage(error)}
      actions={
        <Button
          compact
          variant="tonal"
          label={t('actions.tryAgain')}
          onPress={() => void refetch()}
        />
      }
    />
  ) : (
    <PersonRow
      person={profile}
      actions={
        <SkeletonBlock width={76} height={sizes.touchTarget} borderRadius={radius.control} />
      }
    />
  );
}

interface LoadedRowProps {
  profile: FamilyProfile;
  /** The session as profile sees it. */
  session: Session;
}

function LoadedRow({ profile, session }: LoadedRowProps): ReactNode {
  const booking = useBookingController(session, { profileId: profile.id });
  useScreenReaderAnnouncement(booking.failure?.message);

  return (
    <PersonRow
      person={profile}
      subtitle={booking.failure?.message}
      subtitleColor={booking.failure?.tone}
      actions={
        <BookingButton
          compact
          session={session}
          booking={booking}
          profileName={profile.display_name}
        />
      }
    >
      {session.my_booking && (
        <Row style={styles.status}>
          <SessionStatusPill session={session} />
        </Row>
      )}
    </PersonRow>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: spacing.xs },
});
