import { useEffect } from 'react';

import { useChildProfiles } from '../api/family';
import { deselectChildProfile, useAccountStore } from '../store/accountStore';

/** Returns to the account holder when the acting child is not, or no longer, in the family. */
export function useActingProfileCheck(): void {
  const childProfileId = useAccountStore((state) => state.childProfileId);
  const { data: children, isFetching } = useChildProfiles();
  // While a fetch is in flight, the cached list may lack a child added on another device.
  const isUnknown = !isFetching && children?.every(({ id }) => id !== childProfileId);

  useEffect(() => {
    if (childProfileId && isUnknown) deselectChildProfile(childProfileId);
  }, [childProfileId, isUnknown]);
}
