import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { City } from '../utils/citySearch';
import { createStorePersistOptions } from './persistOptions';

/** What distances are measured from. It is `undecided` until the user answers the location prompt. */
export type OriginMode = 'undecided' | 'device' | 'city' | 'none';

/** The device's coordinates are deliberately absent: they are never stored. */
interface DiscoveryState {
  originMode: OriginMode;
  /** The last typed city. */
  city: City | null;
  /** The country whose directory is downloaded, or null for all countries. */
  countryCode: string | null;
}

export const useDiscoveryStore = create<DiscoveryState>()(
  persist(
    (): DiscoveryState => ({ originMode: 'undecided', city: null, countryCode: null }),
    createStorePersistOptions('discovery'),
  ),
);

export function selectOriginMode(originMode: OriginMode): void {
  useDiscoveryStore.setState({ originMode });
}

export function selectOriginCity(city: City): void {
  useDiscoveryStore.setState({ originMode: 'city', city });
}

export function selectDirectoryCountry(countryCode: string | null): void {
  useDiscoveryStore.setState({ countryCode });
}
