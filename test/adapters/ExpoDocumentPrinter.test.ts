import { Asset } from 'expo-asset';
import { printAsync } from 'expo-print';

import { ExpoDocumentPrinter } from '../../src/adapters/ExpoDocumentPrinter';

jest.mock('expo-asset', () => ({
  Asset: jest.fn(({ uri }) => ({
    // The native module returns a file URI unchanged and copies a resource to a file.
    downloadAsync: async () => ({ localUri: uri === 'assets_cat' ? 'file:///cat.webp' : uri }),
  })),
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    async base64() {
      if (uri !== 'file:///cat.webp') throw new Error(`No file at uri "${uri}"`);
      return 'UklGRg==';
    },
  })),
}));

const printer = new ExpoDocumentPrinter();

test.each([
  ['a file in the iOS bundle', 'file:///cat.webp'],
  ['an Android drawable that is marked as downloaded', 'assets_cat'],
])('encodes %s as a data URI', async (_, uri) => {
  const asset = { type: 'webp', uri, localUri: uri, downloadAsync: async () => asset };
  Asset.fromModule = () => asset;

  expect(await printer.loadImageDataUri(1)).toBe('data:image/webp;base64,UklGRg==');
});

test('opens the print dialog with the document', async () => {
  await printer.printHtml('<p>cat</p>');

  expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<p>cat</p>' }));
});

test('resolves when the print dialog is dismissed', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printer.printHtml('<p>cat</p>')).resolves.toBeUndefined();
});

test('rejects when printing fails', async () => {
  const error = { code: 'ERR_PRINTING_JOB_FAILED' };
  jest.mocked(printAsync).mockRejectedValueOnce(error);

  await expect(printer.printHtml('<p>cat</p>')).rejects.toBe(error);
});
