import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';

import { selectProfile, useAccountStore } from '../store/accountStore';
import { useHasDrafts } from '../store/draftStore';
import { clearPendingLink, openDeepLink, useLinkStore } from '../store/linkStore';
import { getLinkAction, getLinkProfileId } from './deepLinks';
import type { RootStackParamList } from './types';

type RootNavigation = NavigationContainerRef<RootStackParamList>;

/** The routes that stay open when a link switches profile. Others may need the previous profile. */
const SHARED_ROUTE_NAMES: string[] = ['Tabs', 'Inbox'] satisfies (keyof RootStackParamList)[];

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

function closeProfileScreens(navigation: RootNavigation): void {
  const routes = navigation.getRootState()?.routes ?? [];
  const index = routes.findIndex(({ name }) => !SHARED_ROUTE_NAMES.includes(name));
  if (index > 0) navigation.dispatch(StackActions.pop(routes.length - index));
}

/** Reports whether url returns to the tabs or replaces the open screen. */
function closesOpenScreen(navigation: RootNavigation, url: string): boolean {
  const action = getLinkAction(url);
  if (action?.type !== 'NAVIGATE' || !navigation.isReady()) return false;
  return ['Tabs', navigation.getCurrentRoute()?.name].includes(action.payload.name);
}

/**
 * Navigates to the stored URL once isEnabled is true. For a URL that closes screens,
 * isBlockedByDraft is true until the drafts of open forms are discarded or the URL is cleared.
 */
export function usePendingLinkNavigation(
  navigation: RootNavigation,
  isEnabled: boolean,
): { isBlockedByDraft: boolean } {
  const pendingUrl = useLinkStore((state) => (isEnabled ? state.pendingUrl : null));
  const switchesProfile = useAccountStore(
    ({ user, childProfileId }) =>
      pendingUrl !== null &&
      (getLinkProfileId(pendingUrl) ?? user?.id) !== (childProfileId ?? user?.id),
  );
  const hasDrafts = useHasDrafts();
  const isBlockedByDraft =
    hasDrafts &&
    pendingUrl !== null &&
    (switchesProfile || closesOpenScreen(navigation, pendingUrl));

  useEffect(() => {
    if (pendingUrl === null || isBlockedByDraft) return;
    clearPendingLink();
    const action = getLinkAction(pendingUrl);
    if (!action) return;
    if (switchesProfile) {
      closeProfileScreens(navigation);
      selectProfile(getLinkProfileId(pendingUrl));
    }
    // Navigating to the open screen would keep its state, such as a sheet for another session.
    const route = navigation.getCurrentRoute();
    const changesOnlyParams =
      action.type === 'NAVIGATE' &&
      action.payload.name === route?.name &&
      JSON.stringify(action.payload.params) !== JSON.stringify(route.params ?? {});
    navigation.dispatch(
      changesOnlyParams ? StackActions.replace(route.name, action.payload.params) : action,
    );
  }, [isBlockedByDraft, navigation, pendingUrl, switchesProfile]);

  return { isBlockedByDraft };
}
