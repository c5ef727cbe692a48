import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createStorePersistOptions } from './persistOptions';

interface LinkState {
  pendingUrl: string | null;
}

// Persisted because the system may end the app while its user fetches a login code from an email.
export const useLinkStore = create<LinkState>()(
  persist((): LinkState => ({ pendingUrl: null }), {
    ...createStorePersistOptions<LinkState>('link'),
    // A link that arrived during hydration replaces the stored one.
    merge: (stored, current) => (current.pendingUrl || !stored ? current : (stored as LinkState)),
  }),
);

/** Opens the screen of a matspot:// url as soon as a user is signed in. */
export function openDeepLink(url: string): void {
  useLinkStore.setState({ pendingUrl: url });
}

export function clearPendingLink(): void {
  useLinkStore.setState({ pendingUrl: null });
}
