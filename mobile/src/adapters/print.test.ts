import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { writeCacheFile } from './files';
import { nativePrint } from './print';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: async () => ({ uri: 'file:///Print/1.pdf' }) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('./files', () => ({ writeCacheFile: jest.fn() }));

const DOCUMENT = { name: 'receipt.pdf', html: '<p>฿600</p>' };
const deletePrintedFile = jest.fn();

beforeEach(() => {
  File.mockImplementation(() => ({ base64: async () => 'JVBERi0=', delete: deletePrintedFile }));
  writeCacheFile.mockImplementation((name) => `file:///shared/${name}`);
});

it('shares the PDF under its own name', async () => {
  await nativePrint.sharePdf(DOCUMENT);

  expect(shareAsync).toHaveBeenCalledWith('file:///shared/receipt.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

it('leaves no copy outside the directory that sign-out clears', async () => {
  await nativePrint.sharePdf(DOCUMENT);

  expect(deletePrintedFile).toHaveBeenCalled();
});
