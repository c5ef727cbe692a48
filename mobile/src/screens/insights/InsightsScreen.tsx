import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useInactiveMembers, useInsights } from '../../api/insights';
import { DefinitionsButton } from '../../components/insights/DefinitionsButton';
import { ExportButton } from '../../components/insights/ExportButton';
import { InactiveMembersSection } from '../../components/insights/InactiveMembersSection';
import { InsightStatsCard } from '../../components/insights/InsightStatsCard';
import { OversubscribedClasses } from '../../components/insights/OversubscribedClasses';
import { QueryState } from '../../components/query/QueryState';
import {
  Banner,
  Column,
  Screen,
  SegmentedControl,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
} from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { radius } from '../../theme';

const WEEKS_PER_YEAR = 52;
const DEFAULT_WEEK_COUNT = 12;
const WEEK_COUNTS = [4, DEFAULT_WEEK_COUNT, WEEKS_PER_YEAR];

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={228} borderRadius={radius.card} />
    <SkeletonBlock width={220} height={20} />
    <SkeletonRows count={3} />
  </Skeleton>
);

export function InsightsScreen({ route }: RootScreenProps<'Insights'>): ReactNode {
  const { gymId } = route.params;
  const { t } = useTranslation('insights');
  const [weekCount, setWeekCount] = useState(DEFAULT_WEEK_COUNT);
  const query = useInsights(gymId, weekCount);
  const inactiveMembersQuery = useInactiveMembers(gymId);
  const periodOptions = WEEK_COUNTS.map((value) => ({
    value,
    label: value === WEEKS_PER_YEAR ? t('period.year') : t('period.weeks', { weekCount: value }),
  }));

  return (
    <Screen
      title={t('title')}
      actions={
        <>
          <DefinitionsButton />
          <ExportButton gymId={gymId} weekCount={weekCount} />
        </>
      }
      onRefresh={() => Promise.all([query.refetch(), inactiveMembersQuery.refetch()])}
    >
      <SegmentedControl options={periodOptions} value={weekCount} onChange={setWeekCount} />
      <QueryState query={query} skeleton={skeleton} hideStaleBanner={query.isPlaceholderData}>
        {(insights) => (
          <>
            {insights.visit_count === 0 && <Banner message={t('noVisits')} />}
            <Column
              gap="md"
              aria-busy={query.isPlaceholderData}
              style={query.isPlaceholderData && styles.previousPeriod}
            >
              <InsightStatsCard insights={insights} />
              <OversubscribedClasses gymId={gymId} classes={insights.oversubscribed_classes} />
            </Column>
            <InactiveMembersSection gymId={gymId} query={inactiveMembersQuery} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  previousPeriod: { opacity: 0.5 },
});
