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
}: StopRecurringSheetProps) {
  const { t } = useTranslation('routine');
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
      title={t('recurring.stop.title')}
      message={hasBookings ? t('recurring.stop.question', { count }) : t('recurring.stop.message')}
      onClose={closeSheet}
      footer={
        <>
          <Button
            label={hasBookings ? t('recurring.stop.keep', { count }) : t('recurring.stop.confirm')}
            {...getButtonProps({ cancelBookings: false })}
          />
          {hasBookings && (
            <Button
              variant="dangerTonal"
              label={t('recurring.stop.cancel', { count })}
              {...getButtonProps({ cancelBookings: true })}
            />
          )}
          <Button variant="outline" label={t('recurring.stop.dismiss')} onPress={closeSheet} />
        </>
      }
    >
      {mutation.isError && <Banner tone="danger" message={getErrorMessage(mutation.error)} />}
    </Sheet>
  );
}
