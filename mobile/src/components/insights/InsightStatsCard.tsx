import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GymInsights } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { Card, Row, Stat } from '../ui';
import { WeeklyVisitsChart } from './WeeklyVisitsChart';

const UNKNOWN_RATE = '–';

export function InsightStatsCard({ insights }: { insights: GymInsights }): ReactNode {
  const { t } = useTranslation('insights');
  const { formatNumber, formatPercent } = useFormatters();
  const formatRate = (rate?: number) => (rate === undefined ? UNKNOWN_RATE : formatPercent(rate));
  const weeks = insights.weekly_visits;

  return (
    <Card gap="lg">
      <Row wrap gap="md" justify="space-between" align="flex-start">
        <Stat value={formatNumber(insights.visit_count)} label={t('visits.title')} />
        <Stat value={formatRate(insights.fill_rate)} label={t('fillRate.title')} />
        <Stat value={formatRate(insights.no_show_rate)} label={t('noShowRate.title')} />
      </Row>
      <WeeklyVisitsChart key={weeks.length} weeks={weeks} />
    </Card>
  );
}
