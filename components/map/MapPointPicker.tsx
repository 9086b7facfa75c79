import { useState } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Text } from '@/components/ui/Text';
import { ToastHost } from '@/components/ui/Toast';
import { MAX_PINNED_FONT_SCALE } from '@/constants/theme';
import type { Position } from '@/domain/astronomy';
import { formatPosition, getLayerRegion, SPOT_ZOOM, type Camera } from '@/domain/mapCamera';
import { useInitialCamera } from '@/hooks/map/useInitialCamera';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useLayerQuery } from '@/hooks/map/useMapLayers';
import { useAdapters } from '@/services/adapters/AdaptersContext';

import { MapCenter } from './MapCenter';
import { MapControls } from './MapControls';

interface MapPointPickerProps {
  isOpen: boolean;
  initialPosition: Position | null;
  /** Followed by `onClose`. */
  onSelect: (position: Position) => void;
  onClose: () => void;
}

/** A full-screen map that the user moves under a fixed pin. */
export function MapPointPicker({ isOpen, initialPosition, onSelect, onClose }: MapPointPickerProps) {
  const defaultCamera = useInitialCamera();
  const initialCamera = initialPosition
    ? { lat: initialPosition.lat, lon: initialPosition.lon, zoom: SPOT_ZOOM }
    : defaultCamera;
  return (
    <Modal
      visible={isOpen}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {initialCamera && <PickerMap initialCamera={initialCamera} onSelect={onSelect} onClose={onClose} />}
      {/* The app's own host is behind the modal. */}
      <ToastHost />
    </Modal>
  );
}

function PickerMap({
  initialCamera,
  onSelect,
  onClose,
}: Pick<MapPointPickerProps, 'onSelect' | 'onClose'> & { initialCamera: Camera }) {
  const { MapView } = useAdapters();
  const camera = useMapCamera(initialCamera);
  const waterways = useLayerQuery('waterways', getLayerRegion(camera.settledCamera, useWindowDimensions()));
  const [userPosition, setUserPosition] = useState<Position>();

  const selectCenter = () => {
    const { lat, lon } = camera.getCurrentCamera();
    onSelect({ lat, lon });
    onClose();
  };

  return (
    <ScreenFrame
      header={
        <StackHeader
          variant="close"
          title="Pick a point"
          subtitle="Move the map under the pin"
          onBack={onClose}
        />
      }
      footer={
        <>
          <Text variant="secondary" align="center" isTabular maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {formatPosition(camera.settledCamera)}
          </Text>
          <Button label="Use this point" onPress={selectCenter} />
        </>
      }
    >
      <View style={styles.map}>
        <MapView
          target={camera.target}
          markers={[]}
          waterways={waterways.data}
          userPosition={userPosition}
          onCameraChange={camera.trackCamera}
        />
        <MapCenter variant="pin" />
        <MapControls camera={camera} onLocate={setUserPosition} />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
