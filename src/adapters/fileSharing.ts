import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { createDestination, deleteLocalFiles, deleteTemporaryFiles } from './localFiles';
import type { FileSharing, SharedFile } from './types';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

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

export function createDeviceFileSharing(storageSuffix: string): FileSharing {
  function saveBytes({ name }: SharedFile, bytes: Uint8Array): File {
    const destination = createDestination(storageSuffix, name);
    destination.write(bytes);
    return destination;
  }

  function downloadFile({ name }: SharedFile, url: string, headers: Record<string, string>) {
    return File.downloadFileAsync(url, createDestination(storageSuffix, name), { headers });
  }

  return {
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

    deleteLocalFiles: () => deleteLocalFiles(storageSuffix),
    deleteTemporaryFiles,
  };
}
