import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { removeMetadata } from './filePicker';
import type { PhotoSource, PhotoStore } from './types';

/** Sharp when zoomed on a phone, and small enough for a slow connection. */
const MAX_SIDE_LENGTH = 2560;

type PhotoFiles = Pick<PhotoStore, 'getPhotoUri' | 'listPhotoIds' | 'deletePhoto'> & {
  savePhoto(id: string, temporaryUri: string): Promise<void>;
};

function launchPicker(source: PhotoSource, maxCount: number) {
  if (source === 'camera') return ImagePicker.launchCameraAsync();
  return ImagePicker.launchImageLibraryAsync({
    allowsMultipleSelection: maxCount > 1,
    orderedSelection: true,
    selectionLimit: maxCount,
  });
}

export function createPhotoStore({ savePhoto, ...photoFiles }: PhotoFiles): PhotoStore {
  async function saveAssets(assets: ImagePicker.ImagePickerAsset[] | null, maxCount: number) {
    const photos = [];
    // Older Android pickers ignore `selectionLimit`.
    for (const asset of assets?.slice(0, maxCount) ?? []) {
      const id = randomUUID();
      await savePhoto(id, (await removeMetadata(asset, MAX_SIDE_LENGTH)).uri);
      const { width, height } = asset;
      photos.push({ id, width, height, description: '', isLocal: true });
    }
    return photos;
  }

  return {
    ...photoFiles,

    requestCameraPermission: async () =>
      (await ImagePicker.requestCameraPermissionsAsync()).granted,

    async pickPhotos(source, maxCount) {
      const { assets } = await launchPicker(source, maxCount);
      return saveAssets(assets, maxCount);
    },

    async recoverPhotos(maxCount) {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? saveAssets(result.assets, maxCount) : [];
    },
  };
}

/** Uses the document directory, because the system may empty the cache while a draft waits. */
export function createDevicePhotoStore(storageSuffix: string): PhotoStore {
  const getDirectory = () => new Directory(Paths.document, `photos${storageSuffix}`);
  const getFile = (id: string) => new File(getDirectory(), id);

  return createPhotoStore({
    async savePhoto(id, temporaryUri) {
      getDirectory().create({ idempotent: true });
      await new File(temporaryUri).move(getFile(id));
    },
    getPhotoUri: (id) => getFile(id).uri,
    listPhotoIds() {
      const directory = getDirectory();
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    deletePhoto: (id) => getFile(id).delete(),
  });
}
