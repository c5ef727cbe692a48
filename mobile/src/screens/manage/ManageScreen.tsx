import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGymOverview } from '../../api/gyms';
import { invalidateGym, useSelectedGym } from '../../api/memberships';
import { ManageMenu } from '../../components/manage/ManageMenu';
import { SetupChecklist } from '../../components/manage/SetupChecklist';
import { StaleDataBanner } from '../../components/query/StaleDataBanner';
import { Avatar, Banner, ListRow, RowGroup, Screen } from '../../components/ui';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { TabScreenProps } from '../../navigation/types';

export function ManageScreen({ navigation }: TabScreenProps<'Manage'>): ReactNode {
  const { t } = useTranslation(['manage', 'common']);
  const queryClient = useQueryClient();
  const { gym, isAdmin } = useSelectedGym();
  const query = useGymOverview(isAdmin ? gym?.id : undefined);
  const { data: overview, error } = query;
  if (!gym) return null;

  return (
    <Screen title={t('common:tabs.Manage')} onRefresh={() => invalidateGym(queryClient, gym.id)}>
      <StaleDataBanner query={query} />
      {error && !overview && (
        <Banner
          tone="warning"
          message={getErrorMessage(error)}
          action={{ label: t('common:actions.tryAgain'), onPress: () => void query.refetch() }}
        />
      )}
      <RowGroup>
        <ListRow
          leading={<Avatar shape="square" size={52} name={gym.name} photoUrl={gym.photo_url} />}
          title={gym.name}
          subtitle={t(gym.is_listed ? 'profile.listed' : 'profile.unlisted')}
          onPress={() => navigation.navigate('EditGym', { gymId: gym.id })}
        />
      </RowGroup>
      {overview && <SetupChecklist gym={gym} overview={overview} />}
      <ManageMenu gymId={gym.id} overview={overview} />
    </Screen>
  );
}
