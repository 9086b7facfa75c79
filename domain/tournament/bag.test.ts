import { checkBag, toBagValues } from './bag';

const CONTEXT = { unit: 'decimalPounds', heaviestFishLb: 0 } as const;

test('a bag needs no big fish in a total-weight event', () => {
  const actual = checkBag({ fishCount: 5, weightLb: '10.25', bigFishLb: '' }, 'totalWeight', CONTEXT);
  expect(actual).toEqual({ isValid: true, bag: { fishCount: 5, weightLb: 10.25, bigFishLb: null } });
});

test('a bag needs its big fish in a heaviest-fish event', () => {
  const actual = checkBag({ fishCount: 3, weightLb: '9', bigFishLb: '' }, 'bigFishOnly', CONTEXT);
  expect(actual).toMatchObject({ isValid: false, field: 'bigFishLb' });
});

test('a big fish heavier than its bag is refused', () => {
  const actual = checkBag({ fishCount: 2, weightLb: '4', bigFishLb: '5' }, 'totalWeight', CONTEXT);
  expect(actual).toMatchObject({ isValid: false, field: 'bigFishLb' });
});

test('the only fish of a bag is its big fish', () => {
  const actual = checkBag({ fishCount: 1, weightLb: '6.1', bigFishLb: '' }, 'totalWeight', CONTEXT);
  expect(actual).toMatchObject({ bag: { bigFishLb: 6.1 } });
});

test('correcting a one-fish bag corrects its big fish', () => {
  const savedBag = { fishCount: 1, weightLb: 6.1, bigFishLb: 6.1, enteredAt: '2027-05-08T20:00:00Z' };
  const actual = checkBag({ ...toBagValues(savedBag, 5), weightLb: '5.1' }, 'totalWeight', CONTEXT);
  expect(actual).toMatchObject({ bag: { bigFishLb: 5.1 } });
});
