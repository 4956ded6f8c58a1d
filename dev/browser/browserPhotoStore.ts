import { createPhotoStore } from '../../src/adapters/photoStore';

async function convertToDataUrl(uri: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await (await fetch(uri)).blob());
  await new Promise((resolve) => reader.addEventListener('loadend', resolve));
  return String(reader.result);
}

/** sessionStorage survives a reload, and leaves the quota of localStorage to the drafts. */
export function createBrowserPhotoStore(storageSuffix: string) {
  const prefix = `dev.photos${storageSuffix}/`;
  return createPhotoStore({
    savePhoto: async (id, uri) => sessionStorage.setItem(prefix + id, await convertToDataUrl(uri)),
    getPhotoUri: (id) => sessionStorage.getItem(prefix + id) ?? '',
    listPhotoIds: () =>
      Object.keys(sessionStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    deletePhoto: (id) => sessionStorage.removeItem(prefix + id),
  });
}
