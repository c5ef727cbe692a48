import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useClassTemplates } from '../../api/classTemplates';
import type { OversubscribedClass } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../ui';

interface OversubscribedClassesProps {
  gymId: string;
  classes: OversubscribedClass[];
}

/** A row opens its class template, where the capacity can be raised. */
export function OversubscribedClasses({ gymId, classes }: OversubscribedClassesProps): ReactNode {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();
  const { formatSessionName } = useSessionFormatters();
  const { data: templates = [] } = useClassTemplates(gymId);

  return (
    <>
      <SectionHeader title={t('oversubscribed.title')} />
      <RowGroup>
        {classes.length === 0 && (
          <ListRow
            leading={<IconTile icon="checkmark" tone="success" />}
            title={t('oversubscribed.emptyTitle')}
            subtitle={t('oversubscribed.emptyMessage')}
          />
        )}
        {classes.map((item, index) => {
          const template = templates.find(({ id }) => id === item.template_id);
          const day = formatDate(item.last_starts_at, item.template_id ? 'weekdayShort' : 'medium');
          return (
            <ListRow
              key={item.template_id ?? index}
              leading={<IconTile icon="trending-up" tone="warning" />}
              title={formatSessionName(item)}
              subtitle={joinDetails(
                `${day} ${formatTime(item.last_starts_at)}`,
                t('oversubscribed.missed', { count: item.missed_count }),
              )}
              onPress={template && (() => navigation.navigate('EditClassTemplate', { template }))}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
