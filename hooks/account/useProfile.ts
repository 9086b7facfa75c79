import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { useAdapters } from '@/services/adapters/AdaptersContext';
import { unwrapResponse } from '@/services/api/client';
import type { UserUpdate } from '@/services/api/schema';
import type { PickedPhoto } from '@/services/media/pickPhoto';
import { uploadPhoto } from '@/services/media/uploadPhoto';
import { setSessionUser } from '@/store/session';

export function useUpdateUser() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: UserUpdate) => unwrapResponse(api.PATCH('/me', { body })),
    onSuccess: setSessionUser,
    // Runs quick successive edits in order.
    scope: { id: 'currentUser' },
  });
}

/** Pass null to remove the avatar. */
export function useSetAvatar() {
  const api = useApi();
  const { fileStorage } = useAdapters();

  async function uploadAvatar({ id, uri }: PickedPhoto) {
    // FileStorage reads only files that it has saved.
    const savedUri = await fileStorage.saveFile(uri, `${id}.jpg`);
    try {
      await uploadPhoto(api, { id, file: await fileStorage.readFile(savedUri) });
    } finally {
      await fileStorage.deleteFile(savedUri);
    }
  }

  return useMutation({
    async mutationFn(photo: PickedPhoto | null) {
      if (photo) await uploadAvatar(photo);
      return unwrapResponse(api.PUT('/me/avatar', { body: { mediaId: photo?.id ?? null } }));
    },
    onSuccess: setSessionUser,
  });
}
