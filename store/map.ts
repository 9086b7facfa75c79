import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Camera } from '@/domain/mapCamera';
import type { RampLayer, TemperatureLayer, WaterwayLayer } from '@/services/api/schema';

import { useSessionStore } from './session';

export interface MapLayers {
  ramps: RampLayer;
  waterways: WaterwayLayer;
  temperatures: TemperatureLayer;
}

export type LayerName = keyof MapLayers;

interface MapSettings {
  isLayerShown: Record<LayerName, boolean>;
  lastCamera: Camera | null;
}

const storage = createJSONStorage(() => AsyncStorage);

export const useMapSettingsStore = create<MapSettings>()(
  persist(
    (): MapSettings => ({
      isLayerShown: { ramps: true, waterways: true, temperatures: true },
      lastCamera: null,
    }),
    {
      name: 'mapSettings',
      storage,
    },
  ),
);

/** The layers last loaded, for use offline. They are large, so they are not rewritten with every camera move. */
export const useLastLayersStore = create<Partial<MapLayers>>()(
  persist(() => ({}), { name: 'mapLayers', storage }),
);

export function toggleLayer(name: LayerName): void {
  useMapSettingsStore.setState(({ isLayerShown }) => ({
    isLayerShown: { ...isLayerShown, [name]: !isLayerShown[name] },
  }));
}

export function saveLastCamera(lastCamera: Camera): void {
  useMapSettingsStore.setState({ lastCamera });
}

// Where an angler last looked is private, so it leaves the phone with the account.
useSessionStore.subscribe(({ accountId }, previous) => {
  if (previous.accountId === null || accountId === previous.accountId) return;
  useMapSettingsStore.setState({ lastCamera: null });
  useLastLayersStore.setState({}, true);
});
