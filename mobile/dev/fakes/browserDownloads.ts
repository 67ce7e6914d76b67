import type { FilesAdapter, PngImage } from '@/adapters/files';

function downloadFile(name: string, url: string): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = url;
  link.click();
}

async function downloadImage({ name, base64 }: PngImage): Promise<void> {
  downloadFile(name, `data:image/png;base64,${base64}`);
}

/** A browser has no photo library or share sheet, so every file is downloaded. */
export const browserDownloads: FilesAdapter = {
  requestSavePermission: async () => true,
  saveImage: downloadImage,
  saveVideo: async (uri) => downloadFile('video.webm', uri),
  shareImage: downloadImage,
  openPdf: async (url) => window.open(url, '_blank', 'noopener'),
  clearCache: async () => {},
  async shareTextFile({ name, mimeType, text }) {
    downloadFile(name, URL.createObjectURL(new Blob([text], { type: mimeType })));
  },
};
