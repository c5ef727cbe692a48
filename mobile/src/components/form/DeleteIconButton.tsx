import { useState, type ReactNode } from 'react';

import { IconButton } from '../ui';
import { ConfirmActionSheet, type ConfirmActionSheetProps } from './ConfirmActionSheet';

interface DeleteIconButtonProps extends Omit<ConfirmActionSheetProps, 'visible' | 'onClose'> {
  /** The accessible name of the button. */
  label: string;
}

/** A header button that asks for confirmation before it calls onConfirm. */
export function DeleteIconButton({ label, ...sheetProps }: DeleteIconButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmActionSheet
        {...sheetProps}
        destructive
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
