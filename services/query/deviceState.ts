import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Reports connectivity and foreground changes to TanStack Query. Returns the unsubscribe function. */
export function subscribeToDeviceState(apiUrl: string): () => void {
  // "Online" means that our server answers. A marina's Wi-Fi is often connected to nothing.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status === 204),
    useNativeReachability: false,
  });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false);
  });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
    // iOS sends no network event to a suspended app, so the state from before it may be wrong.
    if (status === 'active') void NetInfo.refresh();
  });

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
