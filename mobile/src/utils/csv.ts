import type { Language } from '@/api/generated';

/** A number is written with two decimals, and `userText` is anything that a user typed. */
export type CsvCell = string | number | { userText: string };

// Without it, Excel reads the file in a legacy encoding, which garbles Thai.
const BYTE_ORDER_MARK = '\uFEFF';
// Excel splits at semicolons where the comma is the decimal separator.
const DECIMAL_COMMA_LANGUAGES: Language[] = ['de', 'es', 'fr', 'pt', 'ru'];

const LEADING_NON_LETTER = /^(?=\P{L})/u;
// A spreadsheet that expects another delimiter ignores the quotes, and starts a cell here.
const DELIMITER_BEFORE_FORMULA = /[,;\t\r\n](?=[\s"]*[=+\-@])/g;

/** An apostrophe keeps a spreadsheet from reading the text as a formula or a number. */
function escapeUserText(text: string): string {
  return text.replace(DELIMITER_BEFORE_FORMULA, "$&'").replace(LEADING_NON_LETTER, "'");
}

export function formatCsv(rows: CsvCell[][], language: Language): string {
  const hasDecimalComma = DECIMAL_COMMA_LANGUAGES.includes(language);

  function formatCell(cell: CsvCell): string {
    if (typeof cell === 'number') return cell.toFixed(2).replace('.', hasDecimalComma ? ',' : '.');
    const text = typeof cell === 'string' ? cell : escapeUserText(cell.userText);
    return `"${text.replaceAll('"', '""')}"`;
  }

  const lines = rows.map((row) => `${row.map(formatCell).join(hasDecimalComma ? ';' : ',')}\r\n`);
  return BYTE_ORDER_MARK + lines.join('');
}
