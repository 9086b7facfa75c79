import { focusManager, onlineManager, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import type { Adapters } from '@/services/adapters/Adapters';
import { useAdapters } from '@/services/adapters/AdaptersContext';
import { RealtimeClient, type ConnectionStatus } from '@/services/realtime/RealtimeClient';
import { seriesKeys, tournamentKeys } from '@/services/tournaments/queryKeys';

const clients = new WeakMap<Adapters, RealtimeClient>();

function getRealtimeClient(adapters: Adapters): RealtimeClient {
  const existingClient = clients.get(adapters);
  if (existingClient) return existingClient;

  const client = new RealtimeClient(`${adapters.apiUrl.replace(/^http/, 'ws')}/realtime`);
  const updateEnabled = () => client.setEnabled(onlineManager.isOnline() && focusManager.isFocused());
  onlineManager.subscribe(updateEnabled);
  focusManager.subscribe(updateEnabled);
  updateEnabled();
  clients.set(adapters, client);
  return client;
}

const TOPIC_KEYS: Record<'tournament' | 'series', Record<'record' | 'results', (id: string) => QueryKey>> = {
  tournament: { record: tournamentKeys.record, results: tournamentKeys.scoreboard },
  series: { record: seriesKeys.record, results: seriesKeys.standings },
};

/**
 * Writes a topic's scoreboard or standings into the query cache. Only the focused screen subscribes,
 * which keeps a deep navigation stack within the server's topic limit.
 */
export function useLiveTopic(kind: keyof typeof TOPIC_KEYS, id: string, isEnabled = true): ConnectionStatus {
  const client = getRealtimeClient(useAdapters());
  const queryClient = useQueryClient();

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      const refetchRecord = () =>
        void queryClient.invalidateQueries({ queryKey: TOPIC_KEYS[kind].record(id) });
      return client.subscribe(`${kind}:${id}`, {
        onMessage({ scoreboard, standings }) {
          const results = scoreboard ?? standings;
          if (results) queryClient.setQueryData(TOPIC_KEYS[kind].results(id), results);
          // An error message, such as for a deleted record; the HTTP answer says what to show.
          else refetchRecord();
        },
        onReconnect: refetchRecord,
      });
    }, [client, queryClient, kind, id, isEnabled]),
  );

  return useSyncExternalStore(client.subscribeToStatus, client.getStatus);
}
