import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../api/generated';
import { useGymOverview } from '../../api/gyms';
import { getPaginationProps } from '../../api/pagination';
import { useUnassignedSessions } from '../../api/sessionManagement';
import { QueryState } from '../../components/query/QueryState';
import { InstructorSheet } from '../../components/sessionStaff/InstructorSheet';
import { Banner, DateTile, EmptyState, List, ListRow, Screen } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import type { RootScreenProps } from '../../navigation/types';
import { getDisciplineTone } from '../../theme';

export function UnassignedSessionsScreen({
  navigation,
  route,
}: RootScreenProps<'UnassignedSessions'>): ReactNode {
  const { gymId } = route.params;
  const { t } = useTranslation(['templates', 'common']);
  const query = useUnassignedSessions(gymId);
  const templateCount = useGymOverview(gymId).data?.unassigned_template_count ?? 0;
  const { subject: sessionToAssign, openSheet, sheetProps } = useSheetSubject<Session>();

  const templateBanner = (
    <Banner
      message={t('unassigned.templateHint', { count: templateCount })}
      action={{
        label: t('unassigned.openTemplates'),
        onPress: () => navigation.navigate('ClassTemplates', { gymId }),
      }}
    />
  );

  return (
    <Screen layout="list" title={t('unassigned.title')}>
      <QueryState query={query}>
        {(sessions) => (
          <List
            {...getPaginationProps(query)}
            data={sessions}
            keyExtractor={({ id }) => id}
            header={templateCount > 0 && templateBanner}
            renderItem={({ item: session }) => (
              <UnassignedSessionRow session={session} onPress={() => openSheet(session)} />
            )}
            empty={
              <EmptyState
                icon="checkmark-circle"
                tone="success"
                title={t('unassigned.emptyTitle')}
                message={t('unassigned.emptyMessage')}
                action={{ label: t('common:actions.goBack'), onPress: navigation.goBack }}
              />
            }
          />
        )}
      </QueryState>
      {sessionToAssign && <InstructorSheet session={sessionToAssign} {...sheetProps} />}
    </Screen>
  );
}

function UnassignedSessionRow({
  session,
  onPress,
}: {
  session: Session;
  onPress: () => void;
}): ReactNode {
  const { formatDate } = useFormatters();
  const { formatSessionName, formatSessionTimeRange } = useSessionFormatters();
  return (
    <ListRow
      title={formatSessionName(session)}
      subtitle={`${formatDate(session.starts_at, 'weekday')} ${formatSessionTimeRange(session)}`}
      leading={<DateTile date={session.starts_at} tone={getDisciplineTone(session.discipline)} />}
      onPress={onPress}
    />
  );
}
