import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/apiError';
import { Banner } from '../ui';

interface PreviewErrorProps {
  error: Error | null;
  onRetry: () => unknown;
}

/** Reports a failed preview, except for a validation error, which saving shows under its field. */
export function PreviewError({ error, onRetry }: PreviewErrorProps): ReactNode {
  const { t } = useTranslation(['templates', 'common']);
  if (!error || hasErrorCode(error, 'validation_failed')) return null;
  return (
    <Banner
      tone="neutral"
      message={t('effect.failed')}
      action={{ label: t('common:actions.tryAgain'), onPress: () => void onRetry() }}
    />
  );
}
