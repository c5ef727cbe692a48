import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

/** Waits until no query is fetching, also after the last response has been rendered. */
export async function waitUntilIdle(): Promise<void> {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  do {
    await waitFor(() => expect(client.isFetching()).toBe(0));
    await act(() => new Promise<void>((resolve) => notifyManager.schedule(resolve)));
  } while (client.isFetching() > 0);
}
