import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGym } from '../../api/gyms';
import { useDeleteRankSystem, useRankSystems } from '../../api/ranks';
import { DeleteIconButton } from '../../components/form/DeleteIconButton';
import { QueryState } from '../../components/query/QueryState';
import { RankSystemForm } from '../../components/ranks/RankSystemForm';
import { EmptyState, Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export function EditRankSystemScreen({
  route,
  navigation,
}: RootScreenProps<'EditRankSystem'>): ReactNode {
  const { gymId, systemId } = route.params;
  const { t } = useTranslation(['ranks', 'common']);
  const { data: gym } = useGym(gymId);
  const systemsQuery = useRankSystems(gymId);
  const { mutateAsync: deleteSystem } = useDeleteRankSystem();
  const system = systemsQuery.data?.items.find(({ id }) => id === systemId);

  if (!gym || !system) {
    return (
      <Screen title={t('editor.editTitle')}>
        <QueryState query={systemsQuery}>
          {() => (
            <EmptyState
              icon="ribbon"
              title={t('common:queryError.notFoundTitle')}
              action={{ label: t('common:actions.goBack'), onPress: navigation.goBack }}
            />
          )}
        </QueryState>
      </Screen>
    );
  }
  return (
    <RankSystemForm
      gym={gym}
      system={system}
      initialValues={system}
      actions={
        <DeleteIconButton
          label={t('delete.label')}
          title={t('delete.title')}
          message={t('delete.message')}
          confirmLabel={t('delete.confirm')}
          onConfirm={() => deleteSystem(systemId).then(navigation.goBack)}
        />
      }
    />
  );
}
