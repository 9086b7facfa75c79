import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FileStorage } from '@/services/adapters/fileStorage';
import type { Trip } from '@/services/api/schema';

import type { CatchForm, TripForm } from './tripFormSchema';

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

/** Deletes a photo that was added in the logger. One that `original` holds belongs to the server or the write queue. */
export async function deleteDraftPhoto(
  fileStorage: FileStorage,
  photo: CatchForm['photo'],
  original?: Trip,
): Promise<void> {
  const isSaved = original?.catches.some(({ photoId }) => photoId === photo?.id);
  if (photo && !isSaved) await fileStorage.deleteFile(photo.url);
}

/** Removes a draft with the photos that were added in it. */
export async function deleteDraft(fileStorage: FileStorage, key: string): Promise<void> {
  // An unreadable draft is removed too.
  const draft = await readDraft(key).catch(() => null);
  await writeDraft(key, null);
  for (const { photo } of draft?.values.catches ?? [])
    await deleteDraftPhoto(fileStorage, photo, draft?.original);
}

export async function deleteAccountDrafts(fileStorage: FileStorage, accountId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  for (const key of keys.filter((candidate) => candidate.startsWith(getDraftKey(accountId, ''))))
    await deleteDraft(fileStorage, key);
}
