import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import type { FileSharing } from './types';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';
// The pickers copy each chosen file into a cache directory of their own.
const CACHE_DIRECTORY_NAMES = [
  DOWNLOAD_DIRECTORY_NAME,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
];

/** Each file gets its own directory, so that it keeps its name and never replaces another. */
function createDestination(name: string): File {
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  // `File` leaves [, ], | and ^ in a name unencoded, and java.net.URI rejects them.
  return new File(`${directory.uri}/${encodeURIComponent(name)}`);
}

export const deviceFileSharing: FileSharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareBytes({ name, mimeType }, bytes) {
    const destination = createDestination(name);
    destination.write(bytes);
    await Sharing.shareAsync(destination.uri, { mimeType });
  },

  async shareDownload({ name, mimeType }, url, headers) {
    const destination = await File.downloadFileAsync(url, createDestination(name), { headers });
    await Sharing.shareAsync(destination.uri, { mimeType });
  },

  deleteLocalFiles() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
