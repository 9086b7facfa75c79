import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { WeightUnit } from '@/domain/weight';

interface WeighInState {
  /** Null until the host overrides the profile's unit. */
  scaleUnit: WeightUnit | null;
}

/** Persisted, because after a restart the keys for 3 lb 8 oz would otherwise enter 3.8 lb. */
export const useWeighInStore = create<WeighInState>()(
  persist((): WeighInState => ({ scaleUnit: null }), {
    name: 'weighIn',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setScaleUnit(scaleUnit: WeightUnit): void {
  useWeighInStore.setState({ scaleUnit });
}
