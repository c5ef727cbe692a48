import { useLocales } from 'expo-localization';

import type { Language } from '../api/generated';
import { matchLanguage } from '../i18n/languages';
import { useDeviceSettingsStore } from '../store/deviceSettingsStore';

/** Returns the language chosen in Settings, or the best match for the device's languages. */
export function useLanguage(): Language {
  const setting = useDeviceSettingsStore((settings) => settings.language);
  const deviceLanguageTags = useLocales().map((locale) => locale.languageTag);
  return setting === 'system' ? matchLanguage(deviceLanguageTags) : setting;
}
