import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Member } from '../api/generated';
import { useMembers } from '../api/members';
import { useDebouncedValue } from './useDebouncedValue';

const MAX_SEARCH_LENGTH = 100;

interface MemberSearch {
  /** The trimmed and debounced text, or undefined while it is empty. */
  search: string | undefined;
  query: UseInfiniteQueryResult<Member[]>;
  searchFieldProps: { value: string; maxLength: number; onChangeText: (text: string) => void };
}

/** Searches the active members of gymId on the server as the user types. */
export function useMemberSearch(gymId: string): MemberSearch {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  return {
    search,
    query: useMembers(gymId, { search }),
    searchFieldProps: {
      value: searchText,
      maxLength: MAX_SEARCH_LENGTH,
      onChangeText: setSearchText,
    },
  };
}
