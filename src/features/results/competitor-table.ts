import type { TFunction } from 'i18next';
import type { TrialResult } from '@/api/generated';
import type { BadgeProps } from '@/components/badge';
import { formatHandlerName } from '@/features/common/handler-name';
import { formatRunResult } from '@/features/common/status-badges';
import { createFormatter } from '@/i18n/formatter';
import type { PrintedTable } from '@/lib/print-tables';

export interface CompetitorTableRow {
  dogId: string;
  dogName: string;
  /** Null for a deleted account. */
  handlerName: string | null;
  /** The rank, or the position in the running order. */
  position: number | null;
  /** Set in a start list. */
  hasRun?: boolean;
  result?: TrialResult;
  badge?: BadgeProps;
  /** The one or two figures that a phone shows, most important first. */
  figures: string[];
  /** One text per element of the table's `columns`, for wide screens and print. */
  cells: string[];
}

/** A list of dogs, described once for the phone's rows, the wide table and the printout. */
export interface CompetitorTable {
  isRanked: boolean;
  figuresLabel: string;
  columns: string[];
  /** The elements of `columns` that decide the order, which a wide table emphasizes. */
  decidingColumns: string[];
  rows: CompetitorTableRow[];
}

/** Formats a time, a speed or a fault total with two decimals. A missing figure is empty, never 0. */
export function formatFigure(t: TFunction, value: number | null): string {
  return value === null ? '' : createFormatter(t).number(value, 2);
}

export function toPrintedTable(
  t: TFunction,
  { isRanked, columns, rows }: CompetitorTable,
): Pick<PrintedTable, 'columns' | 'rows'> {
  const hasResults = rows.some((row) => row.result);
  return {
    columns: [
      t(isRanked ? 'results.column.rank' : 'results.column.order'),
      t('sport.dog'),
      t('sport.role.handler'),
      ...columns,
      ...(hasResults ? [t('results.column.qualification')] : []),
    ],
    rows: rows.map((row) => [
      row.position ?? '',
      row.dogName,
      formatHandlerName(t, row.handlerName),
      ...row.cells,
      ...(row.result ? [formatRunResult(t, row.result)] : []),
    ]),
  };
}
