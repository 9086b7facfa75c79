import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { EMPTY_SLIP, type EntrantChange, type LocalEntrant } from '@/domain/tournament/entrantChanges';
import { useEnqueueWrite } from '@/hooks/sync/useEnqueueWrite';
import type { Weigh, WeighSlip } from '@/services/api/schema';
import { playHaptic } from '@/services/haptics';
import { createVersion } from '@/services/sync/version';
import { scoringWrite } from '@/services/tournaments/scoringWrite';

type CreateChange = (updatedAt: string) => EntrantChange;

interface UndoEntry {
  entrant: LocalEntrant;
  createInverse: CreateChange;
}

export type Scoring = ReturnType<typeof useScoring>;

/**
 * The host's weigh-in actions. Each resolves to true once its change is stored on the phone, with or without
 * signal, and to false with `error` set when storing fails.
 */
export function useScoring(tournamentId: string) {
  const { mutateAsync: enqueueWrite, error } = useEnqueueWrite(scoringWrite);
  const [undoStack, setUndoStack] = useState<UndoEntry[]>([]);
  // A deleted weigh leaves no version behind, so its undo is ordered by this one.
  const latestVersion = useRef<string>(undefined);

  async function enqueueChange(
    { teamName }: LocalEntrant,
    createChange: CreateChange,
    editedVersion?: string,
  ) {
    latestVersion.current = createVersion(editedVersion, latestVersion.current);
    const payload = { tournamentId, teamName, change: createChange(latestVersion.current) };
    const isSaved = await enqueueWrite(payload).then(
      () => true,
      () => false,
    );
    playHaptic(isSaved ? 'success' : 'error');
    return isSaved;
  }

  async function enqueueUndoableChange(
    entrant: LocalEntrant,
    createChange: CreateChange,
    createInverse: CreateChange,
    editedVersion?: string,
  ) {
    const isSaved = await enqueueChange(entrant, createChange, editedVersion);
    if (isSaved) setUndoStack((stack) => [{ entrant, createInverse }, ...stack]);
    return isSaved;
  }

  const findUndoEntry = (entrantId: string) => undoStack.find(({ entrant }) => entrant.id === entrantId);

  return {
    error,

    /** Adds a fish, or edits `editedWeigh`. */
    saveFish(entrant: LocalEntrant, fish: Pick<Weigh, 'weightLb' | 'isBigFish'>, editedWeigh?: Weigh) {
      const enteredAt = editedWeigh?.enteredAt ?? new Date().toISOString();
      const weigh = { ...fish, id: editedWeigh?.id ?? randomUUID(), entrantId: entrant.id, enteredAt };
      const createInverse = editedWeigh ? createWeighSave(editedWeigh) : createWeighDeletion(weigh);
      return enqueueUndoableChange(entrant, createWeighSave(weigh), createInverse, editedWeigh?.updatedAt);
    },

    deleteFish(entrant: LocalEntrant, weigh: Weigh) {
      return enqueueUndoableChange(
        entrant,
        createWeighDeletion(weigh),
        createWeighSave(weigh),
        weigh.updatedAt,
      );
    },

    updateSlip(entrant: LocalEntrant, fields: Partial<WeighSlip>) {
      const slip = entrant.slip ?? EMPTY_SLIP;
      const createChange = createSlipSave(entrant.id, { ...slip, ...fields });
      return enqueueUndoableChange(
        entrant,
        createChange,
        createSlipSave(entrant.id, slip),
        entrant.slip?.updatedAt,
      );
    },

    canUndo: (entrantId: string) => findUndoEntry(entrantId) !== undefined,

    /** Reverts the entrant's latest change. */
    async undoChange(entrantId: string) {
      const entry = findUndoEntry(entrantId);
      if (entry && (await enqueueChange(entry.entrant, entry.createInverse))) {
        setUndoStack((stack) => stack.filter((other) => other !== entry));
      }
    },
  };
}

function createWeighSave({
  id,
  entrantId,
  weightLb,
  isBigFish,
  enteredAt,
}: Omit<Weigh, 'updatedAt'>): CreateChange {
  return (updatedAt) => ({
    type: 'saveWeigh',
    entrantId,
    weigh: { id, entrantId, weightLb, isBigFish, enteredAt, updatedAt },
  });
}

function createWeighDeletion({ id, entrantId }: Pick<Weigh, 'id' | 'entrantId'>): CreateChange {
  return (updatedAt) => ({ type: 'deleteWeigh', entrantId, weighId: id, updatedAt });
}

function createSlipSave(entrantId: string, slip: Omit<WeighSlip, 'updatedAt'>): CreateChange {
  return (updatedAt) => ({ type: 'saveSlip', entrantId, slip: { ...slip, updatedAt } });
}
