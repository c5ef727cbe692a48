import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, type Tone, useTheme } from '../../theme';

interface ProgressBarProps {
  /** The filled fraction, clamped to the range 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ progress, label, tone = 'primary' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.fill, overflow: 'hidden' },
  bar: { height: 8, borderRadius: radius.round },
}));
