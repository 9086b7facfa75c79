import {
  Camera,
  FillLayer,
  LineLayer,
  LocationPuck,
  MapView,
  MarkerView,
  setAccessToken,
  ShapeSource,
  StyleURL,
} from '@rnmapbox/maps';
import { useEffect, useMemo, useRef, useState, type ComponentRef, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Position } from '@/domain/astronomy';
import { MAX_ZOOM, MIN_ZOOM } from '@/domain/mapCamera';

import {
  CAMERA_MOVE_DURATION_MS,
  convertWaterwaysToGeoJson,
  waterwayStyle,
  type MapViewProps,
} from './MapView';

const anchors = { top: { x: 0.5, y: 0 }, center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };
// Mapbox's terms require both. The app's own controls take the right edge.
const logoPosition = { bottom: 8, left: 8 };
const attributionPosition = { bottom: 8, left: 96 };

const toCoordinate = ({ lat, lon }: Position) => [lon, lat];
const toPosition = ([lon = 0, lat = 0]: number[]): Position => ({ lat, lon });

function MapboxMapView({
  target,
  markers,
  waterways,
  userPosition,
  isStatic,
  onCameraChange,
  onLongPress,
}: MapViewProps) {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const [initialTarget] = useState(target);
  const isMotionReduced = useReducedMotion();
  const waterwayShape = useMemo(() => convertWaterwaysToGeoJson(waterways), [waterways]);

  useEffect(() => {
    if (target === initialTarget) return;
    cameraRef.current?.setCamera({
      centerCoordinate: toCoordinate(target),
      zoomLevel: target.zoom,
      animationMode: 'easeTo',
      animationDuration: isMotionReduced ? 0 : CAMERA_MOVE_DURATION_MS,
    });
  }, [target, initialTarget, isMotionReduced]);

  return (
    <MapView
      style={styles.map}
      styleURL={StyleURL.SatelliteStreet}
      projection="mercator"
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoEnabled
      attributionEnabled
      logoPosition={logoPosition}
      attributionPosition={attributionPosition}
      // On Android only a TextureView follows a scroll view and its rounded corners.
      surfaceView={!isStatic}
      onCameraChanged={({ properties }) =>
        onCameraChange?.({ ...toPosition(properties.center), zoom: properties.zoom })
      }
      onLongPress={({ geometry }) => onLongPress?.(toPosition(geometry.coordinates))}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={{ centerCoordinate: toCoordinate(initialTarget), zoomLevel: initialTarget.zoom }}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      <ShapeSource id="waterways" shape={waterwayShape}>
        <FillLayer
          id="waterway-fill"
          filter={['==', ['geometry-type'], 'Polygon']}
          style={{ fillColor: waterwayStyle.fillColor, fillOpacity: waterwayStyle.fillOpacity }}
        />
        <LineLayer
          id="waterway-line"
          style={{
            lineColor: waterwayStyle.lineColor,
            lineOpacity: waterwayStyle.lineOpacity,
            lineWidth: ['get', 'lineWidth'],
            lineJoin: 'round',
          }}
        />
      </ShapeSource>
      {userPosition && <LocationPuck puckBearing="heading" puckBearingEnabled />}
      {markers.map(({ id, position, anchor, view }) => (
        <MarkerView
          key={id}
          coordinate={toCoordinate(position)}
          anchor={anchors[anchor]}
          allowOverlap
          allowOverlapWithPuck
        >
          {view}
        </MarkerView>
      ))}
    </MapView>
  );
}

/** The satellite map. Mapbox caches the tiles it has shown, and draws them offline. */
export function createMapboxMapView(accessToken: string): ComponentType<MapViewProps> {
  void setAccessToken(accessToken);
  return MapboxMapView;
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
