import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';

import { selectProfile } from '../store/accountStore';
import { clearPendingLink, openDeepLink, useLinkStore } from '../store/linkStore';
import { getLinkAction, getLinkProfileId } from './deepLinks';
import type { RootStackParamList } from './types';

/** A URL that names no screen, such as Expo Go's own address, must not replace a pending link. */
function receiveUrl(url: string | null): void {
  if (url && getLinkAction(url)) openDeepLink(url);
}

/** Stores the URL that launched the app and each later one, also while nobody is signed in. */
export function useIncomingLinks(): void {
  useEffect(() => {
    void getInitialURL().then(receiveUrl);
    const subscription = addEventListener('url', ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  }, []);
}

/** Navigates to the stored URL once isEnabled is true. */
export function usePendingLinkNavigation(
  navigation: NavigationContainerRef<RootStackParamList>,
  isEnabled: boolean,
): void {
  const pendingUrl = useLinkStore((state) => state.pendingUrl);

  useEffect(() => {
    if (!isEnabled || pendingUrl === null) return;
    clearPendingLink();
    const action = getLinkAction(pendingUrl);
    if (!action) return;
    selectProfile(getLinkProfileId(pendingUrl));
    // Navigating to the open screen would keep its state, such as a sheet for another session.
    const route = navigation.getCurrentRoute();
    const changesOnlyParams =
      action.type === 'NAVIGATE' &&
      action.payload.name === route?.name &&
      JSON.stringify(action.payload.params) !== JSON.stringify(route.params ?? {});
    navigation.dispatch(
      changesOnlyParams ? StackActions.replace(route.name, action.payload.params) : action,
    );
  }, [isEnabled, navigation, pendingUrl]);
}
