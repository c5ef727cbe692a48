import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteGymClosure } from '../../api/closures';
import type { GymClosure } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { showSuccessToast } from '../../services/feedback';
import { ConfirmActionSheet } from '../form/ConfirmActionSheet';

interface DeleteClosureSheetProps {
  closure: GymClosure;
  visible: boolean;
  onClose: () => void;
}

export function DeleteClosureSheet({
  closure,
  visible,
  onClose,
}: DeleteClosureSheetProps): ReactNode {
  const { t } = useTranslation('closures');
  const { formatDateRange } = useFormatters();
  const deleteMutation = useDeleteGymClosure();

  async function deleteClosure(): Promise<void> {
    await deleteMutation.mutateAsync(closure);
    showSuccessToast(t('delete.done'));
  }

  return (
    <ConfirmActionSheet
      destructive
      visible={visible}
      title={t('delete.title')}
      message={t('delete.message', {
        dates: formatDateRange(closure.first_date, closure.last_date),
      })}
      confirmLabel={t('delete.confirm')}
      cancelLabel={t('delete.keep')}
      onConfirm={deleteClosure}
      onClose={onClose}
    />
  );
}
