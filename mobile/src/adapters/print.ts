import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { writeCacheFile } from './files';

export interface PrintAdapter {
  /** Lays out `html` on A4 pages and offers the PDF, named `name`, in the share sheet. */
  sharePdf: (document: { name: string; html: string }) => Promise<void>;
}

const A4_POINTS = { width: 595, height: 842 };
// iOS ignores the margin of `@page`, and Android ignores this option.
const IOS_MARGINS = { top: 48, right: 48, bottom: 48, left: 48 };

/** The phone's web view shapes Thai and Arabic with the system fonts. */
export const nativePrint: PrintAdapter = {
  async sharePdf({ name, html }) {
    const { uri } = await printToFileAsync({ html, margins: IOS_MARGINS, ...A4_POINTS });
    // The printed file has a random name, and sign-out would not delete it.
    const printedFile = new File(uri);
    const sharedUri = writeCacheFile(name, await printedFile.base64(), 'base64');
    printedFile.delete();
    await shareAsync(sharedUri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
