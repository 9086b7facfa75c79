import { Fragment, useEffect } from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '@/services/adapters/MapView';

/** Renders every marker, and arrives at each target at once. Tests fire `longPress` on "Map". */
export function TestMapView({ target, markers, onCameraChange }: MapViewProps) {
  useEffect(() => onCameraChange?.(target), [onCameraChange, target]);
  return (
    <View aria-label="Map">
      {markers.map(({ id, view }) => (
        <Fragment key={id}>{view}</Fragment>
      ))}
    </View>
  );
}
