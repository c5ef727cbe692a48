import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member, Role } from '../../api/generated';
import { useGymMembership } from '../../api/memberships';
import { Banner, IconTile, RadioRow, RowGroup, SectionHeader, type IconName } from '../ui';
import { ChangeRoleSheet } from './ChangeRoleSheet';
import { ROLE_TONES } from './RolePill';

const ROLE_OPTIONS: { role: Role; icon: IconName }[] = [
  { role: 'student', icon: 'person' },
  { role: 'trainer', icon: 'clipboard' },
  { role: 'admin', icon: 'shield' },
];

/** Lets an admin choose the role of member. */
export function RoleSection({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation(['manage', 'gyms']);
  const navigation = useNavigation();
  const [newRole, setNewRole] = useState<Role>();
  const ownMembership = useGymMembership(member.gym_id);
  const isOwnRole = ownMembership?.id === member.id;
  const isLastAdmin = isOwnRole && ownMembership.is_last_admin;

  function leaveManageIfDemoted(): void {
    if (isOwnRole) navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  return (
    <>
      <SectionHeader title={t('role.title')} />
      {isLastAdmin && <Banner message={t('role.lastAdmin')} />}
      <RowGroup>
        {ROLE_OPTIONS.map(({ role, icon }) => {
          const isCurrent = role === member.role;
          return (
            <RadioRow
              key={role}
              selected={isCurrent}
              leading={<IconTile icon={icon} tone={ROLE_TONES[role]} />}
              title={t(`gyms:roles.${role}`)}
              subtitle={t(`role.${role}.summary`)}
              disabled={isLastAdmin && !isCurrent}
              onPress={() => setNewRole(isCurrent ? undefined : role)}
            />
          );
        })}
      </RowGroup>
      {newRole && (
        <ChangeRoleSheet
          member={member}
          newRole={newRole}
          onChanged={leaveManageIfDemoted}
          onClose={() => setNewRole(undefined)}
        />
      )}
    </>
  );
}
