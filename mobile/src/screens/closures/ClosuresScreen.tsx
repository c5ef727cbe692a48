import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGymClosures } from '../../api/closures';
import type { GymClosure } from '../../api/generated';
import { ClosureRow } from '../../components/closures/ClosureRow';
import { DeleteClosureSheet } from '../../components/closures/DeleteClosureSheet';
import { getAccessibleData, QueryState } from '../../components/query/QueryState';
import { Button, EmptyState, List, Screen } from '../../components/ui';
import { useGymDate } from '../../hooks/useGymDate';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import type { RootScreenProps } from '../../navigation/types';

export function ClosuresScreen({ navigation, route }: RootScreenProps<'Closures'>): ReactNode {
  const { gymId } = route.params;
  const { t } = useTranslation('closures');
  const today = useGymDate(gymId);
  const query = useGymClosures(gymId);
  const { subject: closureToDelete, openSheet, sheetProps } = useSheetSubject<GymClosure>();
  const hasClosures = Boolean(getAccessibleData(query)?.length);
  const addAction = {
    label: t('list.add'),
    onPress: () => navigation.navigate('CreateClosure', { gymId }),
  };

  return (
    <Screen
      layout="list"
      title={t('list.title')}
      footer={hasClosures && <Button icon="add" {...addAction} />}
    >
      <QueryState query={query}>
        {(closures) => (
          <List
            data={closures}
            keyExtractor={({ id }) => id}
            renderItem={({ item: closure }) => (
              <ClosureRow closure={closure} today={today} onDelete={() => openSheet(closure)} />
            )}
            onRefresh={query.refetch}
            empty={
              <EmptyState
                icon="moon"
                tone="indigo"
                title={t('list.emptyTitle')}
                message={t('list.emptyMessage')}
                action={addAction}
              />
            }
          />
        )}
      </QueryState>
      {closureToDelete && <DeleteClosureSheet closure={closureToDelete} {...sheetProps} />}
    </Screen>
  );
}
