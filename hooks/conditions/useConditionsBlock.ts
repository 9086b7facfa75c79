import { skipToken, useQuery } from '@tanstack/react-query';

import type { Position } from '@/domain/astronomy';
import { roundPosition } from '@/domain/position';
import { MINUTE_MS } from '@/domain/time';
import { useApi } from '@/hooks/useApi';
import { unwrapResponse, type ApiClient } from '@/services/api/client';
import type { Conditions, ConditionsBlock } from '@/services/api/schema';

/** A water, or a point. The `waterId` of a point selects its gauge and tides. */
export type ConditionsTarget = { waterId: string } | (Position & { waterId?: string });

async function fetchBlock<Block extends ConditionsBlock>(
  api: ApiClient,
  block: Block,
  target: ConditionsTarget,
  signal: AbortSignal,
): Promise<NonNullable<Conditions[Block]>> {
  const conditions: Conditions = await unwrapResponse(
    'lat' in target
      ? api.GET('/conditions', { params: { query: { ...target, block } }, signal })
      : api.GET('/waters/{id}/conditions', {
          params: { path: { id: target.waterId }, query: { block } },
          signal,
        }),
  );
  const content = conditions[block];
  if (content === null) throw new Error(`The response has no block "${block}"`);
  return content;
}

// Equal targets must give equal query keys, so that screens share their saved results.
function normalizeTarget(target: ConditionsTarget, block: ConditionsBlock): ConditionsTarget {
  if (!('lat' in target)) return { waterId: target.waterId };
  return { ...roundPosition(target), waterId: block === 'weather' ? undefined : target.waterId };
}

/** Each block is its own query, so that it loads, fails and retries alone. A null `target` disables it. */
export function useConditionsBlock<Block extends ConditionsBlock>(
  block: Block,
  target: ConditionsTarget | null,
) {
  const api = useApi();
  const normalizedTarget = target && normalizeTarget(target, block);
  return useQuery({
    queryKey: ['conditions', normalizedTarget, block],
    queryFn: normalizedTarget ? ({ signal }) => fetchBlock(api, block, normalizedTarget, signal) : skipToken,
    staleTime: 2 * MINUTE_MS,
    refetchInterval: 10 * MINUTE_MS,
  });
}
