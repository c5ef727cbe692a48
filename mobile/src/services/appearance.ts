export type AppearanceSetting = 'dark' | 'light' | 'system';

/** Controls the colour scheme of native views, such as the keyboard and the date picker. */
export interface AppearanceService {
  setColorScheme: (appearance: AppearanceSetting) => void;
}
