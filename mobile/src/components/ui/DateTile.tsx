import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { radius, spacing, type Tone, useTheme } from '../../theme';
import type { LocalDate, Timestamp } from '../../utils/dates';
import { Text } from './Text';

const MAX_FONT_SCALE = 1.3;

interface DateTileProps {
  date: LocalDate | Timestamp;
  /** The format of the text above the day number. */
  labelFormat?: 'month' | 'weekdayShort';
  tone?: Tone;
}

export function DateTile({
  date,
  labelFormat = 'month',
  tone = 'primary',
}: DateTileProps): ReactNode {
  const { getTint } = useTheme();
  const { formatDate } = useFormatters();
  return (
    <View style={[styles.tile, { backgroundColor: getTint(tone) }]}>
      <Text
        variant="overline"
        color={tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {formatDate(date, labelFormat)}
      </Text>
      <Text variant="section" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.day}>
        {formatDate(date, 'day')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 48,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control,
  },
  label: { fontSize: 11, letterSpacing: 0.2 },
  day: { fontSize: 20 },
});
