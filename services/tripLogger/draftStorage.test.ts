import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestAdapters } from '@/test/createTestAdapters';
import { createCatch, createTrip } from '@/test/logbookRecords';

import { deleteAccountDrafts, deleteDraftPhoto, getDraftKey, readDraft, writeDraft } from './draftStorage';
import { toTripForm } from './tripForm';

const photo = { id: 'photo-1', url: 'file:///documents/photo-1.jpg' };
const trip = createTrip({ catches: [createCatch({ photoId: photo.id, photoUrl: photo.url })] });
const draft = { stepIndex: 2, values: toTripForm(trip, 'decimalPounds') };

test("deleting an account's drafts deletes their photos", async () => {
  const { fileStorage } = createTestAdapters();
  await writeDraft(getDraftKey('dana'), draft);

  await deleteAccountDrafts(fileStorage, 'dana');

  expect(fileStorage.deleteFile).toHaveBeenCalledWith(photo.url);
});

test("deleting an account's drafts keeps those of another", async () => {
  await writeDraft(getDraftKey('lee'), draft);

  await deleteAccountDrafts(createTestAdapters().fileStorage, 'dana');

  expect(await readDraft(getDraftKey('lee'))).toEqual(draft);
});

test('discarding an edit keeps a photo that still waits for upload', async () => {
  const { fileStorage } = createTestAdapters();

  await deleteDraftPhoto(fileStorage, photo, trip);

  expect(fileStorage.deleteFile).not.toHaveBeenCalled();
});

test("an unreadable draft does not stop the deletion of an account's drafts", async () => {
  await AsyncStorage.setItem(getDraftKey('dana'), '{"stepIndex":');

  await deleteAccountDrafts(createTestAdapters().fileStorage, 'dana');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
