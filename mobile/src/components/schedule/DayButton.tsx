import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { type ColorName, createThemedStyles, radius, spacing, useTheme } from '../../theme';
import type { LocalDate } from '../../utils/dates';
import { Text, Touchable } from '../ui';

/** `booked` is drawn as a filled dot and `waitlisted` as a ring. */
export type DayMarker = 'booked' | 'waitlisted';

const MARKER_COLORS: Record<DayMarker, ColorName> = { booked: 'success', waitlisted: 'warning' };

interface DayButtonProps {
  date: LocalDate;
  isToday: boolean;
  isSelected: boolean;
  marker: DayMarker | undefined;
  onPress: () => void;
}

export function DayButton({
  date,
  isToday,
  isSelected,
  marker,
  onPress,
}: DayButtonProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatDate } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const todayColor = isToday ? 'primary' : undefined;
  const textColor = isSelected ? 'onPrimary' : todayColor;
  const markerColor = marker && colors[isSelected ? 'onPrimary' : MARKER_COLORS[marker]];
  const dateLabel = formatDate(date, 'long');

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={marker ? t(`week.${marker}Day`, { date: dateLabel }) : dateLabel}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text variant="caption" color={textColor} maxFontSizeMultiplier={1.2}>
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text variant="section" color={textColor} maxFontSizeMultiplier={1.3}>
        {formatDate(date, 'day')}
      </Text>
      <View
        style={[
          styles.marker,
          marker === 'booked' && { backgroundColor: markerColor },
          marker === 'waitlisted' && { borderWidth: 1.5, borderColor: markerColor },
        ]}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radius.control },
  selectedDay: { backgroundColor: colors.primary },
  marker: { width: 7, height: 7, marginTop: 2, borderRadius: radius.round },
}));
