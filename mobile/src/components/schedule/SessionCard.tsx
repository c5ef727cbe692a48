import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Session } from '../../api/generated';
import { useBookingController } from '../../hooks/useBookingController';
import { spacing } from '../../theme';
import { BookingButton } from '../booking/BookingButton';
import { SessionStatusPill } from '../booking/SessionStatusPill';
import { Banner, Card, Row, Touchable, useIsNarrowLayout } from '../ui';
import { SessionSummary } from './SessionSummary';

interface SessionCardProps {
  session: Session;
  showsDay?: boolean;
  /** Called when the user presses the row's button. */
  onSubmit?: () => void;
}

/** A member's schedule row. It opens Session Detail, and books or joins the waitlist in place. */
export function SessionCard({ session, showsDay, onSubmit }: SessionCardProps): ReactNode {
  const navigation = useNavigation();
  const booking = useBookingController(session, { onSubmit });
  const isNarrow = useIsNarrowLayout();
  const hasButton = booking.action === 'book' || booking.action === 'joinWaitlist';

  return (
    <Card style={styles.card}>
      <View style={!isNarrow && styles.horizontal}>
        <Touchable
          onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
          style={[styles.summary, !isNarrow && styles.summaryBeside]}
        >
          <SessionSummary session={session} showsDay={showsDay} />
        </Touchable>
        <View style={isNarrow ? styles.below : styles.beside}>
          {hasButton ? (
            <BookingButton compact session={session} booking={booking} />
          ) : (
            <Row justify="flex-end">
              <SessionStatusPill session={session} />
            </Row>
          )}
        </View>
      </View>
      {booking.failure && (
        <View style={styles.below}>
          <Banner isAlert {...booking.failure} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  summary: { padding: 14 },
  summaryBeside: { flex: 1, paddingRight: spacing.sm },
  beside: { maxWidth: '40%', paddingRight: 14 },
  below: { paddingHorizontal: 14, paddingBottom: 14 },
});
