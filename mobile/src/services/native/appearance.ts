import { Appearance } from 'react-native';

import type { AppearanceService } from '../appearance';

export const nativeAppearance: AppearanceService = {
  setColorScheme: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
