import { useState } from 'react';

import type { LocalEntrant } from '@/domain/tournament/entrantChanges';
import type { ClubRules } from '@/services/api/schema';

type WeightMode = 'fish' | 'bag';
type WeighMode = WeightMode | 'penalties' | 'deduction';

/** Which part of the weigh sheet shows, and which parts the host may choose. */
export function useWeighMode(entrant: LocalEntrant, { allowsBags, allowsPenalties }: ClubRules) {
  // The next team starts in the way that the host last chose to weigh.
  const [defaultMode, setDefaultMode] = useState<WeightMode>(allowsBags ? 'bag' : 'fish');
  const [choice, setChoice] = useState<{ entrantId: string; mode: WeighMode }>();

  // A bag or penalty stays editable after its club rule is switched off.
  const options: { value: WeighMode; label: string }[] = [{ value: 'fish', label: 'By fish' }];
  if (allowsBags || entrant.slip?.bag) options.push({ value: 'bag', label: 'Bag' });
  if (allowsPenalties || hasPenalty(entrant)) options.push({ value: 'penalties', label: 'Penalties' });

  function selectMode(mode: WeighMode) {
    setChoice({ entrantId: entrant.id, mode });
    if (mode === 'fish' || (mode === 'bag' && allowsBags)) setDefaultMode(mode);
  }

  return {
    mode: choice?.entrantId === entrant.id ? choice.mode : (findUsedMode(entrant) ?? defaultMode),
    options,
    selectMode,
    resetMode: () => setChoice(undefined),
  };
}

function findUsedMode({ slip, weighs }: LocalEntrant): WeightMode | undefined {
  if (slip?.bag) return 'bag';
  return weighs.length > 0 ? 'fish' : undefined;
}

function hasPenalty({ slip }: LocalEntrant): boolean {
  if (!slip) return false;
  const isExcluded = slip.status === 'didNotWeigh' || slip.status === 'disqualified';
  return isExcluded || slip.deadFishCount > 0 || slip.deductions.length > 0;
}
