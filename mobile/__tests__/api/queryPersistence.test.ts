import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createUser } from '../../../dev/testing/api/users';
import { createQueryClient } from '../../src/api/queryClient';
import { createQueryPersistOptions, MAX_SERIALIZED_LENGTH } from '../../src/api/queryPersistence';
import { setCredentials } from '../../src/store/accountStore';
import { server } from '../support/server';

function createPersistingClient() {
  const queryClient = createQueryClient();
  queryClient.setQueryDefaults(['persisted'], { meta: { isPersisted: true } });
  return queryClient;
}

/** Saves queryClient as a new user, and returns the names of the queries that are restored. */
async function listRestoredQueries(queryClient: QueryClient, restoringUserId?: string) {
  const account = await createUser(server);
  setCredentials(account);
  await persistQueryClientSave({ queryClient, ...createQueryPersistOptions(account.id) });

  const restoredClient = createQueryClient();
  const options = createQueryPersistOptions(restoringUserId ?? account.id);
  await persistQueryClientRestore({ queryClient: restoredClient, ...options });
  return restoredClient.getQueriesData({}).map(([queryKey]) => queryKey.at(-1));
}

test('stores only the queries marked isPersisted', async () => {
  const queryClient = createPersistingClient();
  queryClient.setQueryData(['persisted', 'schedule'], []);
  queryClient.setQueryData(['members'], []);

  expect(await listRestoredQueries(queryClient)).toEqual(['schedule']);
});

test('drops the oldest query when the cache exceeds its size limit', async () => {
  const queryClient = createPersistingClient();
  const data = 'x'.repeat(MAX_SERIALIZED_LENGTH * 0.4);
  ['oldest', 'older', 'newest'].forEach((name, index) =>
    queryClient.setQueryData(['persisted', name], data, { updatedAt: Date.now() + index * 1_000 }),
  );

  expect(await listRestoredQueries(queryClient)).toEqual(['newest', 'older']);
});

test('keeps a query whose last refetch failed', async () => {
  const queryClient = createPersistingClient();
  const queryKey = ['persisted', 'schedule'];
  queryClient.setQueryData(queryKey, []);

  await queryClient.prefetchQuery({
    queryKey,
    staleTime: 0,
    queryFn: () => Promise.reject(new Error('offline')),
  });

  expect(await listRestoredQueries(queryClient)).toEqual(['schedule']);
});

test("restores nothing from another user's cache", async () => {
  const queryClient = createPersistingClient();
  queryClient.setQueryData(['persisted', 'schedule'], []);

  expect(await listRestoredQueries(queryClient, 'another-user')).toEqual([]);
});
