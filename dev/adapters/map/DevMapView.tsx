import { lazy, Suspense, type ComponentType } from 'react';
import { Platform } from 'react-native';

import type { MapViewProps } from '@/services/adapters/MapView';

import { SvgMapView } from './SvgMapView';

// Each library fails at import where it cannot run, so only the chosen one is loaded.
async function loadMapView(): Promise<ComponentType<MapViewProps>> {
  if (Platform.OS === 'web') {
    return (await import('./BrowserMapView')).BrowserMapView;
  } else {
    const accessToken = process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN;
    return accessToken
      ? (await import('@/services/adapters/MapboxMapView')).createMapboxMapView(accessToken)
      : SvgMapView;
  }
}

// A browser that is offline cannot fetch the chunk of its map.
const LazyMapView = lazy(async () => ({ default: await loadMapView().catch(() => SvgMapView) }));

/** Mapbox on a phone that has a token; otherwise a fake that draws the same layers on plain ground. */
export function DevMapView(props: MapViewProps) {
  return (
    <Suspense>
      <LazyMapView {...props} />
    </Suspense>
  );
}
