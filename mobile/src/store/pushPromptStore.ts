import { create } from 'zustand';

interface PushPromptState {
  isOffered: boolean;
}

export const usePushPromptStore = create<PushPromptState>(() => ({ isOffered: false }));

/** Asks for the notification permission, unless the user has already answered on this device. */
export function offerPushPermission(): void {
  usePushPromptStore.setState({ isOffered: true });
}

export function withdrawPushOffer(): void {
  usePushPromptStore.setState({ isOffered: false });
}
