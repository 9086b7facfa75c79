import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { loadStoreBillingModule } from '@/modules/store-billing';
import { Root } from '@/Root';
import type { Adapters } from '@/services/adapters/Adapters';
import { createCrashlyticsReporter } from '@/services/adapters/crashlyticsReporter';
import { deviceAdapters } from '@/services/adapters/deviceAdapters';
import { createMapboxMapView } from '@/services/adapters/MapboxMapView';
import { createStoreBilling } from '@/services/adapters/storeBilling';

// app.config.ts refuses to build without these settings.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const mapboxAccessToken = process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN ?? '';

const adapters: Adapters = {
  ...deviceAdapters,
  apiUrl,
  billing: createStoreBilling(loadStoreBillingModule()),
  crashReporter: createCrashlyticsReporter(),
  MapView: createMapboxMapView(mapboxAccessToken),
};

registerRootComponent(() => createElement(Root, { adapters }));
