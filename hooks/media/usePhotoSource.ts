import type { ImageSource } from 'expo-image';

import { useAdapters } from '@/services/adapters/AdaptersContext';
import type { MediaSize } from '@/services/api/schema';
import { useSessionStore } from '@/store/session';

/** Resolves a `/media/…` path or a local file URI. The session token goes only to our own server. */
export function usePhotoSource(url: string | null | undefined, size: MediaSize): ImageSource | undefined {
  const { apiUrl, fileStorage } = useAdapters();
  const token = useSessionStore((state) => state.token);

  if (!url) return undefined;
  if (url.startsWith('file:')) return { uri: fileStorage.resolveUri?.(url) ?? url };
  if (!url.startsWith('/')) return { uri: url };
  return {
    uri: `${apiUrl}${url}?size=${size}`,
    headers: token ? { Authorization: `Bearer ${token}` } : undefined,
  };
}
