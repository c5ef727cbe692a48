import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { DetailText } from '../../src/components/ui';
import { typography } from '../../src/theme';

const DETAILS = '19:30 · Fundamentals · Northside Combat';

test.each([
  [1, DETAILS],
  [2, '19:30 · Fundamentals\nNorthside Combat'],
])('shows details that take %i line(s) as %j', async (lineCount, expectedText) => {
  const height = lineCount * typography.body.lineHeight * Dimensions.get('window').fontScale;
  await render(<DetailText>{DETAILS}</DetailText>);

  await fireEvent(screen.getByText(DETAILS), 'layout', { nativeEvent: { layout: { height } } });

  expect(screen.getByText(expectedText, { normalizer: (text) => text })).toBeOnTheScreen();
});
