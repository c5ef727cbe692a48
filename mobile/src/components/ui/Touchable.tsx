import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

interface TouchableProps
  extends AccessibilityProps, Pick<TouchableRippleProps, 'onPress' | 'disabled' | 'hitSlop'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a ripple on Android and a highlight on iOS, clipped to its shape. */
export function Touchable({ role = 'button', children, ...props }: TouchableProps): ReactNode {
  return (
    <TouchableRipple borderless role={role} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
