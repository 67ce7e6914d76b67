import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getAdapters } from '@/adapters/registry';

/** Takes the absolute URL of the PDF. */
export function useOpenPdfMutation(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (url) => getAdapters().files.openPdf(url) });
}
