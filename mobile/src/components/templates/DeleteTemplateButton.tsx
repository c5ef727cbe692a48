import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { useDeleteClassTemplate } from '../../api/classTemplates';
import type { ClassTemplate } from '../../api/generated';
import { getErrorMessage } from '../../i18n/errorMessages';
import { showSuccessToast } from '../../services/feedback';
import { ConfirmSheet, IconButton } from '../ui';
import { CancellationBanner } from './CancellationBanner';

interface DeleteTemplateButtonProps {
  template: ClassTemplate;
  deletion: ReturnType<typeof useDeleteClassTemplate>;
  onDeleted: () => void;
}

export function DeleteTemplateButton({ template, deletion, onDeleted }: DeleteTemplateButtonProps) {
  const { t } = useTranslation('templates');
  const [isConfirming, setIsConfirming] = useState(false);

  function openSheet(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  function finishDeletion(): void {
    setIsConfirming(false);
    showSuccessToast(t('delete.done'));
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('delete.action')}
        onPress={openSheet}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
        cancelLabel={t('delete.keep')}
        pending={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: finishDeletion })}
        onClose={() => setIsConfirming(false)}
      >
        <CancellationBanner
          sessionCount={template.upcoming_session_count}
          userCount={template.upcoming_user_count}
        />
      </ConfirmSheet>
    </>
  );
}
