import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import type { DeviceServices } from '../services/deviceServices';
import { persistAuthChanges, restoreAppState } from '../services/startup';

/** Loads the stored state and the icon font, and returns true once the app can render. */
export function useAppStartup(services: DeviceServices): boolean {
  const [isStateRestored, setIsStateRestored] = useState(false);
  const [isFontLoaded, fontError] = useFonts(Ionicons.font);

  useEffect(() => {
    void restoreAppState(services).then(() => setIsStateRestored(true));
  }, [services]);

  useEffect(() => {
    if (isStateRestored) return persistAuthChanges(services.tokenStorage);
  }, [isStateRestored, services]);

  return isStateRestored && (isFontLoaded || fontError !== null);
}
