import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { createFilePicker } from '../../src/adapters/filePicker';
import { createDeviceFileSharing } from '../../src/adapters/fileSharing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const image = {
    saveAsync: async ({ format = '' }) => ({ uri: `file:///encoded.${format}` }),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, release: jest.fn() };
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: () => context },
  };
});

describe('fileSharing', () => {
  const deviceFileSharing = createDeviceFileSharing('');

  async function shareFile(name: string) {
    await deviceFileSharing.shareBytes({ name, mimeType: 'application/pdf' }, new Uint8Array(1));
    return jest.mocked(shareAsync).mock.lastCall?.[0];
  }

  it.each([
    ['محضر.pdf', '%D9%85%D8%AD%D8%B6%D8%B1.pdf'],
    ['Réunion 100%.pdf', 'R%C3%A9union%20100%25.pdf'],
    ['Minutes [draft] #2.pdf', 'Minutes%20%5Bdraft%5D%20%232.pdf'],
  ])('percent-encodes %s once in the shared URI', async (name, expectedSegment) => {
    const uri = await shareFile(name);

    expect(uri?.split('/').at(-1)).toBe(expectedSegment);
  });

  it('gives two files of one name different URIs', async () => {
    expect(await shareFile('Minutes.pdf')).not.toBe(await shareFile('Minutes.pdf'));
  });

  it.each(['downloads', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'])(
    'deletes the cache directory %s',
    (name) => {
      const directory = new Directory(Paths.cache, name);
      directory.create({ idempotent: true, intermediates: true });

      deviceFileSharing.deleteLocalFiles();

      expect(directory.exists).toBe(false);
    },
  );
});

describe('filePicker', () => {
  const filePicker = createFilePicker({
    retainFile: async (uri) => ({ uri, sizeBytes: 10 }),
    buildFormData: jest.fn(),
  });

  it('returns no documents when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickDocuments()).toEqual([]);
  });

  it('gives a document without a MIME type the generic one', async () => {
    const assets = [{ uri: 'file:///notes', name: 'notes', lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

    expect(await filePicker.pickDocuments()).toMatchObject([{ type: 'application/octet-stream' }]);
  });

  it('opens a re-encoded JPEG instead of the original photo', async () => {
    const assets = [{ uri: 'file:///original.heic', fileName: 'Leak.HEIC', width: 4, height: 3 }];
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

    expect(await filePicker.pickPhotos()).toEqual([
      { uri: 'file:///encoded.jpeg', name: 'Leak.jpg', type: 'image/jpeg', sizeBytes: 10 },
    ]);
  });

  it.each(['image/png', 'image/gif', 'image/webp'])(
    'keeps the transparency of %s in a PNG',
    async (mimeType) => {
      const assets = [{ uri: 'file:///original', fileName: 'Logo', mimeType, width: 4, height: 3 }];
      jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

      expect(await filePicker.pickPhotos()).toEqual([
        { uri: 'file:///encoded.png', name: 'Logo.png', type: 'image/png', sizeBytes: 10 },
      ]);
    },
  );
});
