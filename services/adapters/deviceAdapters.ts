import { DeviceDateTimePicker } from './DateTimePicker';
import { deviceFileStorage } from './fileStorage';
import { deviceSecureStorage } from './secureStorage';
import { deviceSharing } from './sharing';

/** The adapters that need only a phone, and no key or store account. */
export const deviceAdapters = {
  DateTimePicker: DeviceDateTimePicker,
  fileStorage: deviceFileStorage,
  secureStorage: deviceSecureStorage,
  sharing: deviceSharing,
};
