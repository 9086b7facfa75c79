import { resolveSharedLink } from './sharedLinks';

test('a shared scoreboard opens its tournament', () => {
  expect(resolveSharedLink('https://example.com/scoreboards/7b0c-1c9e?tv')).toBe('/tournaments/7b0c-1c9e');
});

test('shared standings open their series', () => {
  expect(resolveSharedLink('https://example.com/standings/7b0c-1c9e')).toBe('/series/7b0c-1c9e');
});

test('a sign-in link keeps its fragment', () => {
  const url = 'https://example.com/sign-in/verify#token=ABC';

  expect(resolveSharedLink(url)).toBe(url);
});
