import { ApiError } from '@/services/api/ApiError';

const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** `pause` waits for a new session; `refuse` waits for the user. */
export function getFailureAction(error: unknown): 'retry' | 'pause' | 'refuse' {
  if (!(error instanceof ApiError)) return 'refuse';
  if (error.code === 'unauthenticated') return 'pause';
  // A proxy's answer says nothing about the write, unless it rejects its size.
  if (error.code === 'unavailable' && error.status !== 413) return 'retry';
  return [0, 408, 429].includes(error.status) || error.status >= 500 ? 'retry' : 'refuse';
}

/** Exponential backoff with jitter, so that phones that regain signal together do not retry together. */
export function getRetryDelayMs(failureCount: number) {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
