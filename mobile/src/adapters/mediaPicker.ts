import * as DocumentPicker from 'expo-document-picker';
import { cacheDirectory, copyAsync, deleteAsync, documentDirectory } from 'expo-file-system/legacy';
import * as ImagePicker from 'expo-image-picker';

import type { MediaKind } from '@/api/generated';
import { MIME_TYPE_FILTERS } from '@/constants/media';
import { SECOND_MS } from '@/utils/dates';
import { getMediaKind, type LocalFile } from '@/utils/media';

import { convertPhoto, type Photo } from './photoConversion';

export interface PickRequest {
  source: 'camera' | 'library' | 'files';
  kinds: MediaKind[];
  maxCount: number;
  hasSquareCrop: boolean;
}

export interface MediaPickerAdapter {
  /** Resolves to no files when the user cancels. The camera needs its permission first. */
  pickFiles: (request: PickRequest) => Promise<LocalFile[]>;
  /** Replaces a picked photo with one that is within the upload limits. */
  convertPhoto: typeof convertPhoto;
  /** Moves a picked file out of the cache, which the system may clear at any time. */
  persistFile: (file: LocalFile) => Promise<LocalFile>;
  /** A persisted file's URI is relative, because iOS moves the app's directories in an update. */
  resolveFileUri: (uri: string) => string;
  /** Deletes the app's copy of a picked file, so that no ID document stays on the phone. */
  releaseFile: (uri: string) => void;
  /** Returns a multipart body with `file` in its `file` field. */
  buildFormData: (file: LocalFile) => Promise<FormData>;
}

const UNKNOWN_MIME_TYPE = 'application/octet-stream';
const URI_SCHEME = /^\w+:/;

function getBaseName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

function readMediaAsset(asset: ImagePicker.ImagePickerAsset): LocalFile {
  return {
    uri: asset.uri,
    name: asset.fileName ?? getBaseName(asset.uri),
    mimeType: asset.mimeType ?? UNKNOWN_MIME_TYPE,
    kind: asset.type === 'video' ? 'video' : 'photo',
    sizeBytes: asset.fileSize ?? null,
    durationSeconds: asset.duration ? asset.duration / SECOND_MS : null,
  };
}

function readDocumentAsset(asset: DocumentPicker.DocumentPickerAsset): LocalFile {
  const mimeType = asset.mimeType ?? UNKNOWN_MIME_TYPE;
  return {
    uri: asset.uri,
    name: asset.name,
    mimeType,
    kind: getMediaKind(mimeType),
    sizeBytes: asset.size ?? null,
    durationSeconds: null,
  };
}

async function pickDocuments({ kinds, maxCount }: PickRequest): Promise<LocalFile[]> {
  const { assets } = await DocumentPicker.getDocumentAsync({
    type: kinds.map((kind) => MIME_TYPE_FILTERS[kind]),
    multiple: maxCount > 1,
  });
  return assets?.map(readDocumentAsset) ?? [];
}

async function pickPhotosAndVideos(request: PickRequest): Promise<LocalFile[]> {
  // The system's library picker runs outside the app, so it needs no permission.
  const launchPicker =
    request.source === 'camera'
      ? ImagePicker.launchCameraAsync
      : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launchPicker({
    mediaTypes: request.kinds
      .filter((kind) => kind !== 'pdf')
      .map((kind) => (kind === 'video' ? 'videos' : 'images')),
    allowsEditing: request.hasSquareCrop,
    aspect: [1, 1],
    allowsMultipleSelection: request.maxCount > 1,
    selectionLimit: request.maxCount,
    // A minute of an iPhone's original video can exceed the size limit, and is HEVC.
    videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
  });
  return assets?.map(readMediaAsset) ?? [];
}

function resolveFileUri(uri: string): string {
  return URI_SCHEME.test(uri) ? uri : `${documentDirectory}${uri}`;
}

function releaseFile(uri: string): void {
  const absoluteUri = resolveFileUri(uri);
  // Any other URI is the user's original.
  const isAppFile = [cacheDirectory, documentDirectory].some(
    (directory) => directory !== null && absoluteUri.startsWith(directory),
  );
  if (isAppFile) deleteAsync(absoluteUri, { idempotent: true }).catch(console.warn);
}

async function persistFile(file: LocalFile): Promise<LocalFile> {
  // The pickers and `convertPhoto` give each file a unique name.
  const relativeUri = getBaseName(file.uri);
  await copyAsync({ from: file.uri, to: resolveFileUri(relativeUri) });
  releaseFile(file.uri);
  return { ...file, uri: relativeUri };
}

async function replacePhoto(photo: Photo): Promise<LocalFile> {
  let convertedPhoto: LocalFile | undefined;
  try {
    convertedPhoto = await convertPhoto(photo);
    return convertedPhoto;
  } finally {
    if (convertedPhoto?.uri !== photo.uri) releaseFile(photo.uri);
  }
}

export const nativeMediaPicker: MediaPickerAdapter = {
  pickFiles: (request) =>
    request.source === 'files' ? pickDocuments(request) : pickPhotosAndVideos(request),
  convertPhoto: replacePhoto,
  persistFile,
  resolveFileUri,
  releaseFile,
  async buildFormData({ uri, name, mimeType }) {
    const formData = new FormData();
    // @ts-expect-error React Native streams a { uri, name, type } part, which the DOM types lack.
    formData.append('file', { uri: resolveFileUri(uri), name, type: mimeType });
    return formData;
  },
};
