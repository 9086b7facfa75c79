import { useState } from 'react';

import { computeMovements } from '@/domain/tournament/movement';
import type { Result } from '@/services/api/schema';

/** The places gained or lost by entrant id, as of the latest update that moved a team. */
export function useMovements(results: readonly Result[]): ReadonlyMap<string, number> {
  const [state, setState] = useState(() => ({ results, movements: computeMovements(results, results) }));
  if (state.results !== results) {
    const movements = computeMovements(state.results, results);
    setState({ results, movements: movements.size > 0 ? movements : state.movements });
  }
  return state.movements;
}
