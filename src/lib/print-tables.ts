import { escapeHtml } from '@domain/escape-html';
import { printHtml } from './print-html';

export interface PrintedTable {
  title: string;
  subtitle?: string;
  columns: string[];
  rows: (string | number)[][];
  /** Adds cell borders and row height, for filling in by hand. */
  isWorksheet?: boolean;
}

const STYLESHEET = `
  body { font: 11pt sans-serif; color: #000; }
  section + section { break-before: page; }
  h1 { font-size: 16pt; margin: 0; }
  p { margin: 2pt 0 10pt; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 4pt; border-bottom: 0.5pt solid #888; text-align: left; }
  .worksheet td { height: 24pt; border: 0.5pt solid #888; }`;

function renderRow(cells: (string | number)[], tag: 'th' | 'td'): string {
  return `<tr>${cells.map((cell) => `<${tag}>${escapeHtml(String(cell))}</${tag}>`).join('')}</tr>`;
}

function renderTable({ title, subtitle = '', columns, rows, isWorksheet }: PrintedTable): string {
  return `<section class="${isWorksheet ? 'worksheet' : ''}">
    <h1>${escapeHtml(title)}</h1><p>${escapeHtml(subtitle)}</p>
    <table><thead>${renderRow(columns, 'th')}</thead><tbody>${rows.map((row) => renderRow(row, 'td')).join('')}</tbody></table>
  </section>`;
}

/** Opens the print dialog with each table on its own page. All text is escaped. */
export function printTables(tables: PrintedTable[]): Promise<void> {
  return printHtml(
    `<!doctype html><meta charset="utf-8"><style>${STYLESHEET}</style>${tables.map(renderTable).join('')}`,
  );
}
