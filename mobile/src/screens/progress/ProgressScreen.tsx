import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPaginationProps } from '../../api/pagination';
import { useAttendedSessions, useProgress } from '../../api/progress';
import { ActingProfileMenu } from '../../components/family/ActingProfileMenu';
import { AttendedSessionRow } from '../../components/progress/AttendedSessionRow';
import { ProgressStats } from '../../components/progress/ProgressStats';
import { QueryState } from '../../components/query/QueryState';
import {
  Column,
  EmptyState,
  List,
  Row,
  Screen,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
} from '../../components/ui';
import type { TabScreenProps } from '../../navigation/types';
import { radius } from '../../theme';

export function ProgressScreen({ navigation }: TabScreenProps<'Progress'>): ReactNode {
  const { t } = useTranslation('progress');
  const progressQuery = useProgress();
  const historyQuery = useAttendedSessions();

  const emptyHistory = (
    <QueryState hideStaleBanner query={historyQuery}>
      {() => (
        <EmptyState
          icon="stats-chart"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => navigation.navigate('Schedule') }}
        />
      )}
    </QueryState>
  );

  return (
    <Screen layout="list" title={t('title')}>
      <ActingProfileMenu purpose="viewing" />
      <QueryState query={progressQuery} skeleton={<ProgressSkeleton />}>
        {(progress) => (
          <List
            {...getPaginationProps(historyQuery)}
            onRefresh={() => Promise.all([progressQuery.refetch(), historyQuery.refetch()])}
            header={<ProgressStats progress={progress} />}
            empty={emptyHistory}
            data={historyQuery.data ?? []}
            keyExtractor={(session) => session.session_id}
            renderItem={({ item }) => (
              <AttendedSessionRow session={item} currentDate={progress.current_date} showsGym />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function ProgressSkeleton(): ReactNode {
  const tile = <SkeletonBlock height={86} borderRadius={radius.card} />;
  return (
    <Skeleton>
      {tile}
      <Row gap="md">
        <Column flex>{tile}</Column>
        <Column flex>{tile}</Column>
      </Row>
      <SkeletonBlock height={184} borderRadius={radius.card} />
      <SkeletonRows count={3} />
    </Skeleton>
  );
}
