import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DisciplineProgress } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { getDisciplineTone } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import { Card, Column, ProgressBar, Row, Text, useIsNarrowLayout } from '../ui';

interface DisciplineTotalsProps {
  disciplines: DisciplineProgress[];
}

export function DisciplineTotals({ disciplines }: DisciplineTotalsProps): ReactNode {
  const { t } = useTranslation('progress');
  const { formatDiscipline, formatDuration } = useFormatters();
  const LabelStack = useIsNarrowLayout() ? Column : Row;
  const maxCount = Math.max(...disciplines.map(({ attendance_count }) => attendance_count));
  return (
    <Card gap="lg">
      {disciplines.map(({ discipline, attendance_count: count, duration_min }) => (
        <Column key={discipline} gap="sm">
          <LabelStack gap="xs" justify="space-between">
            <Text variant="bodyStrong" style={styles.name}>
              {formatDiscipline(discipline)}
            </Text>
            <Text variant="caption">
              {joinDetails(t('classCount', { count }), formatDuration(duration_min))}
            </Text>
          </LabelStack>
          <ProgressBar
            label={formatDiscipline(discipline)}
            tone={getDisciplineTone(discipline)}
            progress={count / maxCount}
          />
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
