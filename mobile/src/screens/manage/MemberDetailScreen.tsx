import type { ReactNode } from 'react';

import type { Member } from '../../api/generated';
import { useMember } from '../../api/members';
import { useGymMembership } from '../../api/memberships';
import { MemberSummary } from '../../components/members/MemberSummary';
import { RemoveMemberButton } from '../../components/members/RemoveMemberButton';
import { RoleSection } from '../../components/members/RoleSection';
import { MemberAttendanceSection } from '../../components/progress/MemberAttendanceSection';
import { DetailSkeleton } from '../../components/query/DetailSkeleton';
import { getAccessibleData, QueryState } from '../../components/query/QueryState';
import { MemberRanksSection } from '../../components/ranks/MemberRanksSection';
import { Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { getMonogramTone } from '../../theme';

export function MemberDetailScreen({ route }: RootScreenProps<'MemberDetail'>): ReactNode {
  const query = useMember(route.params.membershipId);
  const loadedMember = getAccessibleData(query);

  return (
    <Screen
      gradient={loadedMember && getMonogramTone(loadedMember.display_name)}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(member) => <MemberDetails member={member} />}
      </QueryState>
    </Screen>
  );
}

function MemberDetails({ member }: { member: Member }): ReactNode {
  const ownMembership = useGymMembership(member.gym_id);
  const isAdmin = ownMembership?.role === 'admin';
  const isChild = member.guardian_name !== undefined;

  return (
    <>
      <MemberSummary member={member} />
      <MemberRanksSection member={member} />
      <MemberAttendanceSection membershipId={member.id} />
      {isAdmin && !isChild && <RoleSection member={member} />}
      {isAdmin && ownMembership.id !== member.id && <RemoveMemberButton member={member} />}
    </>
  );
}
