import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Language } from '../api/generated';
import type { AppearanceSetting } from '../services/appearance';
import { createStorePersistOptions } from './persistOptions';

type LanguageSetting = Language | 'system';

interface Settings {
  appearance: AppearanceSetting;
  language: LanguageSetting;
  /** The user who dismissed Home's request to confirm the email. */
  emailPromptDismissedByUserId: string | null;
  hasAnsweredPushPrompt: boolean;
}

const DEFAULT_SETTINGS: Settings = {
  appearance: 'dark',
  language: 'system',
  emailPromptDismissedByUserId: null,
  hasAnsweredPushPrompt: false,
};

export const useDeviceSettingsStore = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, createStorePersistOptions('deviceSettings')),
);

export function updateSettings(changes: Partial<Settings>): void {
  useDeviceSettingsStore.setState(changes);
}
