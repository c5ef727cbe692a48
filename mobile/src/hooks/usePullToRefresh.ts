import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

interface PullToRefresh {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Refetches all mounted queries on a pull. A background refetch does not set isRefreshing. */
export function usePullToRefresh(): PullToRefresh {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refetchQueries(): void {
    setIsRefreshing(true);
    void queryClient.refetchQueries({ type: 'active' }).finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, onRefresh: refetchQueries };
}
