import { useMutation, type UseQueryResult } from '@tanstack/react-query';

import { roundPosition } from '@/domain/position';
import { HOUR_MS, toMilliseconds } from '@/domain/time';
import { useConditionsBlock } from '@/hooks/conditions/useConditionsBlock';
import { useApi } from '@/hooks/useApi';
import { unwrapResponse } from '@/services/api/client';
import { fillConditionsForm } from '@/services/tripLogger/conditionsForm';
import type { ConditionsForm, TripLocation } from '@/services/tripLogger/tripFormSchema';

// Offline, a saved snapshot is used. An older one would put the wrong weather into Insights.
const MAX_SNAPSHOT_AGE_MS = 6 * HOUR_MS;

export interface ConditionsFill {
  conditions: ConditionsForm;
  /** Whether the water or the weather could not be loaded. */
  isPartial: boolean;
}

/** Also called after unmounting, for an angler who moves on while a weak signal answers. */
type FillHandler = (fill: ConditionsFill) => void;

async function getRecentBlock<Block extends { fetchedAt: string }>(query: UseQueryResult<Block>) {
  const { data } = query.isStale ? await query.refetch({ cancelRefetch: false }) : query;
  return data && Date.now() - toMilliseconds(data.fetchedAt) <= MAX_SNAPSHOT_AGE_MS ? data : null;
}

/** Reads the same queries as the Conditions screen, so that the values are those the angler saw. */
export function useCurrentConditionsFill({ kind, lat, lon, waterId }: TripLocation, onFill: FillHandler) {
  const target = kind === 'water' && waterId ? { waterId } : { lat, lon, waterId: waterId ?? undefined };
  const waterQuery = useConditionsBlock('water', target);
  const weatherQuery = useConditionsBlock('weather', target);
  const tidesQuery = useConditionsBlock('tides', target);

  return useMutation({
    async mutationFn(): Promise<ConditionsFill> {
      const [water, weather, tides] = await Promise.all([
        getRecentBlock(waterQuery),
        getRecentBlock(weatherQuery),
        getRecentBlock(tidesQuery),
      ]);
      const observedAt = (weather ?? water)?.fetchedAt;
      if (!observedAt) throw new Error('Neither the water block nor the weather block is recent');
      return {
        conditions: fillConditionsForm({ water, weather, tides }, { observedAt, scoredAt: Date.now() }),
        isPartial: !water || !weather,
      };
    },
    onSuccess: onFill,
  });
}

/** Reads the providers' history at `observedAt`. */
export function usePastConditionsFill(location: TripLocation, observedAt: string, onFill: FillHandler) {
  const api = useApi();

  return useMutation({
    async mutationFn(): Promise<ConditionsFill> {
      const query = { ...roundPosition(location), waterId: location.waterId ?? undefined, observedAt };
      const blocks = await unwrapResponse(api.GET('/conditions', { params: { query } }));
      return {
        conditions: fillConditionsForm(blocks, { observedAt, scoredAt: observedAt }),
        isPartial: !blocks.water || !blocks.weather,
      };
    },
    onSuccess: onFill,
  });
}
