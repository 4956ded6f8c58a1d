import { Directory, Paths } from 'expo-file-system';
import { createDeviceFileSharing } from '../../src/adapters/fileSharing';
import { nativeModules } from '../support/nativeModules';

const FILE = { name: 'Bylaws.pdf', mimeType: 'application/pdf' };
const FILE_URL = 'https://convoca.example/files/bylaws';
const HEADERS = { Authorization: 'Bearer token-1' };
const { shareAsync } = nativeModules.ExpoSharing;
const { downloadFileAsync } = nativeModules.FileSystem;
const fileSharing = createDeviceFileSharing('');

async function shareFile(name: string): Promise<string> {
  await fileSharing.shareBytes({ ...FILE, name }, new Uint8Array(1));
  return shareAsync.mock.lastCall[0];
}

it.each([
  ['محضر.pdf', '%D9%85%D8%AD%D8%B6%D8%B1.pdf'],
  ['Réunion 100%.pdf', 'R%C3%A9union%20100%25.pdf'],
  ['Minutes [draft] #2.pdf', 'Minutes%20%5Bdraft%5D%20%232.pdf'],
])('percent-encodes %s once in the shared URI', async (name, expectedSegment) => {
  const uri = await shareFile(name);

  expect(uri.split('/').at(-1)).toBe(expectedSegment);
});

it('gives two files of one name different URIs', async () => {
  expect(await shareFile('Minutes.pdf')).not.toBe(await shareFile('Minutes.pdf'));
});

it('passes the headers to the native download', async () => {
  downloadFileAsync.mockImplementation(async (_url, destination) => destination.uri);

  await fileSharing.shareDownload(FILE, FILE_URL, HEADERS);

  expect(downloadFileAsync.mock.lastCall[2]).toEqual({ headers: HEADERS });
});

it.each(['shareDownload', 'openDownload'] as const)(
  '%s rejects, and shares nothing, when the download answers 500',
  async (methodName) => {
    downloadFileAsync.mockRejectedValue(new Error('response has status: 500'));

    await expect(fileSharing[methodName](FILE, FILE_URL, HEADERS)).rejects.toThrow('500');

    expect(shareAsync).not.toHaveBeenCalled();
  },
);

it.each([
  ['deleteLocalFiles', 'downloads'],
  ['deleteTemporaryFiles', 'DocumentPicker'],
  ['deleteTemporaryFiles', 'ImagePicker'],
  ['deleteTemporaryFiles', 'ImageManipulator'],
  ['deleteTemporaryFiles', 'Print'],
] as const)('%s deletes the cache directory %s', (methodName, name) => {
  const directory = new Directory(Paths.cache, name);
  directory.create({ idempotent: true, intermediates: true });

  fileSharing[methodName]();

  expect(directory.exists).toBe(false);
});
