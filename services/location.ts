import * as Location from 'expo-location';

import type { Position } from '@/domain/astronomy';

const POSITION_TIMEOUT_MS = 15_000;

export async function getIsLocationDenied(): Promise<boolean> {
  const { status } = await Location.getForegroundPermissionsAsync();
  return status === Location.PermissionStatus.DENIED;
}

/** Asks for the permission if needed. Resolves to null when it is denied, and rejects when there is no fix. */
export async function getDevicePosition(): Promise<Position | null> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return null;

  // expo-location has no timeout option, and can wait indefinitely for a fix.
  const { coords } = await new Promise<Location.LocationObject>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
  return { lat: coords.latitude, lon: coords.longitude };
}
