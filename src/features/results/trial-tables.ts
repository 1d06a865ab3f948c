import type { TFunction } from 'i18next';
import type { CombinedResults, LiveStartList, LiveStartListItem, TrialResult, TrialResults } from '@/api/generated';
import type { BadgeProps } from '@/components/badge';
import { type CompetitorTable, formatFigure } from './competitor-table';

const RESULT_COLUMNS = ['faults', 'refusals', 'time', 'speed', 'timeFaults', 'total', 'points'] as const;

function formatCount(count: number | null): string {
  return count === null ? '' : String(count);
}

export interface ResultFigure {
  column: (typeof RESULT_COLUMNS)[number];
  label: string;
  text: string;
}

/** Returns the labelled figures of one run. A figure that the run does not have is empty. */
export function listResultFigures(t: TFunction, result: TrialResult): ResultFigure[] {
  const hasStarted = result.outcome !== 'dns';
  const isSctPending = result.totalFaults !== null && result.timeFaults === null;
  const texts = {
    faults: formatCount(hasStarted ? result.faults : null),
    refusals: formatCount(hasStarted ? result.refusals : null),
    time: formatFigure(t, result.timeSeconds),
    speed: formatFigure(t, result.speedMetresPerSecond),
    timeFaults: isSctPending ? t('results.pending') : formatFigure(t, result.timeFaults),
    total: formatFigure(t, result.totalFaults),
    points: formatCount(result.rank === null ? null : result.points),
  };
  return RESULT_COLUMNS.map((column) => ({ column, label: t(`results.column.${column}`), text: texts[column] }));
}

export function createResultsTable(t: TFunction, { items }: TrialResults): CompetitorTable {
  return {
    isRanked: true,
    figuresLabel: t('results.faultsAndTime'),
    columns: [t('sport.bib'), ...RESULT_COLUMNS.map((column) => t(`results.column.${column}`))],
    decidingColumns: [t('results.column.total'), t('results.column.time')],
    rows: items.map((result) => ({
      ...result,
      position: result.rank,
      result,
      figures: [formatFigure(t, result.totalFaults), formatFigure(t, result.timeSeconds)],
      cells: [formatCount(result.bib), ...listResultFigures(t, result).map((figure) => figure.text)],
    })),
  };
}

function getStartListBadge(
  t: TFunction,
  item: LiveStartListItem,
  runningEntryId: string | null,
): BadgeProps | undefined {
  if (item.entryId === runningEntryId) return { label: t('results.running'), tone: 'danger', icon: 'ellipse' };
  return item.hasRun ? { label: t('results.hasRun'), icon: 'checkmark' } : undefined;
}

export function createStartListTable(t: TFunction, { items, runningEntryId }: LiveStartList): CompetitorTable {
  return {
    isRanked: false,
    figuresLabel: t('sport.bib'),
    columns: [t('sport.bib')],
    decidingColumns: [],
    rows: items.map((item) => ({
      ...item,
      position: item.order,
      badge: getStartListBadge(t, item, runningEntryId),
      figures: [formatCount(item.bib)],
      cells: [formatCount(item.bib)],
    })),
  };
}

export function createCombinedTable(t: TFunction, { trials, items }: CombinedResults): CompetitorTable {
  const trialColumns = trials.flatMap((trial) => {
    const discipline = t(`sport.discipline.${trial.discipline}`);
    return [t('results.column.disciplineFaults', { discipline }), t('results.column.disciplineTime', { discipline })];
  });
  const decidingColumns = [t('results.column.total'), t('results.column.time')];
  const formatFigures = ({ totalFaults, timeSeconds }: Pick<TrialResult, 'totalFaults' | 'timeSeconds'>): string[] => [
    formatFigure(t, totalFaults),
    formatFigure(t, timeSeconds),
  ];
  return {
    isRanked: true,
    figuresLabel: t('results.faultsAndTime'),
    columns: [t('sport.bib'), ...trialColumns, ...decidingColumns],
    decidingColumns,
    rows: items.map((item) => ({
      ...item,
      position: item.rank,
      figures: formatFigures(item),
      cells: [formatCount(item.bib), ...[...item.runs, item].flatMap(formatFigures)],
    })),
  };
}
