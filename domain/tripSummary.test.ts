import { getBestWeight, getRecentChoices, insertMonthHeadings } from './tripSummary';

test('the best weight ignores fish that were not weighed', () => {
  expect(getBestWeight([{ weightLb: 2 }, { weightLb: null }, { weightLb: 3 }])).toBe(3);
});

test('a trip without fish has no best weight', () => {
  expect(getBestWeight([])).toBeNull();
});

test("a trip's month is that of its own time zone", () => {
  const honoluluTrip = { start: '2026-06-01T05:00:00Z', timeZone: 'Pacific/Honolulu' };
  const newYorkTrip = { start: '2026-06-01T09:00:00Z', timeZone: 'America/New_York' };

  const items = insertMonthHeadings([newYorkTrip, honoluluTrip]);

  expect(items).toEqual(['June 2026', newYorkTrip, 'May 2026', honoluluTrip]);
});

test('recent species are distinct, with the latest catch first', () => {
  const createCatches = (...names: string[]) => names.map((species) => ({ species, bait: null }));
  const trips = [
    { catches: createCatches('Walleye', 'Sauger') },
    { catches: createCatches('Walleye', 'Burbot') },
  ];

  expect(getRecentChoices(trips).species).toEqual(['Sauger', 'Walleye', 'Burbot']);
});
