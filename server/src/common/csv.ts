import { stringify } from 'csv-stringify/sync';
import type { ExportedFile, Language } from './common.schemas.js';
import { createFileName } from './file-name.js';

export type CsvCell = string | number | null;

/** Creates a CSV file that Excel opens correctly in `language`, with formulas escaped. */
export function createCsvFile(title: string, language: Language, rows: CsvCell[][]): ExportedFile {
  const usesDecimalComma = language !== 'en';
  const content = stringify(rows, {
    bom: true,
    delimiter: usesDecimalComma ? ';' : ',',
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
    cast: { number: (value) => (usesDecimalComma ? String(value).replace('.', ',') : String(value)) },
  });
  return { fileName: createFileName(title, 'csv'), mimeType: 'text/csv', content };
}
