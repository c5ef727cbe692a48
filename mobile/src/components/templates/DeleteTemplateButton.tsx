import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassTemplate } from '../../api/generated';
import { ConfirmActionSheet } from '../form/ConfirmActionSheet';
import { IconButton } from '../ui';
import { CancellationBanner } from './CancellationBanner';

interface DeleteTemplateButtonProps {
  template: ClassTemplate;
  onConfirm: () => Promise<void>;
}

export function DeleteTemplateButton({ template, onConfirm }: DeleteTemplateButtonProps) {
  const { t } = useTranslation('templates');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmActionSheet
        destructive
        visible={isConfirming}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
        cancelLabel={t('delete.keep')}
        onConfirm={onConfirm}
        onClose={() => setIsConfirming(false)}
      >
        <CancellationBanner
          sessionCount={template.upcoming_session_count}
          userCount={template.upcoming_user_count}
        />
      </ConfirmActionSheet>
    </>
  );
}
