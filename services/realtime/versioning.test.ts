import { keepNewerVersion } from './versioning';

test('an older version is ignored', () => {
  expect(keepNewerVersion({ version: 5 }, { version: 4 })).toEqual({ version: 5 });
});

test('an equal version is accepted', () => {
  expect(keepNewerVersion({ version: 5, status: 'upcoming' }, { version: 5, status: 'live' })).toMatchObject({
    status: 'live',
  });
});
