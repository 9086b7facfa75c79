import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';

import { clampZoom, getOffset, getPositionAt, type Camera, type ScreenPoint } from '@/domain/mapCamera';
import { waterwayStyle, type MapViewProps } from '@/services/adapters/MapView';
import type { PositionList, WaterwayLayer } from '@/services/api/schema';

import { FakeMapOverlay, GROUND_COLOR } from './FakeMapOverlay';

// Paths are projected once at this zoom; a gesture only changes their transform.
const PATH_ZOOM = 10;

function buildPaths({ areas, lines }: WaterwayLayer) {
  const [lon = 0, lat = 0] = areas[0]?.[0]?.[0] ?? lines[0]?.[0] ?? [];
  const origin = { lat, lon, zoom: PATH_ZOOM };
  const formatPath = (positionLists: PositionList[]) =>
    positionLists
      .map((positions) => positions.map(([lon = 0, lat = 0]) => getOffset(origin, { lat, lon })))
      .map((points) => `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`)
      .join('');
  return { origin, areaPath: formatPath(areas.flat()), linePath: formatPath(lines) };
}

/** A map for a phone without a Mapbox token. */
export function SvgMapView({
  target,
  markers,
  waterways,
  userPosition,
  isStatic,
  onCameraChange,
  onLongPress,
}: MapViewProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [camera, setCamera] = useState(target);
  const [appliedTarget, setAppliedTarget] = useState(target);
  if (target !== appliedTarget) {
    setAppliedTarget(target);
    setCamera(target);
  }
  const reportCamera = useEffectEvent((nextCamera: Camera) => onCameraChange?.(nextCamera));
  useEffect(() => reportCamera(camera), [camera]);

  const getCenterOffset = ({ x, y }: ScreenPoint) => ({ x: x - size.width / 2, y: y - size.height / 2 });
  const gestures = [
    Gesture.Pan()
      .withTestId('pan')
      .onChange(({ changeX, changeY }) =>
        setCamera((current) => ({
          ...getPositionAt(current, { x: -changeX, y: -changeY }),
          zoom: current.zoom,
        })),
      ),
    Gesture.Pinch()
      .withTestId('pinch')
      .onChange(({ scaleChange }) =>
        setCamera((current) => ({ ...current, zoom: clampZoom(current.zoom + Math.log2(scaleChange)) })),
      ),
    Gesture.LongPress()
      .withTestId('longPress')
      .onStart((point) => onLongPress?.(getPositionAt(camera, getCenterOffset(point)))),
  ].map((gesture) => gesture.runOnJS(true).enabled(!isStatic));

  const paths = useMemo(() => buildPaths(waterways ?? { areas: [], lines: [] }), [waterways]);
  const { x, y } = getOffset(camera, paths.origin);
  const scale = 2 ** (camera.zoom - PATH_ZOOM);

  return (
    // A modal on Android is outside the app's own gesture root.
    <GestureHandlerRootView style={styles.map}>
      <GestureDetector gesture={Gesture.Simultaneous(...gestures)}>
        <View style={styles.map} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
          <Svg width={size.width} height={size.height}>
            <G
              transform={`translate(${x + size.width / 2} ${y + size.height / 2}) scale(${scale})`}
              stroke={waterwayStyle.lineColor}
              strokeOpacity={waterwayStyle.lineOpacity}
              strokeLinejoin="round"
            >
              <Path
                d={paths.areaPath}
                fill={waterwayStyle.fillColor}
                fillOpacity={waterwayStyle.fillOpacity}
                fillRule="evenodd"
                strokeWidth={waterwayStyle.shorelineWidth / scale}
              />
              <Path d={paths.linePath} fill="none" strokeWidth={waterwayStyle.riverWidth / scale} />
            </G>
          </Svg>
        </View>
      </GestureDetector>
      <FakeMapOverlay camera={camera} markers={markers} userPosition={userPosition} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: GROUND_COLOR },
});
