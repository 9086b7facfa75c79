import { replaceEqualDeep } from '@tanstack/react-query';

/**
 * A query's `structuralSharing` for data that arrives by both socket and HTTP, in any order. An equal version
 * is accepted, because a status turns live by the clock. Unchanged rows keep their identity.
 */
export function keepNewerVersion(current: unknown, incoming: unknown): unknown {
  const isOlder = hasVersion(current) && hasVersion(incoming) && incoming.version < current.version;
  return isOlder ? current : replaceEqualDeep(current, incoming);
}

function hasVersion(data: unknown): data is { version: number } {
  return typeof data === 'object' && data !== null && 'version' in data;
}
