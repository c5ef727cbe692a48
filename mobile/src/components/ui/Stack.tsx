import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  flex?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  flex = false,
  style,
  ...props
}: StackProps): ReactNode {
  const layout: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: flex ? 1 : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap = false,
  style,
  ...props
}: RowProps): ReactNode {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column {...props} gap={gap} align={align} style={[layout, style]} />;
}
