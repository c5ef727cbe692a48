import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Returns options for a store in AsyncStorage that restoreAppState hydrates at startup. */
export function createStorePersistOptions<State, PersistedState = State>(
  storeName: string,
): PersistOptions<State, PersistedState> {
  return {
    name: `matspot.${storeName}`,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  };
}
