import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/apiError';
import { getErrorMessage } from '../../i18n/errorMessages';
import { EmptyState } from '../ui';

interface QueryErrorProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Explains why there is no data to show, and offers the next step. */
export function QueryError({ error, onRetry }: QueryErrorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const retryAction = { label: t('actions.tryAgain'), onPress: () => void onRetry() };
  const exitAction = navigation.canGoBack()
    ? { label: t('actions.goBack'), onPress: () => navigation.goBack() }
    : retryAction;

  const errorCode = getErrorCode(error) ?? 'internal_error';
  switch (errorCode) {
    case 'not_found':
      return (
        <EmptyState
          icon="help-circle"
          title={t('queryError.notFoundTitle')}
          message={t('queryError.notFoundMessage')}
          action={exitAction}
        />
      );
    case 'forbidden':
    case 'not_member':
      return (
        <EmptyState
          icon="lock-closed"
          title={t('queryError.forbiddenTitle')}
          message={t('queryError.forbiddenMessage')}
          action={exitAction}
        />
      );
    case 'offline':
      return (
        <EmptyState
          icon="cloud-offline"
          tone="neutral"
          title={getErrorMessage(error)}
          message={t('queryError.offlineMessage')}
          action={retryAction}
        />
      );
    default:
      return (
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title={t('queryError.failedTitle')}
          message={
            errorCode === 'internal_error' ? t('queryError.failedMessage') : getErrorMessage(error)
          }
          action={retryAction}
        />
      );
  }
}
