import { useWatch } from 'react-hook-form';

import { getDeviceTimeZone } from '@/domain/time';
import type { TripForm } from '@/services/tripLogger/tripFormSchema';

/** The zone of the logger's location, or the phone's until one is chosen. */
export function useTripTimeZone(): string {
  return useWatch<TripForm, 'location'>({ name: 'location' })?.timeZone ?? getDeviceTimeZone();
}
