import type { ReactNode } from 'react';

import { formatAge } from '@/domain/time';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { getErrorMessage } from '@/services/api/ApiError';

import { Banner, OfflineBanner } from './Banner';
import { ErrorState } from './ErrorState';
import { SkeletonLines, SkeletonRows } from './Skeleton';

/** The part of a TanStack query result, plain or infinite, that decides what to show. */
export interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryProps<Data> {
  query: QueryState<Data>;
  /** `block` goes inside a titled `Card`, and leaves the offline banner to its screen. */
  variant?: 'screen' | 'block';
  skeleton?: ReactNode;
  /** What a screen's query holds, for "Showing {subject} from 3 h ago". */
  subject?: string;
}

/** The loading, error or offline state of a query without data. Suits `ListEmptyComponent`. */
export function QueryFallback({ query, variant = 'screen', skeleton }: QueryProps<unknown>) {
  const isOnline = useIsOnline();

  if (query.isFetching || (isOnline && !query.error)) {
    return skeleton ?? (variant === 'screen' ? <SkeletonRows /> : <SkeletonLines />);
  }
  const message = isOnline ? getErrorMessage(query.error) : "This will load when you're back in signal.";
  return (
    <ErrorState
      variant={variant}
      isOffline={!isOnline}
      message={message}
      onRetry={() => void query.refetch()}
    />
  );
}

/** Gives the age of saved data while offline or after a failed refresh. Suits `listHeader`. */
export function QueryNotice({ query, variant = 'screen', subject = 'saved data' }: QueryProps<unknown>) {
  const isOnline = useIsOnline();
  const now = useNow();

  if (query.data === undefined) return null;
  if (!isOnline)
    return variant === 'screen' && <OfflineBanner subject={subject} updatedAt={query.dataUpdatedAt} />;
  if (!query.error) return null;
  const age = formatAge(query.dataUpdatedAt, now);
  const isBlock = variant === 'block';
  return (
    <Banner
      icon="cloud-alert-outline"
      message={isBlock ? `From ${age}` : `Showing ${subject} from ${age}.`}
      action={{ label: isBlock ? 'Unavailable, retry' : 'Retry', onPress: () => void query.refetch() }}
    />
  );
}

/** Renders a query's loading, error, offline and content states. Saved data is shown whenever it exists. */
export function QueryView<Data>({
  children,
  ...props
}: QueryProps<Data> & { children: (data: Data) => ReactNode }) {
  const { data } = props.query;
  if (data === undefined) return <QueryFallback {...props} />;
  return (
    <>
      <QueryNotice {...props} />
      {children(data)}
    </>
  );
}
