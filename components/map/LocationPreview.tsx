import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radius } from '@/constants/theme';
import type { Position } from '@/domain/astronomy';
import { formatPosition, getLayerRegion, WATER_ZOOM } from '@/domain/mapCamera';
import { useLayerQuery } from '@/hooks/map/useMapLayers';
import { useAdapters } from '@/services/adapters/AdaptersContext';

import { MapCenter } from './MapCenter';

const HEIGHT = 170;

/** A small fixed map with a pin. */
export function LocationPreview({ lat, lon }: Position) {
  const { MapView } = useAdapters();
  const { width } = useWindowDimensions();
  const camera = useMemo(() => ({ lat, lon, zoom: WATER_ZOOM }), [lat, lon]);
  const waterways = useLayerQuery('waterways', getLayerRegion(camera, { width, height: HEIGHT }));
  return (
    <View accessible role="img" aria-label={`Map of ${formatPosition(camera)}`} style={styles.frame}>
      <MapView target={camera} markers={[]} waterways={waterways.data} isStatic />
      <MapCenter variant="pin" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
