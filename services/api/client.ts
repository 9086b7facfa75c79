import createClient, { type Client } from 'openapi-fetch';

import { ApiError, createNetworkError, createTimeoutError, readApiError } from './ApiError';
import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 10_000;
// A photo cannot cross a weak cellular link within the ordinary timeout.
const UPLOAD_TIMEOUT_MS = 90_000;

export type ApiClient = Client<paths>;

export interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | null;
  /** Called when the server rejects the current session token. */
  onUnauthenticated?: () => void;
  /** Called when the server answers 403 because the account lacks Pro. */
  onProRequired?: (request: Request) => void;
}

/** Creates a client whose calls reject with `ApiError` on any status outside 2xx. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, getToken, onUnauthenticated, onProRequired } = options;

  async function sendRequest(request: Request): Promise<Response> {
    const token = getToken();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);

    const response = await fetchWithTimeout(request);
    if (response.ok) return response;

    const error = await readApiError(response);
    // A late answer to a previous session must not end the current one.
    const isCurrentSession = token !== null && token === getToken();
    if (isCurrentSession && error.code === 'unauthenticated') onUnauthenticated?.();
    if (isCurrentSession && error.code === 'proRequired') onProRequired?.(request);
    throw error;
  }

  return createClient<paths>({ baseUrl, fetch: sendRequest });
}

async function fetchWithTimeout(request: Request): Promise<Response> {
  const isUpload = request.method === 'POST' && request.url.includes('/media');
  const timeoutSignal = AbortSignal.timeout(isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
  try {
    return await fetch(request, { signal: AbortSignal.any([request.signal, timeoutSignal]) });
  } catch {
    throw timeoutSignal.aborted ? createTimeoutError() : createNetworkError();
  }
}

/** Returns the body of a call made with `ApiClient`. */
export async function unwrapResponse<Body>(call: Promise<{ data?: Body }>): Promise<Body> {
  try {
    // `data` is absent only on an error status, for which the client has already rejected.
    return (await call).data as Body;
  } catch (error) {
    // Any other error comes from a body that was cut off or is not JSON.
    throw error instanceof ApiError ? error : createNetworkError();
  }
}
