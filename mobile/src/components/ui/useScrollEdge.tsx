import { type ReactNode, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';

import { applyOpacity, createThemedStyles, spacing } from '../../theme';

interface ScrollEdge extends Pick<ScrollViewProps, 'onScroll'> {
  /** Render it directly above the scrolling view that receives `onScroll`. */
  line: ReactNode;
}

/** Returns a line that separates scrolled content from the fixed content above it. */
export function useScrollEdge(): ScrollEdge {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    line: <View style={[styles.line, isScrolled && styles.visible]} />,
    onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.xs),
  };
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { height: 1, marginTop: -1 },
  visible: { backgroundColor: applyOpacity(colors.text, 0.12) },
}));
