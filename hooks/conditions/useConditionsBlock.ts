import { skipToken, useQuery } from '@tanstack/react-query';

import type { Position } from '@/domain/astronomy';
import { MINUTE_MS } from '@/domain/time';
import { useApi } from '@/hooks/useApi';
import { unwrapResponse, type ApiClient } from '@/services/api/client';
import type { Conditions, ConditionsBlock } from '@/services/api/schema';

export type ConditionsTarget = { waterId: string } | Position;

export const CONDITIONS_QUERY_KEY = 'conditions';

async function fetchBlock<Block extends ConditionsBlock>(
  api: ApiClient,
  block: Block,
  target: ConditionsTarget,
  signal: AbortSignal,
): Promise<NonNullable<Conditions[Block]>> {
  const conditions: Conditions =
    'waterId' in target
      ? await unwrapResponse(
          api.GET('/waters/{id}/conditions', {
            params: { path: { id: target.waterId }, query: { block } },
            signal,
          }),
        )
      : await unwrapResponse(api.GET('/conditions', { params: { query: { ...target, block } }, signal }));
  const content = conditions[block];
  if (content === null) throw new Error(`The response has no block "${block}"`);
  return content;
}

// The server rounds to 0.01 degrees too, so nearby points share one query and exact spots stay out of URLs.
function normalizeTarget(target: ConditionsTarget): ConditionsTarget {
  if ('lat' in target) return { lat: Number(target.lat.toFixed(2)), lon: Number(target.lon.toFixed(2)) };
  return { waterId: target.waterId };
}

/** Each block is its own query, so that it loads, fails and retries alone. A null `target` disables it. */
export function useConditionsBlock<Block extends ConditionsBlock>(
  block: Block,
  target: ConditionsTarget | null,
) {
  const api = useApi();
  const normalizedTarget = target && normalizeTarget(target);
  return useQuery({
    queryKey: [CONDITIONS_QUERY_KEY, normalizedTarget, block],
    queryFn: normalizedTarget ? ({ signal }) => fetchBlock(api, block, normalizedTarget, signal) : skipToken,
    staleTime: 2 * MINUTE_MS,
    refetchInterval: 10 * MINUTE_MS,
  });
}
