import type { ReactNode } from 'react';
import { type GestureResponderEvent, Pressable, ScrollView, View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** The space around a circle belongs to its touch target. */
export const CIRCLE_CHIP_PADDING = 3;

interface ChipProps {
  label: string;
  onPress: (event: GestureResponderEvent) => void;
  selected?: boolean;
  /** Defaults to `checkbox` when `selected` is set, otherwise to `button`. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  trailingIcon?: IconName;
  /** A `circle` shares its row's width with its siblings, as in a weekday picker. */
  shape?: 'pill' | 'circle';
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  icon,
  trailingIcon,
  shape = 'pill',
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = selected ? 'primary' : 'text';
  return (
    <Pressable
      aria-label={label}
      {...props}
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      style={({ pressed }) => [
        styles.target,
        shape === 'circle' && styles.circleTarget,
        (pressed || props.disabled) && styles.dimmed,
      ]}
    >
      <View style={[styles.chip, styles[shape], selected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={shape === 'circle' ? 1.2 : undefined}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Pressable>
  );
}

interface ChipRowProps {
  /** Wraps onto further lines instead of scrolling from screen edge to screen edge. */
  wrap?: boolean;
  children: ReactNode;
}

export function ChipRow({ wrap = false, children }: ChipRowProps): ReactNode {
  const styles = useStyles();
  if (wrap) {
    return <View style={styles.wrappingRow}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, getTint }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  circleTarget: {
    flex: 1,
    maxWidth: sizes.control + 2 * CIRCLE_CHIP_PADDING,
    paddingHorizontal: CIRCLE_CHIP_PADDING,
  },
  dimmed: { opacity: 0.55 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  pill: { minHeight: 36, minWidth: sizes.touchTarget, paddingHorizontal: 14 },
  circle: { width: '100%', aspectRatio: 1 },
  selected: { borderColor: colors.primary, backgroundColor: getTint('primary') },
  label: { flexShrink: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenMargin },
  scrollContent: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
}));
