import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CachedRoster, useRoster } from '../../api/attendance';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useRosterMarking } from '../../hooks/useRosterMarking';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import type { QueuedMark } from '../../utils/attendanceQueue';
import { joinDetails } from '../../utils/joinDetails';
import { listUnmarkedMembers, type RosterMember } from '../../utils/roster';
import { getMarkingState } from '../../utils/teachingSessions';
import { StaleDataBanner } from '../query/StaleDataBanner';
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  List,
  Row,
  Screen,
  useIsNarrowLayout,
} from '../ui';
import { MarkingWindowBanner } from './MarkingWindowBanner';
import { RejectedMarksBanner } from './RejectedMarksBanner';
import { RosterCounts } from './RosterCounts';
import { RosterRow } from './RosterRow';
import { SyncBanner } from './SyncBanner';
import { WalkInSheet } from './WalkInSheet';

interface RosterViewProps {
  roster: CachedRoster;
  rosterQuery: ReturnType<typeof useRoster>;
  pendingMarks: QueuedMark[];
}

/** The Attendance screen once its roster is available. */
export function RosterView({ roster, rosterQuery, pendingMarks }: RosterViewProps): ReactNode {
  const { t } = useTranslation('attendance');
  const { formatRelativeDay } = useFormatters();
  const { formatSessionName, formatSessionTimeRange } = useSessionFormatters();
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const isNarrow = useIsNarrowLayout();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const { members, pendingMarkCount, unstoredMembers, markMembers } = useRosterMarking(
    roster,
    pendingMarks,
  );
  const { session } = roster;
  const markingState = getMarkingState(roster, currentTime);
  const isOpen = markingState === 'open';
  const hasMembers = members.length > 0;
  const unmarkedMembers = listUnmarkedMembers(members);
  const openSearch = () => setIsSearchOpen(true);

  const renderMember = useCallback(
    ({ item }: { item: RosterMember }) => (
      <RosterRow {...item} isReadOnly={!isOpen} onMark={markMembers} />
    ),
    [isOpen, markMembers],
  );

  const unstoredNames = unstoredMembers.map((member) => member.display_name).join(', ');
  const storageErrorBanner = unstoredMembers.length > 0 && (
    <Banner tone="danger" numberOfLines={4} message={t('storageError', { names: unstoredNames })} />
  );
  const sessionDetailButton = (
    <Button
      variant="outline"
      label={t('openSession')}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id }, { pop: true })}
    />
  );
  const markingFooter = (
    <>
      {storageErrorBanner}
      <RejectedMarksBanner />
      <Row gap="md" align="stretch">
        <Button
          variant="outline"
          icon={isNarrow ? undefined : 'person-add-outline'}
          label={t('walkIn.add')}
          onPress={openSearch}
          style={styles.footerButton}
        />
        {unmarkedMembers.length > 0 && (
          <Button
            variant="tonal"
            label={t('markUnmarkedPresent', { count: unmarkedMembers.length })}
            onPress={() => markMembers(unmarkedMembers, 'present')}
            style={styles.footerButton}
          />
        )}
      </Row>
    </>
  );

  return (
    <Screen
      layout="list"
      title={formatSessionName(session)}
      subtitle={joinDetails(
        `${formatRelativeDay(session.starts_at, currentTime)} ${formatSessionTimeRange(session)}`,
        session.room,
      )}
      actions={
        isOpen && <IconButton icon="search" label={t('walkIn.search')} onPress={openSearch} />
      }
      footer={isOpen ? markingFooter : sessionDetailButton}
    >
      {!isOpen && <MarkingWindowBanner roster={roster} state={markingState} />}
      {!isOpen && <RejectedMarksBanner />}
      {hasMembers && (isOpen || pendingMarkCount > 0) && (
        <SyncBanner
          pendingMarkCount={pendingMarkCount}
          hasMarks={members.some(({ status }) => status !== undefined)}
        />
      )}
      {hasMembers && markingState !== 'notOpenYet' && <RosterCounts members={members} />}
      <List
        data={members}
        keyExtractor={(member) => member.user_id}
        renderItem={renderMember}
        onRefresh={rosterQuery.refetch}
        footer={<StaleDataBanner query={rosterQuery} />}
        empty={
          <EmptyState
            icon="people"
            title={t('emptyRoster.title')}
            message={t(isOpen ? 'emptyRoster.openMessage' : 'emptyRoster.readOnlyMessage')}
          />
        }
      />
      <WalkInSheet
        visible={isOpen && isSearchOpen}
        onClose={() => setIsSearchOpen(false)}
        gymId={session.gym_id}
        rosterMembers={members}
        onMark={markMembers}
        errorBanner={storageErrorBanner}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footerButton: { flex: 1 },
});
