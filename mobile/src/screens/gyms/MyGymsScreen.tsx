import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMyMemberships } from '../../api/memberships';
import { ActingProfileMenu } from '../../components/family/ActingProfileMenu';
import { MembershipCard } from '../../components/gyms/MembershipCard';
import { NoGymState } from '../../components/gyms/NoGymState';
import { PendingRequests } from '../../components/gyms/PendingRequests';
import { QueryState } from '../../components/query/QueryState';
import { IconTile, ListRow, RowGroup, Screen, SectionHeader } from '../../components/ui';
import { useIsActingForChild } from '../../store/accountStore';
import { isActiveMembership } from '../../utils/memberships';

export function MyGymsScreen(): ReactNode {
  const { t } = useTranslation('gyms');
  const query = useMyMemberships();

  return (
    <Screen title={t('myGyms.title')} onRefresh={query.refetch}>
      <ActingProfileMenu purpose="viewing" />
      <QueryState query={query}>
        {(memberships) => {
          const activeMemberships = memberships.filter(isActiveMembership);
          if (activeMemberships.length === 0) return <NoGymState />;
          return (
            <>
              {activeMemberships.map((membership) => (
                <MembershipCard key={membership.id} membership={membership} />
              ))}
              <PendingRequests hasHeading />
              <AddGymSection />
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}

function AddGymSection(): ReactNode {
  const { t } = useTranslation('gyms');
  const navigation = useNavigation();
  const isActingForChild = useIsActingForChild();

  return (
    <>
      <SectionHeader variant="overline" title={t('myGyms.add')} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="key" tone="teal" />}
          title={t('join.title')}
          onPress={() => navigation.navigate('JoinWithCode')}
        />
        <ListRow
          leading={<IconTile icon="compass" />}
          title={t('noGym.discover')}
          onPress={() => navigation.navigate('DiscoverGyms')}
        />
        {!isActingForChild && (
          <ListRow
            leading={<IconTile icon="storefront" tone="orange" />}
            title={t('create.title')}
            onPress={() => navigation.navigate('CreateGym')}
          />
        )}
      </RowGroup>
    </>
  );
}
