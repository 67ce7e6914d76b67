import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { startActivityAsync } from 'expo-intent-launcher';
// The package's default export of `saveToLibraryAsync` throws.
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

export interface PngImage {
  name: string;
  base64: string;
}

interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FilesAdapter {
  /** Asks to add photos, not to read them. Returns false when the user refuses. */
  requestSavePermission: () => Promise<boolean>;
  saveImage: (image: PngImage) => Promise<void>;
  saveVideo: (uri: string) => Promise<void>;
  shareImage: (image: PngImage) => Promise<void>;
  shareTextFile: (file: TextFile) => Promise<void>;
  /** Avoids the phone's browser, which would keep an ID document in its history or downloads. */
  openPdf: (url: string) => Promise<unknown>;
  /** Deletes the files that this adapter wrote, and every downloaded image. */
  clearCache: () => Promise<void>;
}

/** Holds the files that other apps read. */
const SHARED_DIRECTORY_NAME = 'shared';
const FLAG_GRANT_READ_URI_PERMISSION = 1;

function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/** Returns the file's URI. The file is kept, because Android's share target reads it later. */
export function writeCacheFile(name: string, content: string, encoding: 'base64' | 'utf8'): string {
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content, { encoding });
  return file.uri;
}

async function openPdfOnAndroid(url: string): Promise<void> {
  // A viewer can still read a file after its activity has returned, so the next PDF deletes it.
  deleteSharedFiles();
  // A viewer may cache a document by its URI, and two documents can have the same name.
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  const file = await File.downloadFileAsync(url, directory);
  await startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    type: 'application/pdf',
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

export const nativeFiles: FilesAdapter = {
  // The in-app browser draws a PDF only on iOS.
  openPdf: (url) => (Platform.OS === 'android' ? openPdfOnAndroid(url) : openBrowserAsync(url)),
  async requestSavePermission() {
    const isWriteOnly = true;
    return (await requestPermissionsAsync(isWriteOnly, [])).granted;
  },
  async saveImage({ name, base64 }) {
    await saveToLibraryAsync(writeCacheFile(name, base64, 'base64'));
  },
  saveVideo: saveToLibraryAsync,
  async shareImage({ name, base64 }) {
    const uri = writeCacheFile(name, base64, 'base64');
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
  async shareTextFile({ name, mimeType, text }) {
    await shareAsync(writeCacheFile(name, text, 'utf8'), { mimeType });
  },
  async clearCache() {
    deleteSharedFiles();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
