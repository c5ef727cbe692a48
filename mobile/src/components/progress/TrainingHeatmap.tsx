import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Progress } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { applyOpacity, createThemedStyles, typography } from '../../theme';
import { countAttendedSessions, listTrainingWeeks } from '../../utils/trainingWeeks';
import { Card, Text } from '../ui';

const WEEK_COUNT = 18;
const CELL_GAP = 3;
/** The number of columns that a month label covers. */
const LABEL_COLUMN_COUNT = 3;

interface TrainingHeatmapProps {
  progress: Progress;
}

/** One column per week and one cell per day, from Monday at the top. */
export function TrainingHeatmap({ progress }: TrainingHeatmapProps): ReactNode {
  const { t } = useTranslation('progress');
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const weeks = listTrainingWeeks(progress, WEEK_COUNT);
  const weekMonths = weeks.map((week) => formatDate(week.startDate, 'month'));
  // The first month has no label when it is too short for one.
  const labelledMonths = [...new Set(weekMonths.slice(LABEL_COLUMN_COUNT - 1))];

  return (
    <Card
      accessible
      role="img"
      aria-label={t('recentClasses', {
        count: countAttendedSessions(weeks),
        weekCount: WEEK_COUNT,
      })}
      gap="sm"
    >
      <View style={styles.labels}>
        {labelledMonths.map((month) => {
          const weekIndex = weekMonths.indexOf(month);
          const left = `${(100 * weekIndex) / WEEK_COUNT}%` as const;
          return (
            <Text
              key={month}
              variant="caption"
              allowFontScaling={false}
              style={[styles.label, weekIndex === WEEK_COUNT - 1 ? styles.lastLabel : { left }]}
            >
              {month}
            </Text>
          );
        })}
      </View>
      <View style={styles.grid}>
        {weeks.map(({ startDate, dailyCounts }) => (
          <View key={startDate} style={styles.week}>
            {dailyCounts.map((count, dayIndex) => (
              <View
                key={dayIndex}
                style={[styles.cell, count === 1 && styles.single, count > 1 && styles.multiple]}
              />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  labels: { height: typography.caption.lineHeight },
  label: { position: 'absolute' },
  lastLabel: { right: 0 },
  grid: { flexDirection: 'row', gap: CELL_GAP },
  week: { flex: 1, gap: CELL_GAP },
  cell: { width: '100%', aspectRatio: 1, borderRadius: 4, backgroundColor: colors.fill },
  single: { backgroundColor: applyOpacity(colors.primary, 0.65) },
  multiple: { backgroundColor: colors.primary },
}));
