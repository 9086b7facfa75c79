import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Trip } from '@/services/api/schema';

import type { TripForm } from './tripFormSchema';

export interface TripDraft {
  stepIndex: number;
  values: TripForm;
  /** The trip as it was when the editor opened; absent for a new trip. */
  original?: Trip;
}

/** An account has one draft of a new trip, and one for each trip being edited. */
export const getDraftKey = (accountId: string, tripId?: string) =>
  `tripDraft/${accountId}/${tripId ?? 'new'}`;

export async function readDraft(key: string): Promise<TripDraft | null> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? null : (JSON.parse(json) as TripDraft);
}

export function writeDraft(key: string, draft: TripDraft | null): Promise<void> {
  return draft ? AsyncStorage.setItem(key, JSON.stringify(draft)) : AsyncStorage.removeItem(key);
}
