import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassTemplate } from '../../api/generated';
import { DeleteIconButton } from '../form/DeleteIconButton';
import { CancellationBanner } from './CancellationBanner';

interface DeleteTemplateButtonProps {
  template: ClassTemplate;
  onConfirm: () => Promise<void>;
}

export function DeleteTemplateButton({
  template,
  onConfirm,
}: DeleteTemplateButtonProps): ReactNode {
  const { t } = useTranslation('templates');

  return (
    <DeleteIconButton
      label={t('delete.action')}
      title={t('delete.title')}
      message={t('delete.message')}
      confirmLabel={t('delete.confirm')}
      cancelLabel={t('delete.keep')}
      onConfirm={onConfirm}
    >
      <CancellationBanner
        sessionCount={template.upcoming_session_count}
        userCount={template.upcoming_user_count}
      />
    </DeleteIconButton>
  );
}
