import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { Card, Column, IconTile, ProgressBar, Row, Text } from '../ui';

interface MilestoneCardProps {
  attendanceCount: number;
  milestone: number;
}

export function MilestoneCard({ attendanceCount, milestone }: MilestoneCardProps): ReactNode {
  const { t } = useTranslation('progress');
  const { formatNumber } = useFormatters();
  const title = t('milestone.title', { milestone: formatNumber(milestone) });
  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon="flag" tone="success" />
        <Column flex>
          <Text variant="row">{title}</Text>
          <Text variant="caption">
            {t('milestone.remaining', { count: milestone - attendanceCount })}
          </Text>
        </Column>
      </Row>
      <ProgressBar tone="success" label={title} progress={attendanceCount / milestone} />
    </Card>
  );
}
