import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FileStorage } from '@/services/adapters/fileStorage';
import type { SecureStorage } from '@/services/adapters/secureStorage';
import type { Sharing } from '@/services/adapters/sharing';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';

const secureStorage: SecureStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

const readFile = async (uri: string) => (await fetch(uri)).blob();

// A data URI carries its own content, so it survives a reload wherever the app stores it.
const fileStorage: FileStorage = {
  readFile,
  async saveFile(sourceUri) {
    const blob = await readFile(sourceUri);
    const bytes = new Uint8Array(await blob.arrayBuffer());
    return `data:${blob.type};base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
  },
  deleteFile: () => Promise.resolve(),
};

const sharing: Sharing = {
  shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    return Promise.resolve();
  },
  shareLink({ url }) {
    window.open(url, '_blank');
    return Promise.resolve();
  },
};

/** Browser replacements for `deviceAdapters`. */
export const browserAdapters = { DateTimePicker: BrowserDateTimePicker, fileStorage, secureStorage, sharing };
