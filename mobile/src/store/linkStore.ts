import { create } from 'zustand';

interface LinkState {
  pendingUrl: string | null;
}

export const useLinkStore = create<LinkState>(() => ({ pendingUrl: null }));

/** Opens the screen of a matspot:// url as soon as a user is signed in. */
export function openDeepLink(url: string): void {
  useLinkStore.setState({ pendingUrl: url });
}

export function clearPendingLink(): void {
  useLinkStore.setState({ pendingUrl: null });
}
