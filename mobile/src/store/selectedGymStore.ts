import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createStorePersistOptions } from './persistOptions';

interface SelectedGymState {
  gymId: string | null;
}

export const useSelectedGymStore = create<SelectedGymState>()(
  persist((): SelectedGymState => ({ gymId: null }), createStorePersistOptions('selectedGym')),
);

export function selectGym(gymId: string): void {
  useSelectedGymStore.setState({ gymId });
}

/** Returns the stored choice, whose membership may have ended. Screens use useSelectedGym. */
export function useSelectedGymId(): string | null {
  return useSelectedGymStore((state) => state.gymId);
}
