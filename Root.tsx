import { ExpoRoot } from 'expo-router';

import type { Adapters } from '@/services/adapters/Adapters';
import { AdaptersContext } from '@/services/adapters/AdaptersContext';

const routeContext = require.context('./app');

/** The whole app. Each entry point passes in its own adapters. */
export function Root({ adapters }: { adapters: Adapters }) {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routeContext} />
    </AdaptersContext>
  );
}
