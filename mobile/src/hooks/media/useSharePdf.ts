import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getAdapters } from '@/adapters/registry';
import { useLanguage } from '@/store/language';
import { type PrintedDocument, renderDocumentHtml } from '@/utils/printedDocuments';

interface PdfFile {
  name: string;
  document: PrintedDocument;
}

export function useSharePdfMutation(): UseMutationResult<void, Error, PdfFile> {
  const language = useLanguage();
  return useMutation({
    mutationFn: ({ name, document }) =>
      getAdapters().print.sharePdf({ name, html: renderDocumentHtml(document, language) }),
  });
}
