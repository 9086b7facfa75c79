import { setUpFakeServer } from '@/test/fakeServer';

import { type ApiClientOptions, createApiClient, unwrapResponse } from './client';

const server = setUpFakeServer();

function checkHealth(options: Partial<ApiClientOptions> = {}) {
  const api = createApiClient({ baseUrl: server.url, getToken: () => 'token', ...options });
  return unwrapResponse(api.GET('/healthz'));
}

afterEach(() => jest.restoreAllMocks());

test('sends the session token as a Bearer header', async () => {
  server.respond('get', '/healthz');

  await checkHealth();

  expect(server.requests[0]?.headers.authorization).toBe('Bearer token');
});

test('rejects with the detail and field errors of a problem response', async () => {
  const errors = [{ field: 'name', message: 'Too long.' }];
  server.fail('get', '/healthz', { status: 422, code: 'invalid', detail: 'Check the form.', errors });

  await expect(checkHealth()).rejects.toMatchObject({
    status: 422,
    message: 'Check the form.',
    fieldErrors: errors,
  });
});

test('reports a dropped connection as a network error', async () => {
  server.dropConnection('get', '/healthz');

  await expect(checkHealth()).rejects.toMatchObject({ status: 0, code: 'network' });
});

test('reports a request that exceeds 10 seconds as a timeout', async () => {
  const timeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort());

  await expect(checkHealth()).rejects.toMatchObject({ code: 'timeout' });
  expect(timeout).toHaveBeenCalledWith(10_000);
});

test('calls onUnauthenticated when the current token is rejected', async () => {
  server.fail('get', '/healthz', { status: 401, code: 'unauthenticated' });
  const onUnauthenticated = jest.fn();

  await expect(checkHealth({ onUnauthenticated })).rejects.toThrow();

  expect(onUnauthenticated).toHaveBeenCalled();
});

test('ignores a 401 for a token that has since been replaced', async () => {
  server.fail('get', '/healthz', { status: 401, code: 'unauthenticated' });
  const onUnauthenticated = jest.fn();
  const getToken = jest.fn(() => 'new').mockReturnValueOnce('old');

  await expect(checkHealth({ getToken, onUnauthenticated })).rejects.toThrow();

  expect(onUnauthenticated).not.toHaveBeenCalled();
});
