import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGymOverview } from '../../api/gyms';
import { useIsGymAdmin } from '../../api/memberships';
import { MemberSearchList } from '../../components/members/MemberSearchList';
import { IconButton, Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export function MembersScreen({ route, navigation }: RootScreenProps<'Members'>): ReactNode {
  const { gymId } = route.params;
  const { t } = useTranslation('manage');
  const isAdmin = useIsGymAdmin(gymId);
  const { data: overview } = useGymOverview(isAdmin ? gymId : undefined);

  return (
    <Screen
      layout="list"
      title={t('members.title')}
      subtitle={overview && t('menu.active', { count: overview.active_member_count })}
      actions={
        isAdmin && (
          <IconButton
            icon="person-add-outline"
            label={t('members.invite')}
            onPress={() => navigation.navigate('InviteCodes', { gymId })}
          />
        )
      }
    >
      <MemberSearchList
        gymId={gymId}
        onSelect={({ id }) => navigation.navigate('MemberDetail', { membershipId: id })}
      />
    </Screen>
  );
}
