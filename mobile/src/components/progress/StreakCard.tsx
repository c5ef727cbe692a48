import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Progress } from '../../api/generated';
import { Column, GradientCard, Icon, Row, Stat, Text, useIsNarrowLayout } from '../ui';

interface StreakCardProps {
  progress: Progress;
}

export function StreakCard({ progress }: StreakCardProps): ReactNode {
  const { t } = useTranslation('progress');
  const isNarrow = useIsNarrowLayout();
  const hasStreak = progress.current_streak_weeks > 0;
  const bestStreak = t('weekCount', { count: progress.best_streak_weeks });
  const BestStreakLayout = isNarrow ? Row : Column;
  return (
    <GradientCard tone={hasStreak ? 'warning' : 'neutral'}>
      <Row wrap gap="md" justify="space-between">
        <Row gap="md">
          <Icon name="flame" size={44} color={hasStreak ? 'amber' : 'neutral'} />
          <Stat
            label={t('currentStreak')}
            value={t('weekCount', { count: progress.current_streak_weeks })}
          />
        </Row>
        <BestStreakLayout
          accessible
          role="group"
          aria-label={`${t('bestStreak')}: ${bestStreak}`}
          align={isNarrow ? 'baseline' : 'flex-end'}
        >
          <Text variant="section" maxFontSizeMultiplier={1.4}>
            {bestStreak}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.4}>
            {t('bestStreak')}
          </Text>
        </BestStreakLayout>
      </Row>
    </GradientCard>
  );
}
