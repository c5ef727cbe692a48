import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCreateRecurringBooking, useRecurringBookings } from '../../api/recurringBookings';
import { useFormatters } from '../../hooks/useFormatters';
import { getErrorMessage } from '../../i18n/errorMessages';
import { playSuccessHaptic } from '../../services/feedback';
import { offerPushPermission } from '../../store/pushPromptStore';
import { spacing, type Tone } from '../../theme';
import type { LocalTime } from '../../utils/dates';
import { Banner, IconTile, SwitchRow } from '../ui';
import { RecurringResultSheet } from './RecurringResultSheet';
import { StopRecurringSheet } from './StopRecurringSheet';

interface RecurringBookingRowProps {
  templateId: string;
  title: string;
  weekday: number;
  startTime: LocalTime;
  tone?: Tone;
}

/** The switch that starts and stops the weekly booking of one class template. */
export function RecurringBookingRow({
  templateId,
  title,
  weekday,
  startTime,
  tone,
}: RecurringBookingRowProps): ReactNode {
  const { t } = useTranslation('recurring');
  const { formatTime, formatWeekday } = useFormatters();
  const recurringBookingsQuery = useRecurringBookings();
  const createMutation = useCreateRecurringBooking(templateId);
  const [openSheet, setOpenSheet] = useState<'result' | 'stop'>();
  const recurringBooking = recurringBookingsQuery.data?.find(
    ({ template_id }) => template_id === templateId,
  );

  function startRecurringBooking(): void {
    createMutation.mutate(undefined, {
      onSuccess: () => {
        playSuccessHaptic();
        setOpenSheet('result');
      },
    });
  }

  return (
    <>
      <SwitchRow
        title={title}
        // A single session may have been moved; the recurring booking has the template's own time.
        subtitle={t('schedule', {
          weekday: formatWeekday(recurringBooking?.weekday ?? weekday),
          time: formatTime(recurringBooking?.start_time ?? startTime),
        })}
        leading={<IconTile icon="repeat" tone={tone} />}
        value={recurringBooking !== undefined || createMutation.isPending}
        disabled={recurringBookingsQuery.isLoading || createMutation.isPending}
        onValueChange={(isOn) => (isOn ? startRecurringBooking() : setOpenSheet('stop'))}
      />
      {createMutation.isError && !recurringBooking && (
        <View style={styles.error}>
          <Banner tone="danger" message={getErrorMessage(createMutation.error)} />
        </View>
      )}
      <RecurringResultSheet
        visible={openSheet === 'result'}
        sessions={createMutation.data ?? []}
        onClose={() => {
          setOpenSheet(undefined);
          offerPushPermission();
        }}
      />
      <StopRecurringSheet
        visible={openSheet === 'stop'}
        templateId={templateId}
        bookingCount={recurringBooking?.upcoming_booking_count ?? 0}
        onClose={() => setOpenSheet(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
