import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INDICATOR_INSET = 3;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Sizes the segments to their labels, for use in a header. */
  compact?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  compact = false,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !compact && styles.flexibleSegment]}
          >
            {isSelected && <View style={styles.indicator} />}
            <Text
              variant="label"
              color={isSelected ? 'primary' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.5}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, getTint }) => ({
  control: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  segment: {
    minHeight: sizes.touchTarget,
    minWidth: 64,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  flexibleSegment: { flex: 1, paddingHorizontal: spacing.sm },
  indicator: {
    position: 'absolute',
    inset: INDICATOR_INSET,
    borderRadius: radius.control - INDICATOR_INSET,
    backgroundColor: getTint('primary'),
  },
  label: { fontWeight: '600' },
}));
