import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';

import type { WeeklyVisits } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { applyOpacity, createThemedStyles, spacing } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import { Column, Row, Text, useIsNarrowLayout } from '../ui';

const CHART_HEIGHT = 100;
const MIN_BAR_HEIGHT = 3;
/** The share of the chart's width that lies between bars. */
const GAP_RATIO = 0.25;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** One bar per week. A touch, or a screen reader's adjust gesture, selects the week in the caption. */
export function WeeklyVisitsChart({ weeks }: { weeks: WeeklyVisits[] }): ReactNode {
  const { t } = useTranslation('insights');
  const { formatDate, formatNumber } = useFormatters();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const lastIndex = weeks.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const [width, setWidth] = useState(0);
  const [firstWeek, selectedWeek] = [weeks[0], weeks[selectedIndex]];
  if (!firstWeek || !selectedWeek) return null;

  const maxVisitCount = Math.max(1, ...weeks.map((week) => week.visit_count));
  const selectionText = joinDetails(
    selectedIndex === lastIndex
      ? t('chart.thisWeek')
      : formatDate(selectedWeek.week_start_date, 'short'),
    formatNumber(selectedWeek.visit_count),
  );

  function selectWeek(index: number): void {
    setSelectedIndex(Math.min(Math.max(index, 0), lastIndex));
  }

  function selectTouchedWeek({ nativeEvent }: GestureResponderEvent): void {
    selectWeek(Math.floor((nativeEvent.locationX / width) * weeks.length));
  }

  return (
    <Column gap="sm">
      <View
        accessible
        // iOS gives role="slider" no adjustable trait.
        accessibilityRole="adjustable"
        aria-label={t('chart.title')}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedIndex}
        aria-valuetext={selectionText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectWeek(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedWeek}
        onResponderMove={selectTouchedWeek}
        style={[styles.chart, { gap: Math.min((width * GAP_RATIO) / weeks.length, spacing.md) }]}
      >
        {weeks.map((week, index) => (
          <View
            key={week.week_start_date}
            style={[
              styles.bar,
              index === selectedIndex && styles.selectedBar,
              { height: (week.visit_count / maxVisitCount) * CHART_HEIGHT },
            ]}
          />
        ))}
      </View>
      <Row wrap justify="space-between">
        <Text variant="caption">{formatDate(firstWeek.week_start_date, 'short')}</Text>
        {!isNarrow && <Text variant="caption">{t('chart.title')}</Text>}
        <Text variant="captionStrong">{selectionText}</Text>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // box-only makes a touch's locationX relative to the chart instead of to a bar.
  chart: {
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-only',
  },
  bar: {
    flex: 1,
    minHeight: MIN_BAR_HEIGHT,
    borderRadius: spacing.xs,
    backgroundColor: applyOpacity(colors.primary, 0.5),
  },
  selectedBar: { backgroundColor: colors.primary },
}));
