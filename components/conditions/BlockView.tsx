import type { ReactNode } from 'react';

import { QueryView, type QueryState } from '@/components/ui/QueryView';
import { toMilliseconds } from '@/domain/time';
import type { Water } from '@/services/api/schema';

export interface BlockProps {
  water: Water;
  /** The water's IANA time zone. */
  timeZone: string;
  now: number;
}

interface Snapshot {
  fetchedAt: string;
  isFallback: boolean;
}

/** Dates a block by its provider fetch, and counts the server's fallback snapshot as a failed refresh. */
export function getBlockState<Block extends Snapshot>({
  data,
  error,
  isFetching,
  refetch,
}: QueryState<Block>): QueryState<Block> {
  return {
    data,
    dataUpdatedAt: data ? toMilliseconds(data.fetchedAt) : 0,
    error:
      error ??
      (data?.isFallback ? new Error('The provider failed; the server sent its last snapshot') : null),
    isFetching,
    refetch,
  };
}

interface BlockViewProps<Block> {
  query: QueryState<Block>;
  children: (block: Block) => ReactNode;
}

/** The states of one conditions block, inside its card. */
export function BlockView<Block extends Snapshot>({ query, ...props }: BlockViewProps<Block>) {
  return <QueryView {...props} query={getBlockState(query)} variant="block" />;
}
