import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useMemo } from 'react';
import {
  type AccessibilityProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import {
  applyOpacity,
  createThemedStyles,
  radius,
  spacing,
  ThemeContext,
  type Tone,
  useTheme,
} from '../../theme';
import { Touchable } from './Touchable';

interface CardProps extends AccessibilityProps {
  /** Makes the whole card one button. Screen readers cannot reach a control nested in it. */
  onPress?: () => void;
  gap?: keyof typeof spacing;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, gap, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, gap && { gap: spacing[gap] }, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

interface GradientCardProps extends CardProps {
  tone: Tone;
}

/** The most important card of a screen. */
export function GradientCard({ tone, style, children, ...props }: GradientCardProps): ReactNode {
  const theme = useTheme();
  const { colors, getGradient } = theme;
  // The regular secondary text colour has too little contrast on the gradient.
  const contentTheme = useMemo(
    () => ({ ...theme, colors: { ...theme.colors, textSecondary: theme.colors.neutral } }),
    [theme],
  );
  return (
    <Card {...props} style={[{ borderColor: applyOpacity(colors[tone], 0.35) }, style]}>
      <LinearGradient
        colors={getGradient(tone)}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.8, y: 0.9 }}
        style={StyleSheet.absoluteFill}
      />
      <ThemeContext value={contentTheme}>{children}</ThemeContext>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
}));
