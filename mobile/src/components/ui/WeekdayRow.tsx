import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

import { sizes } from '../../theme';

const MIN_ROW_WIDTH = 7 * sizes.touchTarget;

interface WeekdayRowProps extends Omit<ViewProps, 'style'> {
  /** The transparent padding on each side of a child, which may lie in the screen margin. */
  childPadding?: number;
}

/** Seven adjoining touch targets. They extend into the screen margins where they would not fit. */
export function WeekdayRow({ childPadding = 0, ...props }: WeekdayRowProps): ReactNode {
  const contentWidth = useWindowDimensions().width - 2 * sizes.screenMargin;
  const overflow = Math.max((MIN_ROW_WIDTH - contentWidth) / 2, childPadding);
  return <View {...props} style={{ flexDirection: 'row', marginHorizontal: -overflow }} />;
}
