import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GymOverview } from '../../api/generated';
import { RanksMenuRow } from '../ranks/RanksMenuRow';
import { RecurringShareRow } from '../recurring/RecurringShareRow';
import { IconTile, ListRow, RowGroup, SectionHeader, StatusPill } from '../ui';

interface ManageMenuProps {
  gymId: string;
  /** The rows work without their counts, so they do not wait for the overview. */
  overview: GymOverview | undefined;
}

export function ManageMenu(props: ManageMenuProps): ReactNode {
  return (
    <>
      <PeopleMenu {...props} />
      <TrainingMenu {...props} />
      <GymMenu gymId={props.gymId} />
    </>
  );
}

function PeopleMenu({ gymId, overview }: ManageMenuProps): ReactNode {
  const { t } = useTranslation('manage');
  const navigation = useNavigation();
  const requestCount = overview?.pending_request_count ?? 0;

  return (
    <>
      <SectionHeader variant="overline" title={t('menu.people')} />
      <RowGroup>
        <ListRow
          chevron
          leading={<IconTile icon="person-add" tone="warning" />}
          title={t('requests.title')}
          status={
            requestCount > 0 && (
              <StatusPill tone="warning" label={t('menu.waiting', { count: requestCount })} />
            )
          }
          onPress={() => navigation.navigate('JoinRequests', { gymId })}
        />
        <ListRow
          leading={<IconTile icon="people" />}
          title={t('members.title')}
          subtitle={overview && t('menu.active', { count: overview.active_member_count })}
          onPress={() => navigation.navigate('Members', { gymId })}
        />
        <ListRow
          leading={<IconTile icon="key" tone="teal" />}
          title={t('codes.title')}
          subtitle={overview && t('menu.active', { count: overview.active_invite_code_count })}
          onPress={() => navigation.navigate('InviteCodes', { gymId })}
        />
      </RowGroup>
    </>
  );
}

function TrainingMenu({ gymId, overview }: ManageMenuProps): ReactNode {
  const { t } = useTranslation(['manage', 'templates', 'closures']);
  const navigation = useNavigation();
  const unassignedCount = overview?.unassigned_session_count ?? 0;

  return (
    <>
      <SectionHeader variant="overline" title={t('menu.training')} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="repeat" tone="orange" />}
          title={t('menu.templates')}
          subtitle={overview && t('menu.weeklyClasses', { count: overview.class_template_count })}
          onPress={() => navigation.navigate('ClassTemplates', { gymId })}
        />
        {unassignedCount > 0 && (
          <ListRow
            chevron
            leading={<IconTile icon="alert-circle" tone="warning" />}
            title={t('templates:unassigned.title')}
            trailing={<StatusPill tone="warning" label={String(unassignedCount)} />}
            onPress={() => navigation.navigate('UnassignedSessions', { gymId })}
          />
        )}
        <ListRow
          leading={<IconTile icon="add-circle" tone="teal" />}
          title={t('templates:session.add')}
          onPress={() => navigation.navigate('CreateSession', { gymId })}
        />
        <ListRow
          leading={<IconTile icon="moon" tone="indigo" />}
          title={t('closures:list.title')}
          subtitle={t('closures:list.summary')}
          onPress={() => navigation.navigate('Closures', { gymId })}
        />
        <RecurringShareRow gymId={gymId} />
        <ListRow
          leading={<IconTile icon="trophy" tone="purple" />}
          title={t('menu.events')}
          subtitle={overview && t('menu.upcoming', { count: overview.upcoming_event_count })}
          onPress={() => navigation.navigate('ManageEvents', { gymId })}
        />
        <RanksMenuRow gymId={gymId} />
      </RowGroup>
    </>
  );
}

function GymMenu({ gymId }: Pick<ManageMenuProps, 'gymId'>): ReactNode {
  const { t } = useTranslation(['manage', 'announcements', 'insights']);
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader variant="overline" title={t('menu.gym')} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="bar-chart" tone="success" />}
          title={t('insights:title')}
          subtitle={t('insights:summary')}
          onPress={() => navigation.navigate('Insights', { gymId })}
        />
        <ListRow
          leading={<IconTile icon="megaphone" tone="pink" />}
          title={t('announcements:title')}
          subtitle={t('announcements:summary')}
          onPress={() => navigation.navigate('Announcements', { gymId })}
        />
        <ListRow
          leading={<IconTile icon="eye" tone="indigo" />}
          title={t('menu.viewProfile')}
          onPress={() => navigation.navigate('GymProfile', { gymId })}
        />
      </RowGroup>
    </>
  );
}
