import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { createDevicePrinter } from '../../src/adapters/printer';
import { nativeModules } from '../support/nativeModules';

const HTML = '<h1>Water off</h1>';
const { print, printToFileAsync } = nativeModules.ExpoPrint;
const printer = createDevicePrinter('');

const buildNativeError = (code: string) => Object.assign(new Error(code), { code });

it.each([
  ['MX', { width: 612, height: 792 }],
  ['FR', { width: 595, height: 842 }],
])('prints on the paper size of region %s', async (regionCode, expectedSize) => {
  jest.mocked(getLocales).mockReturnValueOnce([{ ...getLocales()[0], regionCode }]);

  await printer.printHtml(HTML);

  expect(print.mock.lastCall[0]).toMatchObject({ html: HTML, ...expectedSize });
});

it('resolves when the user cancels the print dialog', async () => {
  print.mockRejectedValue(buildNativeError('ERR_PRINT_INCOMPLETE'));

  await expect(printer.printHtml(HTML)).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  print.mockRejectedValue(buildNativeError('ERR_PRINTING_JOB_FAILED'));

  await expect(printer.printHtml(HTML)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

it('shares a PDF under the given name', async () => {
  const renderedFile = new File(Paths.cache, 'rendered.pdf');
  renderedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: renderedFile.uri });

  await printer.sharePdf('Water off.pdf', HTML);

  expect(nativeModules.ExpoSharing.shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/Water%20off\.pdf$/),
    { mimeType: 'application/pdf' },
  );
});
