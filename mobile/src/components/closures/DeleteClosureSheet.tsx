import { useTranslation } from 'react-i18next';

import { useDeleteGymClosure } from '../../api/closures';
import type { GymClosure } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { getErrorMessage } from '../../i18n/errorMessages';
import { showSuccessToast } from '../../services/feedback';
import { ConfirmSheet } from '../ui';

interface DeleteClosureSheetProps {
  closure: GymClosure;
  visible: boolean;
  onClose: () => void;
}

export function DeleteClosureSheet({ closure, visible, onClose }: DeleteClosureSheetProps) {
  const { t } = useTranslation('closures');
  const { formatDateRange } = useFormatters();
  const deletion = useDeleteGymClosure();

  function closeSheet(): void {
    deletion.reset();
    onClose();
  }

  function finishDeletion(): void {
    showSuccessToast(t('delete.done'));
    closeSheet();
  }

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t('delete.title')}
      message={t('delete.message', {
        dates: formatDateRange(closure.first_date, closure.last_date),
      })}
      confirmLabel={t('delete.confirm')}
      cancelLabel={t('delete.keep')}
      pending={deletion.isPending}
      error={deletion.error ? getErrorMessage(deletion.error) : undefined}
      onConfirm={() => deletion.mutate(closure, { onSuccess: finishDeletion })}
      onClose={closeSheet}
    />
  );
}
