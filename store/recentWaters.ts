import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Water } from '@/services/api/schema';

export const MAX_RECENT_WATER_COUNT = 10;

/** The waters last opened on this phone, newest first. */
export const useRecentWatersStore = create<{ waters: Water[] }>()(
  persist(() => ({ waters: [] as Water[] }), {
    name: 'recentWaters',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function addRecentWater(water: Water): void {
  useRecentWatersStore.setState(({ waters }) => ({
    // The distance was measured from wherever the user stood at the time.
    waters: [{ ...water, distanceKm: undefined }, ...waters.filter(({ id }) => id !== water.id)].slice(
      0,
      MAX_RECENT_WATER_COUNT,
    ),
  }));
}

export function clearRecentWaters(): void {
  useRecentWatersStore.setState({ waters: [] });
}
