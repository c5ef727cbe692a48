import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useAccountStore } from '../store/accountStore';

function isEmailVerified(): boolean {
  return useAccountStore.getState().user?.is_email_verified === true;
}

/**
 * Returns a function that runs action at once for a verified email. Otherwise it opens
 * ConfirmEmail and runs action on return, unless the user left without confirming.
 */
export function useRequireVerifiedEmail(): (action: () => void) => void {
  const navigation = useNavigation();
  const pendingAction = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = null;
      if (isEmailVerified()) action?.();
    }, []),
  );

  return (action) => {
    if (isEmailVerified()) {
      action();
    } else {
      pendingAction.current = action;
      navigation.navigate('ConfirmEmail');
    }
  };
}
