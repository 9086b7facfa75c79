import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { QueryFallback, type QueryState } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useGoBack } from '@/hooks/useGoBack';
import { ApiError } from '@/services/api/ApiError';

interface QueryScreenProps<Data> {
  title: string;
  query: QueryState<Data>;
  /** Renders the whole screen once there is data. */
  children: (data: Data) => ReactElement;
}

/** The loading, error and not-found states of a screen whose header depends on its record. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>) {
  const goBack = useGoBack();
  const isMissing = query.error instanceof ApiError && query.error.code === 'notFound';
  if (query.data !== undefined && !isMissing) return children(query.data);

  return (
    <Screen header={<StackHeader title={title} />}>
      {isMissing ? (
        <EmptyState
          icon="trophy-broken"
          title="Nothing at this link"
          message="It was deleted, or its host hasn’t published it yet."
          action={{ label: 'Go back', variant: 'secondary', onPress: goBack }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
