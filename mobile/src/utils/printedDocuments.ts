import type { Language } from '@/api/generated';
import { getLanguageDirection } from '@/constants/languages';
import { COLORS } from '@/constants/theme';

export interface DocumentLine {
  label: string;
  detail?: string;
  value: string;
  isTotal?: boolean;
}

/** A receipt or statement. Every string is plain text in the reader's language. */
export interface PrintedDocument {
  title: string;
  subtitle: string;
  sections: { title?: string; lines: DocumentLine[] }[];
  footnote: string;
}

const { accentText, divider, text, textSecondary } = COLORS.light;

const DOCUMENT_CSS = `
  @page { size: A4; margin: 17mm; }
  @media screen { body { padding: 24px; } }
  body { max-width: 680px; margin: 0 auto; color: ${text}; font: 14px/1.6 system-ui, sans-serif; }
  header { color: ${accentText}; font-size: 20px; font-weight: 800; }
  h1 { margin: 16px 0 0; font-size: 28px; }
  h2 { margin: 28px 0 -16px; font-size: 15px; }
  p, small { color: ${textSecondary}; }
  p { margin: 0; }
  small { display: block; font-size: 12px; font-weight: 400; }
  table { width: 100%; margin: 24px 0; border-collapse: collapse; }
  tr { break-inside: avoid; }
  td { padding: 8px 0; border-bottom: 1px solid ${divider}; vertical-align: top; }
  td + td { padding-inline-start: 16px; text-align: end; }
  .total td { border-top: 2px solid ${text}; border-bottom: 0; font-size: 16px; font-weight: 700; }
`;

function escapeHtml(value: string): string {
  return value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderLine({ label, detail, value, isTotal }: DocumentLine): string {
  return `<tr${isTotal ? ' class="total"' : ''}>
    <td>${escapeHtml(label)}${detail ? `<small>${escapeHtml(detail)}</small>` : ''}</td>
    <td>${escapeHtml(value)}</td>
  </tr>`;
}

function renderSection({ title, lines }: PrintedDocument['sections'][number]): string {
  const heading = title ? `<h2>${escapeHtml(title)}</h2>` : '';
  return `${heading}<table>${lines.map(renderLine).join('')}</table>`;
}

export function renderDocumentHtml(document: PrintedDocument, language: Language): string {
  return `<!DOCTYPE html>
<html lang="${language}" dir="${getLanguageDirection(language)}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(document.title)}</title>
  <style>${DOCUMENT_CSS}</style>
</head>
<body>
  <header>Jangwa</header>
  <h1>${escapeHtml(document.title)}</h1>
  <p>${escapeHtml(document.subtitle)}</p>
  ${document.sections.map(renderSection).join('')}
  <p>${escapeHtml(document.footnote)}</p>
</body>
</html>`;
}
