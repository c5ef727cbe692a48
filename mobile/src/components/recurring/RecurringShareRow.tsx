import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGymMembership } from '../../api/memberships';
import { useFormatters } from '../../hooks/useFormatters';
import { IconTile, ListRow } from '../ui';
import { RecurringShareSheet } from './RecurringShareSheet';

interface RecurringShareRowProps {
  gymId: string;
}

/** The Manage row for the share of each session that recurring bookings may hold. */
export function RecurringShareRow({ gymId }: RecurringShareRowProps): ReactNode {
  const { t } = useTranslation('recurring');
  const { formatPercent } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const gym = useGymMembership(gymId)?.gym;
  if (!gym) return null;

  const sharePercent = gym.recurring_booking_share_percent;
  return (
    <>
      <ListRow
        title={t('share.title')}
        subtitle={
          sharePercent === 0
            ? t('share.off')
            : t('share.summary', { share: formatPercent(sharePercent / 100) })
        }
        leading={<IconTile icon="bookmarks" tone="lime" />}
        onPress={() => setIsSheetOpen(true)}
      />
      <RecurringShareSheet visible={isSheetOpen} gym={gym} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
