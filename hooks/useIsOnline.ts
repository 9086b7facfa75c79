import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);
const getIsOnline = () => onlineManager.isOnline();

/** Whether our server was reachable at the last check. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, getIsOnline);
}
