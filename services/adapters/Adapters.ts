import type { ComponentType } from 'react';

import type { Billing } from './Billing';
import type { CrashReporter } from './CrashReporter';
import type { DateTimePickerProps } from './DateTimePicker';
import type { FileStorage } from './fileStorage';
import type { MapViewProps } from './MapView';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';

/** Everything that needs a device, an account or an address. The entry point supplies it. */
export interface Adapters {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  billing: Billing;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  fileStorage: FileStorage;
  MapView: ComponentType<MapViewProps>;
  secureStorage: SecureStorage;
  sharing: Sharing;
}
