import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useDeviceServices } from '../../services/deviceServices';
import { useDeviceSettingsStore } from '../../store/deviceSettingsStore';
import { themes } from '../../theme';
import { ThemeProvider } from '../ui';

/** Applies the appearance setting to the theme and to native views such as the keyboard. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const { setColorScheme } = useDeviceServices().appearance;
  const appearance = useDeviceSettingsStore((settings) => settings.appearance);
  const systemColorScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  useEffect(() => setColorScheme(appearance), [appearance, setColorScheme]);

  useEffect(() => {
    void setBackgroundColorAsync(themes[colorScheme].colors.background);
  }, [colorScheme]);

  return <ThemeProvider colorScheme={colorScheme}>{children}</ThemeProvider>;
}
