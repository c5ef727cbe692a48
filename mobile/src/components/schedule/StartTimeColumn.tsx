import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radius, useTheme } from '../../theme';
import { Column, Text } from '../ui';

interface StartTimeColumnProps {
  /** A formatted time, such as "18:00" or "6:00 PM". */
  time: string;
  timeColor?: ColorName;
  caption: string;
  barColor: ColorName;
  minWidth?: number;
}

/** The start time of a class and the coloured bar beside it. Render it inside a row. */
export function StartTimeColumn({
  time,
  timeColor,
  caption,
  barColor,
  minWidth = 48,
}: StartTimeColumnProps): ReactNode {
  const { colors } = useTheme();
  // AM or PM gets its own line, which keeps the column equally wide in every row.
  const wrappedTime = time.replace(/\s/, '\n');

  return (
    <>
      <Column style={{ minWidth }}>
        <Text variant="row" color={timeColor} maxFontSizeMultiplier={1.3}>
          {wrappedTime}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      </Column>
      <View style={[styles.bar, { backgroundColor: colors[barColor] }]} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { width: 3, marginRight: 2, alignSelf: 'stretch', borderRadius: radius.round },
});
