import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Svg } from 'react-native-svg';

import type { PngImage } from '@/adapters/files';
import { getAdapters } from '@/adapters/registry';

import { useSaveImageMutation } from './useSaveImage';

export interface QrImageControls {
  setQrSvg: (svg: Svg | null) => void;
  saveMutation: UseMutationResult<void, Error, void>;
  shareMutation: UseMutationResult<void, Error, void>;
}

/** Saves or shares, as a PNG, the QR that is passed to `setQrSvg`. */
export function useQrImage(fileName: string, savedMessage: string): QrImageControls {
  const [qrSvg, setQrSvg] = useState<Svg | null>(null);
  const { files } = getAdapters();

  async function captureImage(): Promise<PngImage> {
    if (!qrSvg) throw new Error(`The QR of fileName=${fileName} is not mounted`);
    const base64 = await new Promise<string>((resolve) => qrSvg.toDataURL(resolve));
    return { name: fileName, base64 };
  }

  return {
    setQrSvg,
    saveMutation: useSaveImageMutation(captureImage, savedMessage),
    shareMutation: useMutation({ mutationFn: async () => files.shareImage(await captureImage()) }),
  };
}
