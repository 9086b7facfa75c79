import { render, renderHook } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServerDataProvider } from '@/components/app/ServerDataProvider';
import type { Adapters } from '@/services/adapters/Adapters';
import { AdaptersContext } from '@/services/adapters/AdaptersContext';

import { createTestAdapters } from './createTestAdapters';
import type { FakeServer } from './fakeServer';

export interface RenderOptions {
  server?: FakeServer;
  adapters?: Partial<Adapters>;
}

const phoneMetrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** The app's providers, for `render`, `renderHook` or expo-router's `renderRouter`. */
export function createWrapper({ server, adapters }: RenderOptions = {}) {
  const testAdapters = createTestAdapters({ ...(server && { apiUrl: server.url }), ...adapters });
  return function Wrapper({ children }: { children: ReactNode }) {
    return (
      <AdaptersContext value={testAdapters}>
        <SafeAreaProvider initialMetrics={phoneMetrics}>
          <ServerDataProvider>{children}</ServerDataProvider>
        </SafeAreaProvider>
      </AdaptersContext>
    );
  };
}

export function renderWithProviders(element: ReactElement, options?: RenderOptions) {
  return render(element, { wrapper: createWrapper(options) });
}

export function renderHookWithProviders<Result>(useHook: () => Result, options?: RenderOptions) {
  return renderHook(useHook, { wrapper: createWrapper(options) });
}
