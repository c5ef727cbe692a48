import { type ComponentProps, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { typography } from '../../theme';
import { breakDetails } from '../../utils/joinDetails';
import { Text } from './Text';

interface DetailTextProps extends ComponentProps<typeof Text> {
  children: string;
}

/** A line of `joinDetails`. When it does not fit, a line break replaces one of its separators. */
export function DetailText(props: DetailTextProps): ReactNode {
  const hasSeparator = breakDetails(props.children) !== props.children;
  // The key discards the measurement when a list recycles the row for other text.
  return hasSeparator ? <MeasuredText key={props.children} {...props} /> : <Text {...props} />;
}

function MeasuredText({ children: text, ...props }: DetailTextProps): ReactNode {
  const { variant = 'body', maxFontSizeMultiplier } = props;
  const { fontScale } = useWindowDimensions();
  const [isWrapped, setIsWrapped] = useState(false);

  function detectWrapping(event: LayoutChangeEvent): void {
    const textScale = Math.min(fontScale, maxFontSizeMultiplier ?? Infinity);
    const lineHeight = typography[variant].lineHeight * textScale;
    const lineCount = Math.round(event.nativeEvent.layout.height / lineHeight);
    if (lineCount > 1) setIsWrapped(true);
  }

  return (
    <Text {...props} onLayout={detectWrapping}>
      {isWrapped ? breakDetails(text) : text}
    </Text>
  );
}
