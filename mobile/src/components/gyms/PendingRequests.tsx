import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Membership } from '../../api/generated';
import { useMyMemberships } from '../../api/memberships';
import { Avatar, ListRow, RowGroup, SectionHeader, StatusPill } from '../ui';
import { LeaveGymSheet } from './LeaveGymSheet';

/** Lists the acting profile's join requests. A press offers to withdraw one. */
export function PendingRequests({ hasHeading = false }: { hasHeading?: boolean }): ReactNode {
  const { t } = useTranslation('gyms');
  const { data: memberships = [] } = useMyMemberships();
  const requests = memberships.filter(({ state }) => state === 'pending');
  if (requests.length === 0) return null;

  return (
    <>
      {hasHeading && <SectionHeader title={t('pending.title')} />}
      <RowGroup>
        {requests.map((request) => (
          <PendingRequestRow key={request.id} request={request} />
        ))}
      </RowGroup>
    </>
  );
}

function PendingRequestRow({ request }: { request: Membership }): ReactNode {
  const { t } = useTranslation('gyms');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        leading={<Avatar shape="square" name={request.gym.name} photoUrl={request.gym.photo_url} />}
        title={request.gym.name}
        status={<StatusPill tone="warning" label={t('pending.status')} />}
        accessibilityHint={t('withdraw.confirm')}
        onPress={() => setIsSheetOpen(true)}
      />
      <LeaveGymSheet
        membership={request}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
