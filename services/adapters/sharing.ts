import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

/** The system share sheet. */
export interface Sharing {
  shareFile: (file: { name: string; mimeType: string; content: string }) => Promise<void>;
  shareLink: (link: { title: string; url: string }) => Promise<void>;
}

export const deviceSharing: Sharing = {
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  async shareLink({ title, url }) {
    // Android ignores `url`.
    await Share.share(Platform.OS === 'ios' ? { title, url } : { title, message: url });
  },
};
