import type { Entrant, EntrantInput, Weigh, WeighSlip } from '@/services/api/schema';

/** An entrant as the host's phone knows it; the server has not necessarily seen every part. */
export type LocalEntrant = Pick<
  Entrant,
  'id' | 'teamName' | 'boatNumber' | 'isGuest' | 'updatedAt' | 'slip'
> & { weighs: Weigh[] };

export type EntrantChange =
  | { type: 'saveEntrant'; entrantId: string; entrant: EntrantInput & { boatNumber: number } }
  | { type: 'deleteEntrant'; entrantId: string; updatedAt: string }
  | { type: 'saveWeigh'; entrantId: string; weigh: Weigh }
  | { type: 'deleteWeigh'; entrantId: string; weighId: string; updatedAt: string }
  | { type: 'saveSlip'; entrantId: string; slip: WeighSlip };

export const EMPTY_SLIP: Omit<WeighSlip, 'updatedAt'> = {
  status: 'pending',
  bag: null,
  deadFishCount: 0,
  deductions: [],
};

/** Returns the list after `change`. Untouched entrants keep their identity, and a replay changes nothing. */
export function applyChange(entrants: LocalEntrant[], change: EntrantChange): LocalEntrant[] {
  const updateEntrant = (getFields: (entrant: LocalEntrant) => Partial<LocalEntrant>) =>
    entrants.map((entrant) =>
      entrant.id === change.entrantId ? { ...entrant, ...getFields(entrant) } : entrant,
    );

  switch (change.type) {
    case 'saveEntrant':
      return entrants.some(({ id }) => id === change.entrantId)
        ? updateEntrant(() => change.entrant)
        : [...entrants, { isGuest: false, ...change.entrant, slip: null, weighs: [] }];
    case 'deleteEntrant':
      return entrants.filter(({ id }) => id !== change.entrantId);
    case 'saveWeigh':
      return updateEntrant(({ weighs }) => ({
        weighs: [...weighs.filter(({ id }) => id !== change.weigh.id), change.weigh].sort(
          (first, second) => Date.parse(first.enteredAt) - Date.parse(second.enteredAt),
        ),
      }));
    case 'deleteWeigh':
      return updateEntrant(({ weighs }) => ({ weighs: weighs.filter(({ id }) => id !== change.weighId) }));
    case 'saveSlip':
      return updateEntrant(() => ({ slip: change.slip }));
  }
}

export function getNextBoatNumber(entrants: readonly LocalEntrant[]): number {
  return Math.max(0, ...entrants.map(({ boatNumber }) => boatNumber)) + 1;
}
