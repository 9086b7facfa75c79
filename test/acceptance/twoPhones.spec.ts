import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { HOUR_MS } from '@/domain/time';
import type { Catch, Trip } from '@/services/api/schema';
import { enqueueTripDeletion, enqueueTripEdit } from '@/services/logbook/tripWrites';
import { isBlockedByRefusal } from '@/services/sync/queuedWrite';
import { createAccount, expect, test } from '@/test/browser/fixtures';
import { createCatch, createTrip } from '@/test/logbookRecords';

import { connections, SimulatedPhone } from './SimulatedPhone';

const SEED = 20_270_111;
const RUN_COUNT = 80;

const stepArbitrary = fc.record({
  isFirstPhone: fc.boolean(),
  action: fc.oneof(
    {
      weight: 8,
      arbitrary: fc.constantFrom('addCatch', 'addPhotoCatch', 'editCatch', 'editCatch', 'deleteCatch'),
    },
    { weight: 3, arbitrary: fc.constantFrom('addTrip', 'editNotes', 'editNotes', 'deleteTrip') },
    { weight: 4, arbitrary: fc.constantFrom(...connections) },
    { weight: 4, arbitrary: fc.constantFrom('sync', 'sync', 'restart') },
  ),
  /** Selects the trip and the catch among those that the phone shows. */
  targetIndex: fc.nat(11),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What the anglers did to one catch: its weight when logged, then each edit. A null weight is a deletion. */
interface CatchHistory {
  loggedCatch: Catch;
  tripId: string;
  edits: { phone: SimulatedPhone; weightLb: number | null }[];
}

class Scenario {
  readonly histories = new Map<string, CatchHistory>();
  /** Any write to these trips may be refused or undone. */
  readonly deletedTripIds = new Set<string>();
  /** Writes that the user replaced by saving a refused trip again. */
  readonly refusedWriteIds = new Set<string>();
  private lastWeightLb = 0;

  async runStep(phone: SimulatedPhone, { action, targetIndex }: Step) {
    this.noteRefusals(phone);
    const trip = phone.trips.at(targetIndex % phone.trips.length);
    switch (action) {
      case 'sync':
        return phone.sync();
      case 'restart':
        return phone.restart();
      case 'addTrip':
        return phone.save((queue) => enqueueTripEdit(queue, { values: createTrip() }));
      case 'editNotes':
        return trip && this.editTrip(phone, trip, { notes: randomUUID() });
      case 'deleteTrip':
        return trip && this.deleteTrip(phone, trip);
      case 'addCatch':
      case 'addPhotoCatch':
        return trip && this.addCatch(phone, trip, action === 'addPhotoCatch');
      case 'editCatch':
      case 'deleteCatch':
        return (
          trip &&
          this.editCatch(phone, trip, targetIndex, action === 'editCatch' ? ++this.lastWeightLb : null)
        );
      default:
        return phone.setConnection(action);
    }
  }

  noteRefusals({ writes }: SimulatedPhone) {
    for (const write of writes) {
      if (write.refusal !== null || isBlockedByRefusal(write, writes)) this.refusedWriteIds.add(write.id);
    }
  }

  private editTrip(phone: SimulatedPhone, original: Trip, changes: Partial<Trip>) {
    return phone.save((queue) => enqueueTripEdit(queue, { values: { ...original, ...changes }, original }));
  }

  private deleteTrip(phone: SimulatedPhone, trip: Trip) {
    this.deletedTripIds.add(trip.id);
    return phone.save((queue) => enqueueTripDeletion(queue, trip));
  }

  private addCatch(phone: SimulatedPhone, trip: Trip, hasPhoto: boolean) {
    const photoId = randomUUID();
    const photo = { photoId, photoUrl: `file:///${photoId}.jpg` };
    if (hasPhoto) phone.files.add(photo.photoUrl);
    const loggedCatch = createCatch({ weightLb: ++this.lastWeightLb, ...(hasPhoto && photo) });
    this.histories.set(loggedCatch.id, { loggedCatch, tripId: trip.id, edits: [] });
    return this.editTrip(phone, trip, { catches: [...trip.catches, loggedCatch] });
  }

  private async editCatch(phone: SimulatedPhone, trip: Trip, targetIndex: number, weightLb: number | null) {
    const target = trip.catches.at(targetIndex % trip.catches.length);
    if (!target) return;
    this.histories.get(target.id)?.edits.push({ phone, weightLb });
    const others = trip.catches.filter((fish) => fish !== target);
    await this.editTrip(phone, trip, {
      catches: weightLb === null ? others : [...others, { ...target, weightLb }],
    });
  }
}

function expectAppliedOnceOrRefused(phone: SimulatedPhone, scenario: Scenario) {
  scenario.noteRefusals(phone);
  for (const id of phone.savedWriteIds) {
    // A replay returns the first response, so a second distinct body would be a second application.
    const distinctResponseCount = new Set(phone.responsesByKey.get(id)).size;
    expect(distinctResponseCount, 'applications of a write').toBe(scenario.refusedWriteIds.has(id) ? 0 : 1);
  }
  for (const write of phone.writes) {
    expect([...scenario.deletedTripIds], 'trips whose writes may be refused').toContain(write.recordId);
  }
}

function expectNoCatchLost(trips: Trip[], scenario: Scenario) {
  const storedCatches = new Map(trips.flatMap((trip) => trip.catches).map((fish) => [fish.id, fish]));
  for (const { loggedCatch, tripId, edits } of scenario.histories.values()) {
    if (scenario.deletedTripIds.has(tripId)) continue;
    // Between phones the clocks decide, but only the last edit of either phone may win.
    const lastEditsByPhone = new Map(edits.map(({ phone, weightLb }) => [phone, weightLb]));
    const expectedWeights = edits.length > 0 ? [...lastEditsByPhone.values()] : [loggedCatch.weightLb];
    const storedCatch = storedCatches.get(loggedCatch.id);

    expect(expectedWeights, 'weights that may win').toContain(storedCatch?.weightLb ?? null);
    if (storedCatch) expect(storedCatch.photoId).toBe(loggedCatch.photoId);
  }
}

test('two phones lose no write and end equal, despite lost responses, restarts, 401s and clock skew', async () => {
  test.slow();
  const skewArbitrary = fc.constantFrom(0, HOUR_MS, -HOUR_MS);
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 60, size: 'max' });

  const property = fc.asyncProperty(
    skewArbitrary,
    skewArbitrary,
    stepsArbitrary,
    async (firstSkew, secondSkew, steps) => {
      const { token } = await createAccount({ isPro: true });
      const firstPhone = new SimulatedPhone(token, firstSkew);
      const secondPhone = new SimulatedPhone(token, secondSkew);
      const phones = [firstPhone, secondPhone];
      const scenario = new Scenario();
      try {
        await firstPhone.save((queue) => enqueueTripEdit(queue, { values: createTrip() }));
        await secondPhone.sync();
        for (const step of steps) await scenario.runStep(step.isFirstPhone ? firstPhone : secondPhone, step);
        for (const phone of phones) await phone.setConnection('online');

        for (const phone of phones) {
          expectAppliedOnceOrRefused(phone, scenario);
          await phone.discardUnsentWrites();
          await phone.sync();
          expect(phone.files.size, 'photo files left').toBe(0);
        }
        expect(secondPhone.trips).toEqual(firstPhone.trips);
        expectNoCatchLost(firstPhone.trips, scenario);
      } finally {
        for (const phone of phones) phone.stop();
      }
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
