import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, useTheme } from '../../theme';
import { Text } from './Text';

const MAX_FONT_SCALE = 1.3;

interface DateTileProps {
  /** An abbreviated weekday or month. */
  label: string;
  day: string | number;
  tone?: Tone;
}

export function DateTile({ label, day, tone = 'primary' }: DateTileProps) {
  const { getTint } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: getTint(tone) }]}>
      <Text
        variant="overline"
        color={tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant="section" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.day}>
        {day}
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
