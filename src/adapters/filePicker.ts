import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createDestination } from './localFiles';
import type { FilePicker, PickedFile } from './types';

type LocalFile = Omit<PickedFile, 'sizeBytes'>;

declare global {
  interface FormData {
    /** React Native streams a part that has a `uri` from disk. */
    append(name: string, value: LocalFile): void;
  }
}

const JPEG_ENCODING = { format: SaveFormat.JPEG, compress: 0.9, extension: 'jpg' };
const PNG_ENCODING = { format: SaveFormat.PNG, compress: 1, extension: 'png' };
/** JPEG would turn the transparent pixels of these formats black. */
const ALPHA_FORMAT = /(png|gif|webp|avif|tiff?)$/i;

/** Encodes the pixels again, which drops the location and all other metadata. */
export async function removeMetadata(
  photo: ImagePicker.ImagePickerAsset,
  maxSideLength = Infinity,
): Promise<LocalFile> {
  const mayHaveAlpha = ALPHA_FORMAT.test(photo.mimeType ?? photo.uri);
  const { format, compress, extension } = mayHaveAlpha ? PNG_ENCODING : JPEG_ENCODING;
  const context = ImageManipulator.manipulate(photo.uri);
  if (Math.max(photo.width, photo.height) > maxSideLength) {
    context.resize(
      photo.width > photo.height ? { width: maxSideLength } : { height: maxSideLength },
    );
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format, compress });
  image.release();
  context.release();
  const baseName = (photo.fileName ?? 'photo').replace(/\.\w+$/, '');
  return { uri, name: `${baseName}.${extension}`, type: `image/${format}` };
}

type FileAccess = Pick<FilePicker, 'buildFormData'> & {
  /** Moves a picked file to where it stays until its session ends. */
  retainFile(uri: string): Promise<Pick<PickedFile, 'uri' | 'sizeBytes'>>;
};

export function createFilePicker({ retainFile, buildFormData }: FileAccess): FilePicker {
  const buildPickedFile = async (file: LocalFile) => ({ ...file, ...(await retainFile(file.uri)) });

  return {
    buildFormData,

    async pickDocuments(options = { multiple: true }) {
      const { assets } = await DocumentPicker.getDocumentAsync(options);
      const files = (assets ?? []).map(({ uri, name, mimeType }) => ({
        uri,
        name,
        type: mimeType || 'application/octet-stream',
      }));
      return Promise.all(files.map(buildPickedFile));
    },

    async pickPhotos() {
      const { assets } = await ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: true,
      });
      const files = [];
      // One at a time, because a decoded photo takes tens of megabytes.
      for (const photo of assets ?? []) {
        files.push(await buildPickedFile(await removeMetadata(photo)));
      }
      return files;
    },
  };
}

export function createDeviceFilePicker(storageSuffix: string): FilePicker {
  return createFilePicker({
    async retainFile(uri) {
      const file = new File(uri);
      const destination = createDestination(storageSuffix, file.name);
      await file.move(destination);
      return { uri: destination.uri, sizeBytes: destination.size };
    },
    async buildFormData({ uri, name, type }) {
      const formData = new FormData();
      formData.append('file', { uri, name, type });
      return formData;
    },
  });
}
