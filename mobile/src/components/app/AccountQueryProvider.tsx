import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { createQueryClient } from '../../api/queryClient';
import { createQueryPersistOptions } from '../../api/queryPersistence';

interface AccountQueryProviderProps extends PropsWithChildren {
  userId: string | undefined;
}

/**
 * Provides the query cache of one account, restored before children render. Mount it with
 * key={userId}: a late response then lands in the cache of the user who sent the request.
 */
export function AccountQueryProvider({ userId, children }: AccountQueryProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createQueryPersistOptions(userId));

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <RestoredContent>{children}</RestoredContent>
    </PersistQueryClientProvider>
  );
}

function RestoredContent({ children }: PropsWithChildren): ReactNode {
  return useIsRestoring() ? null : children;
}
