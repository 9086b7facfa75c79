import { proUser, signInAs } from '@/test/session';

import { saveLastCamera, useMapSettingsStore } from './map';
import { endSession } from './session';

test('signing out forgets where the map was', () => {
  signInAs(proUser);
  saveLastCamera({ lat: 34.5, lon: -86.1, zoom: 14 });

  endSession();

  expect(useMapSettingsStore.getState().lastCamera).toBeNull();
});
