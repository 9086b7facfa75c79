import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SaveSpotSheet } from '@/components/spots/SaveSpotSheet';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { colors, getTint, spacing } from '@/constants/theme';
import type { Position } from '@/domain/astronomy';
import { getLayerRegion, type Camera } from '@/domain/mapCamera';
import { listPins, layOutPins, type Pin } from '@/domain/mapPins';
import { useSession } from '@/hooks/account/useSession';
import { useSpots } from '@/hooks/logbook/useSpots';
import { useInitialCamera } from '@/hooks/map/useInitialCamera';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useMapLayers } from '@/hooks/map/useMapLayers';
import { useNow } from '@/hooks/useNow';
import { useAdapters } from '@/services/adapters/AdaptersContext';
import type { MapMarker } from '@/services/adapters/MapView';
import { playHaptic } from '@/services/haptics';
import { saveLastCamera } from '@/store/map';

import { LayerToggles } from './LayerToggles';
import { MapCenter } from './MapCenter';
import { MapControls } from './MapControls';
import { MapNotice } from './MapNotice';
import { PinButton } from './PinButton';
import { PinSheet } from './PinSheet';
import { SpotPin } from './SpotPin';

const CLUSTER_ZOOM_STEP = 2;

export function MapScreen() {
  const initialCamera = useInitialCamera();
  const { user } = useSession();
  return (
    <View style={styles.screen}>
      {initialCamera && <LayeredMap key={user?.id} initialCamera={initialCamera} />}
    </View>
  );
}

function LayeredMap({ initialCamera }: { initialCamera: Camera }) {
  const { MapView } = useAdapters();
  const { isPro } = useSession();
  const { top } = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const now = useNow();
  const camera = useMapCamera(initialCamera);
  const layers = useMapLayers(getLayerRegion(camera.settledCamera, windowSize));
  const { spots, query: spotsQuery } = useSpots();
  const [userPosition, setUserPosition] = useState<Position>();
  const [newSpotPosition, setNewSpotPosition] = useState<Position | null>(null);
  const [selectedPin, setSelectedPin] = useState<Pin | null>(null);

  const { settledCamera } = camera;
  useEffect(() => saveLastCamera(settledCamera), [settledCamera]);

  const selectPin = (pin: Pin) => {
    if (pin.kind === 'cluster')
      camera.moveTo(pin.position, camera.getCurrentCamera().zoom + CLUSTER_ZOOM_STEP);
    else setSelectedPin(pin);
  };

  const startNewSpot = ({ lat, lon }: Position) => {
    playHaptic('selection');
    setNewSpotPosition({ lat, lon });
  };

  const retry = () => {
    layers.retry();
    if (spotsQuery.isError) void spotsQuery.refetch();
  };

  const pins = listPins(
    { spots, temperatureCells: layers.temperatures?.cells, rampLayer: layers.ramps },
    now,
  );
  const markers = layOutPins(pins, settledCamera, windowSize)
    .reverse()
    .map(({ pin, anchor }): MapMarker => ({
      id: pin.id,
      position: pin.position,
      anchor,
      view: <PinButton pin={pin} onPress={selectPin} />,
    }));
  if (newSpotPosition)
    markers.push({ id: 'new-spot', position: newSpotPosition, anchor: 'bottom', view: <SpotPin /> });

  return (
    <>
      <MapView
        target={camera.target}
        markers={markers}
        waterways={layers.waterways}
        userPosition={userPosition}
        onCameraChange={camera.trackCamera}
        onLongPress={isPro ? startNewSpot : undefined}
      />
      {isPro && <MapCenter variant="crosshair" />}
      {/* Keeps the status bar readable over bright imagery. */}
      <LinearGradient
        colors={[getTint('background', 0.7), getTint('background', 0)]}
        style={[styles.scrim, { height: top + spacing.xl }]}
      />
      <Column gap="sm" style={[styles.header, { top: top + spacing.sm }]}>
        <LayerToggles />
        <MapNotice
          isLoading={layers.isLoading}
          hasFailed={layers.hasFailed || spotsQuery.isError}
          hint={isPro && spots?.length === 0 ? 'Press and hold the map to save your first spot.' : undefined}
          onRetry={retry}
        />
      </Column>
      <MapControls camera={camera} onLocate={setUserPosition}>
        {isPro && (
          <Button
            label="Save spot"
            icon="map-marker-plus"
            size="small"
            onPress={() => startNewSpot(camera.getCurrentCamera())}
          />
        )}
      </MapControls>
      <PinSheet pin={selectedPin} onClose={() => setSelectedPin(null)} />
      <SaveSpotSheet location={newSpotPosition} onClose={() => setNewSpotPosition(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  header: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
