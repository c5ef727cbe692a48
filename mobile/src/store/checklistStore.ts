import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createStorePersistOptions } from './persistOptions';

interface ChecklistState {
  dismissedGymIds: string[];
}

export const useChecklistStore = create<ChecklistState>()(
  persist((): ChecklistState => ({ dismissedGymIds: [] }), createStorePersistOptions('checklist')),
);

/** Hides the set-up checklist of gymId in Manage on this device. */
export function dismissChecklist(gymId: string): void {
  useChecklistStore.setState((state) => ({ dismissedGymIds: [...state.dismissedGymIds, gymId] }));
}

export function useIsChecklistDismissed(gymId: string): boolean {
  return useChecklistStore((state) => state.dismissedGymIds.includes(gymId));
}
