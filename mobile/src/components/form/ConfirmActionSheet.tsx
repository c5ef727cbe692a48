import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';

import { getErrorMessage } from '../../i18n/errorMessages';
import { ConfirmSheet } from '../ui';

export interface ConfirmActionSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'pending' | 'error'
> {
  onConfirm: () => Promise<unknown>;
}

/** A ConfirmSheet that shows the progress and the failure of onConfirm, and closes on success. */
export function ConfirmActionSheet({
  onConfirm,
  onClose,
  ...sheetProps
}: ConfirmActionSheetProps): ReactNode {
  const { mutate, reset, isPending, error } = useMutation({ mutationFn: onConfirm });

  function closeSheet(): void {
    // An open sheet is the only place that can show the failure of a pending action.
    if (isPending) return;
    reset();
    onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      pending={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate(undefined, { onSuccess: onClose })}
      onClose={closeSheet}
    />
  );
}
