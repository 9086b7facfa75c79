import { createWater } from '@/test/fixtures/conditionsFixtures';

import {
  addRecentWater,
  clearRecentWaters,
  MAX_RECENT_WATER_COUNT,
  useRecentWatersStore,
} from './recentWaters';

const getIds = () => useRecentWatersStore.getState().waters.map(({ id }) => id);

beforeEach(clearRecentWaters);

test('a reopened water moves to the top and is listed once', () => {
  for (const id of ['a', 'b', 'a']) addRecentWater(createWater({ id }));
  expect(getIds()).toEqual(['a', 'b']);
});

test('the oldest water is dropped at the limit', () => {
  for (let index = 0; index <= MAX_RECENT_WATER_COUNT; index++)
    addRecentWater(createWater({ id: String(index) }));
  expect(getIds()).not.toContain('0');
});
