import { TextInput } from 'react-native';

import type { Adapters } from '@/services/adapters/Adapters';
import type { DateTimePickerProps } from '@/services/adapters/DateTimePicker';
import type { SecureStorage } from '@/services/adapters/secureStorage';

import { createTestBilling } from './createTestBilling';
import { TestMapView } from './TestMapView';

/** Tests choose a value by typing an ISO timestamp into the input labelled "Picker". */
function TestDateTimePicker({ value, onChange }: DateTimePickerProps) {
  return (
    <TextInput
      accessibilityLabel="Picker"
      value={value.toISOString()}
      onChangeText={(timestamp) => {
        onChange(new Date(timestamp));
      }}
    />
  );
}

function createMemoryStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    removeItem: (key) => Promise.resolve(void items.delete(key)),
  };
}

export function createTestAdapters(overrides: Partial<Adapters> = {}): Adapters {
  return {
    // Port 0 cannot be connected to, so a test without a fake server is offline.
    apiUrl: 'http://127.0.0.1:0',
    billing: createTestBilling(),
    crashReporter: { recordError: jest.fn() },
    DateTimePicker: TestDateTimePicker,
    fileStorage: {
      saveFile: jest.fn((_sourceUri: string, name: string) => Promise.resolve(`file:///documents/${name}`)),
      readFile: jest.fn(() => Promise.resolve(new Blob(['photo'], { type: 'image/jpeg' }))),
      deleteFile: jest.fn(() => Promise.resolve()),
    },
    MapView: TestMapView,
    secureStorage: createMemoryStorage(),
    sharing: { shareFile: jest.fn(() => Promise.resolve()), shareLink: jest.fn(() => Promise.resolve()) },
    ...overrides,
  };
}
