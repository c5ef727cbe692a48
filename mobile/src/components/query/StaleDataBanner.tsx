import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/apiError';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { Banner } from '../ui';
import type { QueryResult } from './QueryState';

interface StaleDataBannerProps {
  query: QueryResult<unknown>;
}

/** Shows when the query's data was last updated, while offline or after a failed refetch. */
export function StaleDataBanner({ query }: StaleDataBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const currentTime = useCurrentTime();
  const isOffline = !useIsOnline() || hasErrorCode(query.error, 'offline');
  if (query.data === undefined || (!isOffline && !query.error)) return null;

  const time = formatRecentTime(query.dataUpdatedAt, currentTime);
  return isOffline ? (
    <Banner tone="neutral" icon="cloud-offline" message={t('staleData.offline', { time })} />
  ) : (
    <Banner
      tone="warning"
      message={t('staleData.failed', { time })}
      action={{ label: t('actions.tryAgain'), onPress: () => void query.refetch() }}
    />
  );
}
