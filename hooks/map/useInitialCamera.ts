import { useSyncExternalStore } from 'react';

import { UNITED_STATES_CAMERA, WATER_ZOOM, type Camera } from '@/domain/mapCamera';
import { useSpots } from '@/hooks/logbook/useSpots';
import { useMapSettingsStore } from '@/store/map';
import { useRecentWatersStore } from '@/store/recentWaters';

const { onFinishHydration, hasHydrated } = useMapSettingsStore.persist;

/** The last view, else the most fished spot, else the last water opened, else the country. Null while unknown. */
export function useInitialCamera(): Camera | null {
  const isRestored = useSyncExternalStore(onFinishHydration, hasHydrated);
  const lastCamera = useMapSettingsStore((settings) => settings.lastCamera);
  const recentWater = useRecentWatersStore(({ waters }) => waters[0]);
  const { spots = [], query } = useSpots();

  if (lastCamera) return lastCamera;
  if (!isRestored || query.isLoading) return null;
  const position = [...spots].sort((first, second) => second.tripCount - first.tripCount)[0] ?? recentWater;
  return position ? { lat: position.lat, lon: position.lon, zoom: WATER_ZOOM } : UNITED_STATES_CAMERA;
}
