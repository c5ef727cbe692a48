import type { ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { type ColorName, type TextVariant, typography, useTheme } from '../../theme';

const LARGE_TEXT_MAX_SCALE = 1.5;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the `caption` and `overline` variants, otherwise to `text`. */
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  children: ReactNode;
}

export function Text({
  variant = 'body',
  color,
  align = 'left',
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const defaultColor = variant === 'caption' || variant === 'overline' ? 'textSecondary' : 'text';
  const isLarge = typography[variant].fontSize >= typography.heading.fontSize;
  return (
    <PaperText
      maxFontSizeMultiplier={isLarge ? LARGE_TEXT_MAX_SCALE : undefined}
      {...props}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
