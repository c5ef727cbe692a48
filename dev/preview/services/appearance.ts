import type { AppearanceService } from '@matspot/mobile/src/services/appearance';

export const previewAppearance: AppearanceService = {
  setColorScheme: (appearance) => {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
};
