import type { ComponentProps, ReactElement } from 'react';

import { useGoBack } from '@/hooks/useGoBack';
import { ApiError } from '@/services/api/ApiError';

import { EmptyState } from './EmptyState';
import { StackHeader } from './Header';
import { QueryFallback, type QueryState } from './QueryView';
import { Screen } from './Screen';

interface QueryScreenProps<Data> {
  title: string;
  query: QueryState<Data | null>;
  /** Shown for a 404, even over saved data, and for null data. The default action goes back. */
  notFound: ComponentProps<typeof EmptyState>;
  /** Renders the whole screen once there is data. */
  children: (data: Data) => ReactElement;
}

/** The loading, error and not-found states of a screen whose header depends on its record. */
export function QueryScreen<Data>({ title, query, notFound, children }: QueryScreenProps<Data>) {
  const goBack = useGoBack();
  const { data, error } = query;
  const isNotFound = data === null || (error instanceof ApiError && error.code === 'notFound');
  if (data !== undefined && !isNotFound) return children(data);

  return (
    <Screen header={<StackHeader title={title} />}>
      {isNotFound ? (
        <EmptyState action={{ label: 'Go back', variant: 'secondary', onPress: goBack }} {...notFound} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
