import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteRecurringBooking } from '../../api/recurringBookings';
import { getErrorMessage } from '../../i18n/errorMessages';
import { playSuccessHaptic } from '../../services/feedback';
import { Banner, Button, Sheet } from '../ui';

interface StopRecurringSheetProps {
  visible: boolean;
  templateId: string;
  /** The template's future sessions in which the user is booked or waitlisted. */
  bookingCount: number;
  onClose: () => void;
}

/** Ends a recurring booking, and asks whether to keep the dates that it has already booked. */
export function StopRecurringSheet({
  visible,
  templateId,
  bookingCount,
  onClose,
}: StopRecurringSheetProps): ReactNode {
  const { t } = useTranslation('recurring');
  const mutation = useDeleteRecurringBooking(templateId);

  function closeSheet(): void {
    // The open sheet is the only place that can show the failure of a pending request.
    if (mutation.isPending) return;
    mutation.reset();
    onClose();
  }

  function getButtonProps(variables: { cancelBookings: boolean }) {
    const isSubmitted = mutation.variables?.cancelBookings === variables.cancelBookings;
    return {
      pending: mutation.isPending && isSubmitted,
      disabled: mutation.isPending && !isSubmitted,
      onPress: () =>
        mutation.mutate(variables, {
          onSuccess: () => {
            playSuccessHaptic();
            onClose();
          },
        }),
    };
  }

  const hasBookings = bookingCount > 0;
  const count = bookingCount;
  return (
    <Sheet
      visible={visible}
      title={t('stop.title')}
      message={hasBookings ? t('stop.question', { count }) : t('stop.message')}
      onClose={closeSheet}
      footer={
        <>
          <Button
            label={hasBookings ? t('stop.keep', { count }) : t('stop.confirm')}
            {...getButtonProps({ cancelBookings: false })}
          />
          {hasBookings && (
            <Button
              variant="dangerTonal"
              label={t('stop.cancel', { count })}
              {...getButtonProps({ cancelBookings: true })}
            />
          )}
          <Button variant="outline" label={t('stop.dismiss')} onPress={closeSheet} />
        </>
      }
    >
      {mutation.isError && <Banner tone="danger" message={getErrorMessage(mutation.error)} />}
    </Sheet>
  );
}
