import type { MediaPickerAdapter, PickRequest } from '@/adapters/mediaPicker';
import { convertPhoto } from '@/adapters/photoConversion';
import { MIME_TYPE_FILTERS } from '@/constants/media';
import { getMediaKind, type LocalFile } from '@/utils/media';

function readBrowserFile(file: File): LocalFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type,
    kind: getMediaKind(file.type),
    sizeBytes: file.size,
    durationSeconds: null,
  };
}

function openFileChooser({ kinds, maxCount }: PickRequest): Promise<LocalFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = kinds.map((kind) => MIME_TYPE_FILTERS[kind]).join(',');
  input.multiple = maxCount > 1;

  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? [], readBrowserFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Opens the browser's file chooser for every source, the camera included. */
export const browserMediaPicker: MediaPickerAdapter = {
  pickFiles: openFileChooser,
  convertPhoto,
  persistFile: async (file) => file,
  resolveFileUri: (uri) => uri,
  releaseFile: (uri) => URL.revokeObjectURL(uri),
  async buildFormData({ uri, name }) {
    const response = await fetch(uri);
    const formData = new FormData();
    formData.append('file', await response.blob(), name);
    return formData;
  },
};
