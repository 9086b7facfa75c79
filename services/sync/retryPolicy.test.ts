import { readApiError } from '@/services/api/ApiError';

import { getFailureAction } from './retryPolicy';

const readProxyError = (status: number) => readApiError(new Response('<html></html>', { status }));

test.each([401, 403, 404])('a %i from a proxy is retried', async (status) => {
  expect(getFailureAction(await readProxyError(status))).toBe('retry');
});

test('a 413 from a proxy is refused, so that it does not hold up the queue', async () => {
  expect(getFailureAction(await readProxyError(413))).toBe('refuse');
});
