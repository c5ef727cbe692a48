import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '../../src/components/app/ErrorBoundary';
import { pressButton } from '../support/interactions';

test('"Try again" renders the app again after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn().mockImplementation(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Try again');

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
