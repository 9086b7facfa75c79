import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Divider } from '@/components/ui/Layout';
import { showToast } from '@/components/ui/Toast';
import { WaterPickerSheet } from '@/components/waters/WaterPickerSheet';
import { colors, radius, spacing } from '@/constants/theme';
import type { Position } from '@/domain/astronomy';
import { SPOT_ZOOM, WATER_ZOOM } from '@/domain/mapCamera';
import type { MapCamera } from '@/hooks/map/useMapCamera';
import { getDevicePosition } from '@/services/location';

interface MapControlsProps {
  camera: MapCamera;
  onLocate: (position: Position) => void;
  /** Placed below the buttons. */
  children?: ReactNode;
}

/** Search, zoom and locate, at the bottom right of a map. */
export function MapControls({ camera, onLocate, children }: MapControlsProps) {
  const [openSheet, setOpenSheet] = useState<'search' | 'permission' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const locate = useMutation({
    mutationFn: getDevicePosition,
    onSuccess: (position) => {
      if (!position) {
        setOpenSheet('permission');
        return;
      }
      onLocate(position);
      camera.moveTo(position, Math.max(camera.getCurrentCamera().zoom, SPOT_ZOOM));
    },
    onError: () => showToast("Couldn't find your position. Try again under open sky.", 'error'),
  });

  const zoomBy = (step: number) => {
    const currentCamera = camera.getCurrentCamera();
    camera.moveTo(currentCamera, currentCamera.zoom + step);
  };

  return (
    <>
      <Column gap="sm" align="flex-end" style={styles.controls}>
        <View style={styles.group}>
          <IconButton
            icon="plus"
            label="Zoom in"
            variant="plain"
            color="textPrimary"
            onPress={() => zoomBy(1)}
          />
          <Divider />
          <IconButton
            icon="minus"
            label="Zoom out"
            variant="plain"
            color="textPrimary"
            onPress={() => zoomBy(-1)}
          />
        </View>
        <View style={styles.group}>
          <IconButton
            icon="magnify"
            label="Go to a water"
            variant="plain"
            color="textPrimary"
            onPress={() => setOpenSheet('search')}
          />
          <Divider />
          <IconButton
            icon="crosshairs-gps"
            label="Go to my position"
            variant="plain"
            color="textPrimary"
            isDisabled={locate.isPending}
            onPress={() => locate.mutate()}
          />
        </View>
        {children}
      </Column>
      <WaterPickerSheet
        isOpen={openSheet === 'search'}
        onClose={closeSheet}
        onSelect={(water) => camera.moveTo(water, WATER_ZOOM)}
      />
      <ConfirmSheet
        isOpen={openSheet === 'permission'}
        onClose={closeSheet}
        title="Location is off"
        message="Allow location in Settings to see where you are on the map."
        confirmLabel="Open Settings"
        onConfirm={() => {
          closeSheet();
          void openSettings();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: spacing.lg, bottom: spacing.xl, pointerEvents: 'box-none' },
  group: {
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
  },
});
