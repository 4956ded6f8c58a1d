import { File, Paths } from 'expo-file-system';
import { createDeviceFilePicker } from '../../src/adapters/filePicker';
import { nativeModules } from '../support/nativeModules';

const { getDocumentAsync } = nativeModules.ExpoDocumentPicker;
const { launchImageLibraryAsync } = nativeModules.ExponentImagePicker;
const filePicker = createDeviceFilePicker('');

function writeCacheFile(name: string): string {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(10));
  return file.uri;
}

function choosePhoto(photo: object) {
  const assets = [{ uri: 'file:///original', width: 4, height: 3, ...photo }];
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
}

beforeEach(() => {
  const image = {
    saveAsync: async ({ format = '' }) => ({ uri: writeCacheFile(`encoded.${format}`) }),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  nativeModules.ExpoImageManipulator.manipulate.mockReturnValue(context);
});

it('returns no documents when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickDocuments()).toEqual([]);
});

it('returns no photos when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickPhotos()).toEqual([]);
});

it('gives a document without a MIME type the generic one', async () => {
  const assets = [{ uri: writeCacheFile('notes'), name: 'notes' }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });

  expect(await filePicker.pickDocuments()).toMatchObject([{ type: 'application/octet-stream' }]);
});

it('returns a re-encoded JPEG instead of the original photo', async () => {
  choosePhoto({ uri: 'file:///original.heic', fileName: 'Leak.HEIC' });

  expect(await filePicker.pickPhotos()).toMatchObject([
    {
      uri: expect.stringMatching(/encoded\.jpeg$/),
      name: 'Leak.jpg',
      type: 'image/jpeg',
      sizeBytes: 10,
    },
  ]);
});

it.each(['image/png', 'image/gif', 'image/webp'])(
  'keeps the transparency of %s in a PNG',
  async (mimeType) => {
    choosePhoto({ fileName: 'Logo', mimeType });

    expect(await filePicker.pickPhotos()).toMatchObject([{ name: 'Logo.png', type: 'image/png' }]);
  },
);
