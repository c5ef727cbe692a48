import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useClassTemplates } from '../../api/classTemplates';
import { getAccessibleData, QueryState } from '../../components/query/QueryState';
import { TemplateRow } from '../../components/templates/TemplateRow';
import { Button, EmptyState, GroupedList, Screen } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useGymDate } from '../../hooks/useGymDate';
import type { RootScreenProps } from '../../navigation/types';

export function ClassTemplatesScreen({
  navigation,
  route,
}: RootScreenProps<'ClassTemplates'>): ReactNode {
  const { gymId } = route.params;
  const { t } = useTranslation('templates');
  const { formatWeekday } = useFormatters();
  const today = useGymDate(gymId);
  const query = useClassTemplates(gymId);
  const hasTemplates = Boolean(getAccessibleData(query)?.length);
  const addAction = {
    label: t('list.add'),
    onPress: () => navigation.navigate('CreateClassTemplate', { gymId }),
  };

  return (
    <Screen
      layout="list"
      title={t('list.title')}
      footer={hasTemplates && <Button icon="add" {...addAction} />}
    >
      <QueryState query={query}>
        {(templates) => (
          <GroupedList
            data={templates}
            keyExtractor={({ id }) => id}
            getGroupTitle={({ weekday }) => formatWeekday(weekday)}
            renderRow={(template) => <TemplateRow template={template} today={today} />}
            onRefresh={query.refetch}
            empty={
              <EmptyState
                icon="repeat"
                tone="orange"
                title={t('list.emptyTitle')}
                message={t('list.emptyMessage')}
                action={addAction}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
