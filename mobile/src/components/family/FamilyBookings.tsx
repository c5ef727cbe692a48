import { useQueries } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFamilyProfiles } from '../../api/family';
import type { Session } from '../../api/generated';
import { getMembershipsQueryOptions } from '../../api/memberships';
import { useProfileId } from '../../store/accountStore';
import { hasActiveMembership } from '../../utils/memberships';
import { RowGroup, SectionHeader } from '../ui';
import { FamilyBookingRow } from './FamilyBookingRow';

interface FamilyBookingsProps {
  session: Session;
}

/** Books session for the other family members of its gym, without switching profile. */
export function FamilyBookings({ session }: FamilyBookingsProps): ReactNode {
  const { t } = useTranslation('family');
  const actingProfileId = useProfileId();
  const otherProfiles = useFamilyProfiles().filter(({ id }) => id !== actingProfileId);
  const membershipQueries = useQueries({
    queries: otherProfiles.map(({ id }) => getMembershipsQueryOptions(id)),
  });
  const memberProfiles = otherProfiles.filter((_, index) =>
    hasActiveMembership(membershipQueries[index]?.data ?? [], session.gym_id),
  );
  if (memberProfiles.length === 0) return null;

  return (
    <>
      <SectionHeader variant="overline" title={t('title')} />
      <RowGroup>
        {memberProfiles.map((profile) => (
          <FamilyBookingRow key={profile.id} profile={profile} sessionId={session.id} />
        ))}
      </RowGroup>
    </>
  );
}
