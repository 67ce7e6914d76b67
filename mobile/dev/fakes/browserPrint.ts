import type { PrintAdapter } from '@/adapters/print';

/** A page cannot write a PDF, so the document opens in a tab, from which the browser prints it. */
export const browserPrint: PrintAdapter = {
  async sharePdf({ html }) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })), '_blank');
  },
};
