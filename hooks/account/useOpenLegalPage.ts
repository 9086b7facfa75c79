import { openURL } from 'expo-linking';

import { useAdapters } from '@/services/adapters/AdaptersContext';

/** Returns a function that opens one of the server's legal pages in the browser. */
export function useOpenLegalPage() {
  const { apiUrl } = useAdapters();
  return (page: 'terms' | 'privacy') => void openURL(`${apiUrl}/${page}`);
}
