import type { ReactNode } from 'react';

import type { Member } from '../../api/generated';
import { GuardianName } from '../family/GuardianName';
import { SmallBelts } from '../ranks/SmallBelts';
import { Avatar, ListRow, Text } from '../ui';
import { RolePill } from './RolePill';

export function MemberRow({ member, onPress }: { member: Member; onPress: () => void }): ReactNode {
  return (
    <ListRow
      chevron
      leading={<Avatar name={member.display_name} photoUrl={member.photo_url} />}
      title={member.display_name}
      status={member.role !== 'student' && <RolePill role={member.role} />}
      onPress={onPress}
    >
      <GuardianName name={member.guardian_name} />
      {member.email !== undefined && (
        <Text variant="caption" numberOfLines={1}>
          {member.email}
        </Text>
      )}
      <SmallBelts belts={member.belts} />
    </ListRow>
  );
}
