import { useState } from 'react';

import type { LocalEntrant } from '@/domain/tournament/entrantChanges';
import {
  applyKey,
  checkEntry,
  type EntryContext,
  type FailedCheck,
  type KeypadKey,
} from '@/domain/tournament/keypad';
import { selectCountedWeighs } from '@/domain/tournament/unofficialOrder';
import type { Weigh } from '@/services/api/schema';
import { playHaptic } from '@/services/haptics';

import type { Scoring } from './useScoring';

interface DraftState {
  /** The keys typed so far. While editing, empty keeps the fish's weight. */
  entry: string;
  isBigFish: boolean;
  editedWeigh?: Weigh;
  failedCheck?: FailedCheck;
}

const EMPTY_STATE: DraftState = { entry: '', isBigFish: false };

export type FishDraft = ReturnType<typeof useFishDraft>;

/** The fish on the keypad: a new one, or a saved one that is being edited. */
export function useFishDraft(entrant: LocalEntrant, scoring: Scoring, context: EntryContext) {
  const [state, setState] = useState(EMPTY_STATE);
  const { entry, isBigFish, editedWeigh } = state;
  // A big fish mark set after the last fish was saved belongs to the team's heaviest.
  const markedWeigh = entry === '' ? (editedWeigh ?? selectCountedWeighs(entrant.weighs, 1)[0]) : undefined;
  const isMarkChanged = isBigFish !== (editedWeigh?.isBigFish ?? false);
  const reset = () => setState(EMPTY_STATE);

  async function saveWeight(weightLb: number, replacedWeigh = editedWeigh): Promise<boolean> {
    // Cleared first, so that a double tap cannot save one fish twice.
    reset();
    const isSaved = await scoring.saveFish(entrant, { weightLb, isBigFish }, replacedWeigh);
    if (!isSaved) setState(state);
    return isSaved;
  }

  return {
    ...state,
    hasInput: entry !== '' || (markedWeigh !== undefined && isMarkChanged),
    saveLabel: markedWeigh && isMarkChanged && !editedWeigh ? 'Mark heaviest' : 'Save fish',
    reset,
    acceptWeight: (weightLb: number) => void saveWeight(weightLb),
    toggleBigFish: () => setState({ ...state, isBigFish: !isBigFish }),
    editFish: (weigh: Weigh) => setState({ entry: '', isBigFish: weigh.isBigFish, editedWeigh: weigh }),

    pressKey: (key: KeypadKey) =>
      setState((current) => ({
        ...current,
        entry: applyKey(current.entry, key, context.unit),
        failedCheck: undefined,
      })),

    /** Resolves to false when the host must correct or confirm the weight first. */
    submit: async (): Promise<boolean> => {
      if (markedWeigh) return saveWeight(markedWeigh.weightLb, markedWeigh);
      const check = checkEntry(entry, 1, context);
      if (check.verdict === 'accepted') return saveWeight(check.weightLb);
      playHaptic('error');
      setState({ ...state, failedCheck: check });
      return false;
    },

    deleteFish: () => {
      reset();
      if (editedWeigh) void scoring.deleteFish(entrant, editedWeigh);
    },
  };
}
