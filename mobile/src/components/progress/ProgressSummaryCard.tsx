import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Progress } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, radius } from '../../theme';
import { countAttendedSessions, listTrainingWeeks } from '../../utils/trainingWeeks';
import { Card, Column, Row, Stat, Text } from '../ui';

const WEEK_COUNT = 12;

interface ProgressSummaryCardProps {
  progress: Progress;
}

export function ProgressSummaryCard({ progress }: ProgressSummaryCardProps): ReactNode {
  const { t } = useTranslation('progress');
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const weeks = listTrainingWeeks(progress, WEEK_COUNT);
  return (
    <Card gap="md">
      <Row align="flex-start">
        <Stat flex icon="flame" label={t('summary.streak')} value={progress.current_streak_weeks} />
        <Stat flex label={t('thisMonth')} value={progress.current_month_attendance_count} />
        <Stat flex label={t('total')} value={formatNumber(progress.total_attendance_count)} />
      </Row>
      <Column
        accessible
        role="img"
        aria-label={t('recentClasses', {
          count: countAttendedSessions(weeks),
          weekCount: WEEK_COUNT,
        })}
        gap="sm"
      >
        <Row gap="xs">
          {weeks.map((week) => (
            <View
              key={week.startDate}
              style={[styles.week, countAttendedSessions([week]) > 0 && styles.attendedWeek]}
            />
          ))}
        </Row>
        <Text variant="caption">{t('summary.recentWeeks', { weekCount: WEEK_COUNT })}</Text>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  week: { flex: 1, height: 8, borderRadius: radius.round, backgroundColor: colors.fill },
  attendedWeek: { backgroundColor: colors.amber },
}));
