import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/generated';
import { useGymMembership } from '../../api/memberships';
import { ChangeRoleSheet } from '../../components/members/ChangeRoleSheet';
import { MemberSearchList } from '../../components/members/MemberSearchList';
import { Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export function ChooseSuccessorScreen({
  route,
  navigation,
}: RootScreenProps<'ChooseSuccessor'>): ReactNode {
  const { gymId } = route.params;
  const { t } = useTranslation('gyms');
  const ownMembership = useGymMembership(gymId);
  const [successor, setSuccessor] = useState<Member>();

  return (
    <Screen layout="list" title={t('successor.title')} subtitle={ownMembership?.gym.name}>
      <MemberSearchList
        gymId={gymId}
        excludedMembershipId={ownMembership?.id}
        onSelect={setSuccessor}
      />
      {successor && (
        <ChangeRoleSheet
          member={successor}
          newRole="admin"
          onChanged={() => navigation.goBack()}
          onClose={() => setSuccessor(undefined)}
        />
      )}
    </Screen>
  );
}
