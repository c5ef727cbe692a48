import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { accountQueryOptions, saveAccountChanges } from '../api/account';
import { useCurrentUser } from '../store/accountStore';
import { useLanguage } from './useLanguage';

/** Keeps the user and the auth token current, and saves the language of pushes and emails. */
export function useAccountSync(): void {
  const language = useLanguage();
  const { language: accountLanguage } = useCurrentUser();
  const { isSuccess, dataUpdatedAt } = useQuery(accountQueryOptions);
  const { mutate: saveChanges } = useMutation({ mutationFn: saveAccountChanges });

  // dataUpdatedAt repeats a failed save after the next successful refresh.
  useEffect(() => {
    if (isSuccess && accountLanguage !== language) saveChanges({ language });
  }, [accountLanguage, dataUpdatedAt, isSuccess, language, saveChanges]);
}
