import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { FileSharing, SharedFile } from './types';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';
// The pickers and expo-print write into cache directories of their own.
const CACHE_DIRECTORY_NAMES = [
  DOWNLOAD_DIRECTORY_NAME,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
  'Print',
];
const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** Each file gets its own directory, so that it keeps its name and never replaces another. */
export function createDestination(name: string): File {
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  // `File` leaves [, ], | and ^ in a name unencoded, and java.net.URI rejects them.
  return new File(`${directory.uri}/${encodeURIComponent(name)}`);
}

function saveBytes({ name }: SharedFile, bytes: Uint8Array): File {
  const destination = createDestination(name);
  destination.write(bytes);
  return destination;
}

function downloadFile({ name }: SharedFile, url: string, headers: Record<string, string>) {
  return File.downloadFileAsync(url, createDestination(name), { headers });
}

export function shareFile({ uri }: File, mimeType: string): Promise<void> {
  return Sharing.shareAsync(uri, { mimeType });
}

/** Android's share sheet sends ACTION_SEND, which PDF viewers and calendars often do not handle. */
async function openFile(file: File, mimeType: string): Promise<void> {
  if (Platform.OS !== 'android') return shareFile(file, mimeType);
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: file.contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    // No installed app views `mimeType`, but the share sheet can still save the file.
    await shareFile(file, mimeType);
  }
}

export const deviceFileSharing: FileSharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareBytes(file, bytes) {
    await shareFile(saveBytes(file, bytes), file.mimeType);
  },

  async shareDownload(file, url, headers) {
    await shareFile(await downloadFile(file, url, headers), file.mimeType);
  },

  canOpenInViewer: Platform.OS === 'android',

  async openBytes(file, bytes) {
    await openFile(saveBytes(file, bytes), file.mimeType);
  },

  async openDownload(file, url, headers) {
    await openFile(await downloadFile(file, url, headers), file.mimeType);
  },

  deleteLocalFiles() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
