import { createEntrant, createWeigh } from '@/test/tournamentFixtures';

import { applyChange, type EntrantChange } from './entrantChanges';

const entrants = [createEntrant('Reel Deal', 1, [3]), createEntrant('Grass Rats', 12)];

describe('applyChange', () => {
  const addFish: EntrantChange = {
    type: 'saveWeigh',
    entrantId: 'Reel Deal',
    weigh: createWeigh('new', 'Reel Deal', 2),
  };

  test('a replayed weigh is counted once', () => {
    expect([addFish, addFish].reduce(applyChange, entrants)[0]?.weighs).toHaveLength(2);
  });

  test('other entrants keep their identity', () => {
    expect(applyChange(entrants, addFish)[1]).toBe(entrants[1]);
  });

  test('a rename keeps the fish', () => {
    const entrant = { id: 'Reel Deal', teamName: 'Real Deal', boatNumber: 1, isGuest: false, updatedAt: '' };
    expect(applyChange(entrants, { type: 'saveEntrant', entrantId: entrant.id, entrant })[0]).toMatchObject({
      teamName: 'Real Deal',
      weighs: [{ weightLb: 3 }],
    });
  });
});
