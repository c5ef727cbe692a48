import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Progress } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { MyRankCards } from '../ranks/MyRankCards';
import { Card, Row, SectionHeader, Stat } from '../ui';
import { DisciplineTotals } from './DisciplineTotals';
import { MilestoneCard } from './MilestoneCard';
import { StreakCard } from './StreakCard';
import { TrainingHeatmap } from './TrainingHeatmap';

interface ProgressStatsProps {
  progress: Progress;
}

/** The part of the Progress tab above the history. */
export function ProgressStats({ progress }: ProgressStatsProps): ReactNode {
  const { t } = useTranslation('progress');
  const { formatNumber } = useFormatters();
  const { total_attendance_count: totalCount, next_milestone: milestone } = progress;
  return (
    <>
      <StreakCard progress={progress} />
      <Row gap="md" align="stretch">
        <Card style={styles.tile}>
          <Stat label={t('thisMonth')} value={progress.current_month_attendance_count} />
        </Card>
        <Card style={styles.tile}>
          <Stat label={t('total')} value={formatNumber(totalCount)} />
        </Card>
      </Row>
      {totalCount > 0 && <TrainingHeatmap progress={progress} />}
      <MyRankCards />
      {totalCount > 0 && (
        <>
          {milestone !== undefined && (
            <MilestoneCard attendanceCount={totalCount} milestone={milestone} />
          )}
          <SectionHeader title={t('disciplines')} />
          <DisciplineTotals disciplines={progress.disciplines} />
          <SectionHeader title={t('history')} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
});
