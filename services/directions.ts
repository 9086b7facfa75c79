import { Linking, Platform } from 'react-native';

import type { Position } from '@/domain/astronomy';

/** Opens driving directions in the phone's maps app. */
export async function openDirections({ lat, lon }: Position): Promise<void> {
  await Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=d`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}`,
  );
}
