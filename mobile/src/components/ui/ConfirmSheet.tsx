import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'layout' | 'footer'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  destructive?: boolean;
  pending?: boolean;
  /** The reason why the last confirmation failed. */
  error?: string;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive = false,
  pending = false,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation('ui');
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            pending={pending}
            onPress={onConfirm}
          />
          <Button
            variant="outline"
            label={cancelLabel ?? t('cancel')}
            disabled={pending}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      {children}
      {error ? <Banner tone="danger" message={error} /> : null}
    </Sheet>
  );
}
