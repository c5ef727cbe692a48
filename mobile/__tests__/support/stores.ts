import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as Zustand from 'zustand';

const { create } = jest.requireActual<typeof Zustand>('zustand');

const stores: Zustand.StoreApi<unknown>[] = [];

/** Replaces zustand's create, in its direct and curried forms, to track every store. */
export function createResettableStore(initializer?: Zustand.StateCreator<unknown>): unknown {
  if (!initializer) return createResettableStore;
  const store = create(initializer);
  stores.push(store);
  return store;
}

/** Resets every store in memory and leaves AsyncStorage unchanged, as ending the process does. */
export async function resetStores(): Promise<void> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  for (const store of stores) store.setState(store.getInitialState(), true);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(entries as [string, string][]);
}
