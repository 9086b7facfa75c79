import { useState } from 'react';

import { checkBag, toBagValues, type BagField, type BagValues } from '@/domain/tournament/bag';
import type { LocalEntrant } from '@/domain/tournament/entrantChanges';
import { applyKey, type EntryContext, type FailedCheck, type KeypadKey } from '@/domain/tournament/keypad';
import type { ScoringRules } from '@/domain/tournament/unofficialOrder';
import type { Bag } from '@/services/api/schema';
import { playHaptic } from '@/services/haptics';

import type { Scoring } from './useScoring';

interface DraftState {
  edits: Partial<BagValues>;
  activeField: BagField;
  failedCheck?: FailedCheck;
}

const EMPTY_STATE: DraftState = { edits: {}, activeField: 'weightLb' };

export type BagDraft = ReturnType<typeof useBagDraft>;

/** The bag on the keypad: the team's saved bag with the host's edits applied. */
export function useBagDraft(
  entrant: LocalEntrant,
  scoring: Scoring,
  context: EntryContext,
  { format, maxFish }: ScoringRules,
) {
  const [state, setState] = useState(EMPTY_STATE);
  const { edits, activeField, failedCheck } = state;
  const { slip } = entrant;
  const values = { ...toBagValues(slip?.bag, maxFish), ...edits };
  const isBlank = values.fishCount > 0 && values.weightLb === '' && values.bigFishLb === '';
  const emptyBagLabel = entrant.weighs.length > 0 ? 'Use single fish' : 'Save no fish';
  const reset = () => setState(EMPTY_STATE);

  async function saveBag(bag: Bag | null): Promise<boolean> {
    const isSaved = await scoring.updateSlip(entrant, {
      bag,
      status: slip?.status === 'disqualified' ? 'disqualified' : 'weighed',
      deadFishCount: Math.min(slip?.deadFishCount ?? 0, bag?.fishCount ?? entrant.weighs.length),
    });
    if (isSaved) reset();
    return isSaved;
  }

  async function submitEdits(submittedEdits: Partial<BagValues>): Promise<boolean> {
    if (values.fishCount === 0) return saveBag(null);
    const result = checkBag({ ...values, ...submittedEdits }, format, context);
    if (result.isValid) {
      return saveBag({ ...result.bag, enteredAt: slip?.bag?.enteredAt ?? new Date().toISOString() });
    }
    playHaptic('error');
    setState({ edits: submittedEdits, activeField: result.field, failedCheck: result.check });
    return false;
  }

  return {
    values,
    activeField,
    failedCheck,
    hasInput: Object.keys(edits).length > 0 && !isBlank,
    saveLabel: values.fishCount === 0 ? emptyBagLabel : 'Save bag',
    reset,
    /** Resolves to false when the host must correct or confirm a weight first. */
    submit: () => submitEdits(edits),
    acceptWeight: (weightLb: number) => void submitEdits({ ...edits, [activeField]: weightLb }),
    selectField: (field: BagField) => setState({ edits, activeField: field }),
    setFishCount: (fishCount: number) => setState({ edits: { ...edits, fishCount }, activeField }),

    pressKey: (key: KeypadKey) =>
      setState((current) => {
        const value = current.edits[activeField];
        const entry = applyKey(typeof value === 'string' ? value : '', key, context.unit);
        return { edits: { ...current.edits, [activeField]: entry }, activeField };
      }),
  };
}
