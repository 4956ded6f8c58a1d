import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { createDeviceFilePicker } from '../../src/adapters/filePicker';
import { deleteLocalFiles } from '../../src/adapters/localFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ SaveFormat: {} }));

async function pickDocument(storageSuffix: string): Promise<File> {
  const pickerCopy = new File(Paths.cache, 'DocumentPicker', 'copy.pdf');
  pickerCopy.create({ intermediates: true });
  const assets = [{ uri: pickerCopy.uri, name: 'Lease.pdf', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  const [pickedFile] = await createDeviceFilePicker(storageSuffix).pickDocuments();
  return new File(pickedFile?.uri ?? '');
}

it('deletes a picked file with the files of its own server', async () => {
  const file = await pickDocument('.elm');

  deleteLocalFiles('.elm');

  expect(file.exists).toBe(false);
});

it("keeps a picked file when another server's files are deleted", async () => {
  const file = await pickDocument('.elm');

  deleteLocalFiles('');

  expect(file.exists).toBe(true);
});
