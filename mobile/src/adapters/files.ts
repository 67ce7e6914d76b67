import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
// The package's default export of `saveToLibraryAsync` throws.
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy';
import { shareAsync } from 'expo-sharing';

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
  shareImage: (image: PngImage) => Promise<void>;
  shareTextFile: (file: TextFile) => Promise<void>;
  /** Deletes the files that this adapter wrote, and every downloaded image. */
  clearCache: () => Promise<void>;
}

/** Holds the files that other apps read. */
const SHARED_DIRECTORY_NAME = 'shared';

function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/** Returns the file's URI. The file is kept, because Android's share target reads it later. */
function writeCacheFile(name: string, content: string, encoding: 'base64' | 'utf8'): string {
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content, { encoding });
  return file.uri;
}

export const nativeFiles: FilesAdapter = {
  async requestSavePermission() {
    const isWriteOnly = true;
    return (await requestPermissionsAsync(isWriteOnly, [])).granted;
  },
  async saveImage({ name, base64 }) {
    await saveToLibraryAsync(writeCacheFile(name, base64, 'base64'));
  },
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
