import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { Root } from '@/Root';
import type { Adapters } from '@/services/adapters/Adapters';
import { deviceAdapters } from '@/services/adapters/deviceAdapters';

import { browserAdapters } from './adapters/browserAdapters';
import { consoleCrashReporter } from './adapters/consoleCrashReporter';
import { fakeBilling } from './adapters/fakeBilling';
import { DevMapView } from './adapters/map/DevMapView';
import { DevControl } from './control/DevControl';
import { getDevServerUrl } from './getDevServerUrl';
import { PhoneFrame } from './PhoneFrame';

const isBrowser = Platform.OS === 'web';

const adapters: Adapters = {
  ...(isBrowser ? browserAdapters : deviceAdapters),
  apiUrl: getDevServerUrl(),
  billing: fakeBilling,
  crashReporter: consoleCrashReporter,
  MapView: DevMapView,
};

function DevApp() {
  return (
    <PhoneFrame>
      <DevControl>
        <Root adapters={adapters} />
      </DevControl>
    </PhoneFrame>
  );
}

registerRootComponent(DevApp);
