import type { Ref } from 'react';

import type { LocalEntrant } from '@/domain/tournament/entrantChanges';
import type { WeightUnit } from '@/domain/weight';
import type { Scoring } from '@/hooks/tournaments/useScoring';
import type { Tournament } from '@/services/api/schema';

export interface EntryHandle {
  /** Saves whatever is typed. Resolves to false when the host must correct it first. */
  saveInput: () => Promise<boolean>;
}

/** What each mode of the weigh sheet receives. */
export interface EntryProps {
  ref: Ref<EntryHandle>;
  tournament: Tournament;
  entrant: LocalEntrant;
  scoring: Scoring;
  unit: WeightUnit;
  /** The heaviest fish of the event so far, against which an entry is judged. */
  heaviestFishLb: number;
  isDisabled: boolean;
  /** "Next team", or "Done" when nobody else is waiting. */
  nextLabel: string;
  onNext: () => void;
}
