import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DisciplineProgress } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { getDisciplineTone } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import { Card, Column, ProgressBar, Row, Text } from '../ui';

interface DisciplineTotalsProps {
  disciplines: DisciplineProgress[];
}

export function DisciplineTotals({ disciplines }: DisciplineTotalsProps): ReactNode {
  const { t } = useTranslation('progress');
  const { formatDiscipline, formatDuration } = useFormatters();
  const maxCount = Math.max(...disciplines.map(({ attendance_count }) => attendance_count));
  return (
    <Card gap="lg">
      {disciplines.map(({ discipline, attendance_count: count, duration_min }) => (
        <Column key={discipline} gap="sm">
          <Row wrap gap="xs" justify="space-between">
            <Text variant="bodyStrong">{formatDiscipline(discipline)}</Text>
            <Text variant="caption">
              {joinDetails(t('classCount', { count }), formatDuration(duration_min))}
            </Text>
          </Row>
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
