import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { Root } from '@/Root';
import type { Adapters } from '@/services/adapters/Adapters';
import { createCrashlyticsReporter } from '@/services/adapters/crashlyticsReporter';
import { deviceAdapters } from '@/services/adapters/deviceAdapters';

// app.config.ts refuses to build without this setting.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

const adapters: Adapters = {
  ...deviceAdapters,
  apiUrl,
  crashReporter: createCrashlyticsReporter(),
};

registerRootComponent(() => createElement(Root, { adapters }));
