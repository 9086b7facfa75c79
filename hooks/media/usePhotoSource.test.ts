import { renderHookWithProviders } from '@/test/render';
import { freeUser, signInAs } from '@/test/session';

import { usePhotoSource } from './usePhotoSource';

function resolveSource(url: string) {
  signInAs(freeUser);
  const { result, unmount } = renderHookWithProviders(() => usePhotoSource(url, 'thumbnail'), {
    adapters: { apiUrl: 'http://127.0.0.1:0' },
  });
  unmount();
  return result.current;
}

test('a photo on our server is requested with the session token', () => {
  expect(resolveSource('/media/1')).toEqual({
    uri: 'http://127.0.0.1:0/media/1?size=thumbnail',
    headers: { Authorization: 'Bearer test-token' },
  });
});

test.each(['file:///photo.jpg', 'https://example.com/photo.jpg'])('%s gets no token', (uri) => {
  expect(resolveSource(uri)).toEqual({ uri });
});
