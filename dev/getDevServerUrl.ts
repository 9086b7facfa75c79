import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The dev server runs on the machine that served this bundle. */
export function getDevServerUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? '8080';
  const bundleHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${bundleHost ?? 'localhost'}`);
  return `http://${hostname}:${port}`;
}
