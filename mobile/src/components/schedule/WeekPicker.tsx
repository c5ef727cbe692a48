import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScheduleWeek } from '../../hooks/useScheduleWeek';
import { playSelectionHaptic } from '../../services/feedback';
import { spacing } from '../../theme';
import { addDaysToDate, getWeekStartDate, type LocalDate } from '../../utils/dates';
import { filterSessionsByDate } from '../../utils/schedule';
import { getSessionStatus } from '../../utils/sessions';
import { Button, Column, IconButton, Row, Text, WeekdayRow } from '../ui';
import { DayButton, type DayMarker } from './DayButton';

interface WeekPickerProps {
  week: ScheduleWeek;
}

/** The week's date range with its paging buttons, above the strip of seven days. */
export function WeekPicker({ week }: WeekPickerProps): ReactNode {
  const { t } = useTranslation(['schedule', 'common']);
  const { formatDateRange } = useFormatters();
  const currentTime = useCurrentTime();
  const { today, startDate, selectedDate, selectDate, query } = week;
  const dates = Array.from({ length: 7 }, (_, index) => addDaysToDate(startDate, index));

  function moveWeek(weekCount: number): void {
    const newStartDate = addDaysToDate(startDate, 7 * weekCount);
    selectDate(newStartDate === getWeekStartDate(today) ? today : newStartDate);
  }

  function getMarker(date: LocalDate): DayMarker | undefined {
    const statuses = filterSessionsByDate(query.data?.items ?? [], date).map((session) =>
      getSessionStatus(session, currentTime),
    );
    if (statuses.includes('booked')) return 'booked';
    return statuses.includes('waitlisted') ? 'waitlisted' : undefined;
  }

  return (
    <Column>
      <Row justify="space-between">
        <Row style={styles.pager}>
          <IconButton
            icon="chevron-back"
            size={20}
            color="textSecondary"
            label={t('week.previous')}
            onPress={() => moveWeek(-1)}
          />
          <Text role="heading" variant="row" maxFontSizeMultiplier={1.3} style={styles.range}>
            {formatDateRange(startDate, addDaysToDate(startDate, 6))}
          </Text>
          <IconButton
            icon="chevron-forward"
            size={20}
            color="textSecondary"
            label={t('week.next')}
            onPress={() => moveWeek(1)}
          />
        </Row>
        <Button variant="link" label={t('common:dates.today')} onPress={() => selectDate(today)} />
      </Row>
      <WeekdayRow role="tablist">
        {dates.map((date) => (
          <DayButton
            key={date}
            date={date}
            isToday={date === today}
            isSelected={date === selectedDate}
            marker={getMarker(date)}
            onPress={() => {
              playSelectionHaptic();
              selectDate(date);
            }}
          />
        ))}
      </WeekdayRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  pager: { flexShrink: 1, gap: 0, marginLeft: -spacing.md },
  range: { flexShrink: 1 },
});
