import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Reports whether a small screen or large text leaves no room for a control beside a row's text. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
