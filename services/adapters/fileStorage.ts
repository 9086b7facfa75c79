import { File, Paths } from 'expo-file-system';

/** Files that must outlive the cache directory, such as photos waiting for upload. */
export interface FileStorage {
  /** Copies `sourceUri` to permanent storage and returns the URI of the copy. */
  saveFile: (sourceUri: string, name: string) => Promise<string>;
  /** Returns a saved file as a `FormData` part. Rejects when the file is missing. */
  readFile: (uri: string) => Promise<Blob>;
  /** Returns the current URI of a saved file, for an image source. Absent where files never move. */
  resolveUri?: (uri: string) => string;
  /** Does nothing when the file is missing. */
  deleteFile: (uri: string) => Promise<void>;
}

// iOS moves the app's container on an update, so only the name in a stored URI stays valid.
const resolveFile = (uri: string) => new File(Paths.document, Paths.basename(uri));

export const deviceFileStorage: FileStorage = {
  async saveFile(sourceUri, name) {
    const file = new File(Paths.document, name);
    await new File(sourceUri).copy(file);
    return file.uri;
  },
  readFile(uri) {
    const file = resolveFile(uri);
    return file.exists ? Promise.resolve(file) : Promise.reject(new Error(`file ${uri} does not exist`));
  },
  resolveUri(uri) {
    const file = resolveFile(uri);
    return file.exists ? file.uri : uri;
  },
  deleteFile(uri) {
    const file = resolveFile(uri);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
};
