import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { FilePicker, PickedFile } from './types';

type LocalFile = { uri: string; name: string; type: string };

declare global {
  interface FormData {
    /** React Native streams a part that has a `uri` from disk. */
    append(name: string, value: LocalFile): void;
  }
}

const JPEG_QUALITY = 0.9;

/** Encodes the pixels again, which drops the location and all other metadata. */
async function removeMetadata(photo: ImagePicker.ImagePickerAsset): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(photo.uri);
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  const baseName = (photo.fileName ?? 'photo').replace(/\.\w+$/, '');
  return { uri, name: `${baseName}.jpg`, type: 'image/jpeg' };
}

export function createFilePicker(openFile: (file: LocalFile) => Promise<PickedFile>): FilePicker {
  return {
    async pickDocuments() {
      const { assets } = await DocumentPicker.getDocumentAsync({ multiple: true });
      const files = (assets ?? []).map(({ uri, name, mimeType }) => ({
        uri,
        name,
        type: mimeType || 'application/octet-stream',
      }));
      return Promise.all(files.map(openFile));
    },

    async pickPhotos() {
      const { assets } = await ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: true,
      });
      const files = [];
      // One at a time, because a decoded photo takes tens of megabytes.
      for (const photo of assets ?? []) files.push(await openFile(await removeMetadata(photo)));
      return files;
    },
  };
}

export const deviceFilePicker = createFilePicker(async (file) => ({
  name: file.name,
  sizeBytes: new File(file.uri).size,
  buildFormData() {
    const formData = new FormData();
    formData.append('file', file);
    return formData;
  },
}));
