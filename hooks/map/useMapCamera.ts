import { useCallback, useEffect, useRef, useState } from 'react';

import type { Position } from '@/domain/astronomy';
import { clampZoom, type Camera } from '@/domain/mapCamera';

const SETTLE_DELAY_MS = 150;

export type MapCamera = ReturnType<typeof useMapCamera>;

/** Connects a screen to a MapView without rendering on every frame of a gesture. */
export function useMapCamera(initialCamera: Camera) {
  const [target, setTarget] = useState(initialCamera);
  const [settledCamera, setSettledCamera] = useState(initialCamera);
  const currentCamera = useRef(initialCamera);
  const settleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(settleTimer.current), []);

  const trackCamera = useCallback((camera: Camera) => {
    if (camera === currentCamera.current) return;
    currentCamera.current = camera;
    clearTimeout(settleTimer.current);
    settleTimer.current = setTimeout(() => setSettledCamera(camera), SETTLE_DELAY_MS);
  }, []);

  const moveTo = useCallback(
    ({ lat, lon }: Position, zoom: number) => setTarget({ lat, lon, zoom: clampZoom(zoom) }),
    [],
  );

  return {
    /** For MapView's `target`. */
    target,
    /** For MapView's `onCameraChange`. */
    trackCamera,
    /** Where the map last came to rest. */
    settledCamera,
    getCurrentCamera: () => currentCamera.current,
    moveTo,
  };
}
