import type { Trip } from '@/services/api/schema';
import { useAdapters } from '@/services/adapters/AdaptersContext';
import { deleteDraftPhoto } from '@/services/tripLogger/draftStorage';
import type { CatchForm } from '@/services/tripLogger/tripFormSchema';

type CatchPhoto = CatchForm['photo'];

/** Manages the files of photos added in the logger. After saving, they belong to the write queue. */
export function useDraftPhotos(original: Trip | undefined) {
  const { fileStorage } = useAdapters();

  return {
    /** Moves a picked photo out of the cache directory, so that the draft survives a restart. */
    async savePhoto({ id, uri }: { id: string; uri: string }): Promise<CatchPhoto> {
      return { id, url: await fileStorage.saveFile(uri, `${id}.jpg`) };
    },
    discardPhoto(photo: CatchPhoto): void {
      void deleteDraftPhoto(fileStorage, photo, original);
    },
  };
}

export type DraftPhotos = ReturnType<typeof useDraftPhotos>;
