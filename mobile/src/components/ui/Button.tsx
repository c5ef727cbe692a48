import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { type ColorName, createThemedStyles, radius, sizes, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  outline: 'text',
  tonal: 'primary',
  danger: 'onTone',
  dangerTonal: 'danger',
  link: 'primary',
} as const satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof LABEL_COLORS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 44 points high instead of 52, for buttons inside rows and cards. */
  compact?: boolean;
  /** Shows progress at the same width and ignores presses. */
  pending?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Built on Paper's ripple, because Paper's Button truncates its label instead of wrapping it. */
export function Button({
  label,
  variant = 'primary',
  icon,
  compact = false,
  pending = false,
  disabled = false,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = disabled ? 'textSecondary' : LABEL_COLORS[variant];
  const filledTextVariant = compact ? 'bodyStrong' : 'row';
  return (
    <Touchable
      aria-label={label}
      {...props}
      aria-busy={pending}
      disabled={disabled || pending}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        disabled && variant !== 'link' && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.content, pending && styles.hidden]}>
        {icon && <Icon name={icon} size={variant === 'link' ? 16 : 20} color={color} />}
        <Text
          variant={variant === 'link' ? 'label' : filledTextVariant}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {pending && (
        <ActivityIndicator
          aria-hidden
          size={20}
          color={colors[color]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, getTint }) => ({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  compact: { minHeight: sizes.touchTarget, minWidth: 76, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.primary },
  outline: { borderWidth: 1, borderColor: colors.borderStrong },
  tonal: { backgroundColor: getTint('primary') },
  danger: { backgroundColor: colors.danger },
  dangerTonal: { backgroundColor: getTint('danger') },
  // The negative margin aligns the label, rather than the press highlight, with adjacent content.
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
  disabled: { borderColor: colors.fill, backgroundColor: colors.fill },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
}));
