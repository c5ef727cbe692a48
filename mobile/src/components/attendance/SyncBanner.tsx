import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useConnectivity';
import { useAttendanceQueueStore } from '../../store/attendanceQueueStore';
import { Banner, useIsNarrowLayout } from '../ui';

interface SyncBannerProps {
  pendingMarkCount: number;
  hasMarks: boolean;
}

/** Has one line in every state, so that the rows under it do not move. */
export function SyncBanner({ pendingMarkCount: count, hasMarks }: SyncBannerProps): ReactNode {
  const { t } = useTranslation('attendance');
  const isNarrow = useIsNarrowLayout();
  const isOnline = useIsOnline();
  const hasSendFailed = useAttendanceQueueStore((state) => state.failureCount > 0);

  if (count > 0 && (hasSendFailed || !isOnline)) {
    const message = t(isNarrow ? 'sync.queuedShort' : 'sync.queued', { count });
    return <Banner numberOfLines={1} tone="warning" icon="cloud-offline" message={message} />;
  }
  if (count > 0) {
    return (
      <Banner numberOfLines={1} tone="neutral" icon="cloud-upload" message={t('sync.sending')} />
    );
  }
  return hasMarks ? (
    <Banner numberOfLines={1} tone="success" message={t('sync.saved')} />
  ) : (
    <Banner numberOfLines={1} tone="neutral" message={t('sync.hint')} />
  );
}
