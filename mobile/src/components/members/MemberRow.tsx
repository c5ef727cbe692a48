import type { ReactNode } from 'react';

import type { Member } from '../../api/generated';
import { GuardianName } from '../family/GuardianName';
import { SmallBelts } from '../ranks/SmallBelts';
import { PersonRow, Text } from '../ui';
import { RolePill } from './RolePill';

export function MemberRow({ member, onPress }: { member: Member; onPress: () => void }): ReactNode {
  return (
    <PersonRow
      chevron
      person={member}
      status={member.role !== 'student' && <RolePill role={member.role} />}
      onPress={onPress}
    >
      <GuardianName name={member.guardian_name} />
      <SmallBelts belts={member.belts}>
        {member.email !== undefined && (
          <Text variant="caption" numberOfLines={1}>
            {member.email}
          </Text>
        )}
      </SmallBelts>
    </PersonRow>
  );
}
