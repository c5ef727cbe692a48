import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Announcement } from '../../api/generated';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { Card, Text } from '../ui';
import { AudienceHeader } from './AudienceHeader';

export function AnnouncementCard({ announcement }: { announcement: Announcement }): ReactNode {
  const { t } = useTranslation('announcements');
  const { formatRecentTime } = useFormatters();
  const { formatDatedSessionName } = useSessionFormatters();
  const sentAt = formatRecentTime(announcement.created_at, useCurrentTime());
  const { session, event_title: eventTitle } = announcement;

  function getAudience() {
    if (session) return { type: 'session', name: formatDatedSessionName(session) } as const;
    if (eventTitle) return { type: 'event', name: eventTitle } as const;
    return { type: 'gym', name: t('audiences.gym') } as const;
  }

  return (
    <Card gap="md">
      <AudienceHeader
        {...getAudience()}
        detail={t('recipientCount', { count: announcement.recipient_count })}
      />
      <Text selectable>{announcement.text}</Text>
      <Text variant="caption">{joinDetails(announcement.author_name, sentAt)}</Text>
    </Card>
  );
}
