import { resolveSharedLink } from '@/domain/sharedLinks';

/** expo-router calls this with each link that opens the app. */
export function redirectSystemPath({ path }: { path: string }): string {
  return resolveSharedLink(path);
}
