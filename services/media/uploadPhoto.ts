import { type ApiClient, unwrapResponse } from '@/services/api/client';
import type { Media } from '@/services/api/schema';

/** Uploads `file` under the media ID `id`. Repeating the call is harmless. */
export function uploadPhoto(api: ApiClient, { id, file }: { id: string; file: Blob }): Promise<Media> {
  const form = new FormData();
  form.append('file', file);
  return unwrapResponse(
    // The generated type describes the binary part as a string, so the serializer supplies the real body.
    api.POST('/media', { params: { query: { id } }, body: { file: '' }, bodySerializer: () => form }),
  );
}
