import {
  Map as MapLibreMap,
  setWorkerUrl,
  type GeoJSONSource,
  type MapMouseEvent,
  type MapTouchEvent,
  type StyleSpecification,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { MAX_ZOOM, MIN_ZOOM } from '@/domain/mapCamera';
import {
  CAMERA_MOVE_DURATION_MS,
  convertWaterwaysToGeoJson,
  waterwayStyle,
  type MapViewProps,
} from '@/services/adapters/MapView';

import { FakeMapOverlay, GROUND_COLOR } from './FakeMapOverlay';

const LONG_PRESS_MS = 500;

// dev/public links to the package's worker, which Metro does not bundle.
setWorkerUrl('/maplibre-gl-worker.mjs');

const mapStyle: StyleSpecification = {
  version: 8,
  sources: { waterways: { type: 'geojson', data: convertWaterwaysToGeoJson(undefined) } },
  layers: [
    {
      id: 'waterway-fill',
      type: 'fill',
      source: 'waterways',
      filter: ['==', ['geometry-type'], 'Polygon'],
      paint: { 'fill-color': waterwayStyle.fillColor, 'fill-opacity': waterwayStyle.fillOpacity },
    },
    {
      id: 'waterway-line',
      type: 'line',
      source: 'waterways',
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': waterwayStyle.lineColor,
        'line-opacity': waterwayStyle.lineOpacity,
        'line-width': ['get', 'lineWidth'],
      },
    },
  ],
};

export function BrowserMapView({
  target,
  markers,
  waterways,
  userPosition,
  isStatic,
  onCameraChange,
  onLongPress,
}: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [initialTarget] = useState(target);
  const [camera, setCamera] = useState(target);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap>();
  const [drawnWaterways, setDrawnWaterways] = useState<MapViewProps['waterways']>();

  const handleMove = useEffectEvent((map: MapLibreMap) => {
    const { lat, lng } = map.getCenter();
    const nextCamera = { lat, lon: lng, zoom: map.getZoom() };
    setCamera(nextCamera);
    onCameraChange?.(nextCamera);
  });
  const handleLongPress = useEffectEvent(({ lngLat }: MapMouseEvent | MapTouchEvent) =>
    onLongPress?.({ lat: lngLat.lat, lon: lngLat.lng }),
  );

  useEffect(() => {
    if (!containerRef.current) return;
    const map = new MapLibreMap({
      container: containerRef.current,
      style: mapStyle,
      center: initialTarget,
      zoom: initialTarget.zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      interactive: !isStatic,
      dragRotate: false,
      renderWorldCopies: false,
      attributionControl: false,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.on('load', () => setLoadedMap(map));
    map.on('move', () => handleMove(map));

    let longPressTimer: ReturnType<typeof setTimeout> | undefined;
    const cancelLongPress = () => clearTimeout(longPressTimer);
    const startLongPress = (event: MapMouseEvent | MapTouchEvent) => {
      cancelLongPress();
      longPressTimer = setTimeout(() => handleLongPress(event), LONG_PRESS_MS);
    };
    for (const type of ['mousedown', 'touchstart'] as const) map.on(type, startLongPress);
    for (const type of ['mouseup', 'touchend', 'touchcancel', 'movestart'] as const)
      map.on(type, cancelLongPress);
    return () => {
      cancelLongPress();
      map.remove();
    };
  }, [initialTarget, isStatic]);

  useEffect(() => {
    if (target !== initialTarget)
      loadedMap?.easeTo({ center: target, zoom: target.zoom, duration: CAMERA_MOVE_DURATION_MS });
  }, [loadedMap, target, initialTarget]);

  useEffect(() => {
    void loadedMap?.getSource<GeoJSONSource>('waterways')?.setData(convertWaterwaysToGeoJson(waterways));
    const subscription = loadedMap?.on('idle', () => setDrawnWaterways(waterways));
    return () => subscription?.unsubscribe();
  }, [loadedMap, waterways]);

  return (
    <div style={{ position: 'absolute', inset: 0, background: GROUND_COLOR }}>
      <div
        ref={containerRef}
        // A screenshot waits for this, because the canvas has no DOM to inspect.
        data-testid={waterways && waterways === drawnWaterways ? 'drawn-map' : undefined}
        style={{ height: '100%', overflow: 'hidden', touchAction: isStatic ? 'auto' : 'none' }}
      />
      <FakeMapOverlay camera={camera} markers={markers} userPosition={userPosition} />
    </div>
  );
}
