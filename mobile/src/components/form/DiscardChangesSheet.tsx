import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ui';

interface DiscardChangesSheetProps {
  visible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardChangesSheet(props: DiscardChangesSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...props}
      destructive
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
    />
  );
}
