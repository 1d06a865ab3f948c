import type { TFunction } from 'i18next';
import type { ExportedFile, Language } from '../common/common.schemas.js';
import { createCsvFile, type CsvCell } from '../common/csv.js';
import type { Trial } from '../events/trial.entity.js';
import { getTranslator } from '../i18n/translator.js';
import { formatTrialName } from '../i18n/trial-name.js';
import type { CombinedResults, TrialResult } from './results.schemas.js';
import type { TrialSheet } from './trial-sheet.js';

const COMPETITOR_COLUMNS = ['rank', 'bib', 'dog', 'breed', 'handler'] as const;
const SCORE_COLUMNS = ['faults', 'refusals', 'time', 'speed', 'timeFaults', 'total', 'result', 'points'] as const;

function getCompetitorCells(
  t: TFunction,
  { rank, bib, dogName, breed, handlerName }: Pick<TrialResult, 'rank' | 'bib' | 'dogName' | 'breed' | 'handlerName'>,
): CsvCell[] {
  return [rank, bib, dogName, breed, handlerName ?? t('common.withdrawnHandler')];
}

function getScoreCells(t: TFunction, result: TrialResult): CsvCell[] {
  const hasStarted = result.outcome !== 'dns';
  const isSctPending = result.qualification !== null && result.timeFaults === null;
  return [
    hasStarted ? result.faults : null,
    hasStarted ? result.refusals : null,
    result.timeSeconds,
    result.speedMetresPerSecond,
    result.timeFaults,
    result.totalFaults,
    isSctPending ? null : t(`results.result.${result.qualification ?? (hasStarted ? 'eliminated' : 'dns')}`),
    result.points,
  ];
}

export function createResultsCsv(eventTitle: string, sheets: TrialSheet[], language: Language): ExportedFile {
  const t = getTranslator(language);
  const header = (['date', 'trial', ...COMPETITOR_COLUMNS, ...SCORE_COLUMNS, 'status'] as const).map((column) =>
    t(`results.column.${column}`),
  );
  const rows = sheets.flatMap(({ trial, results }) =>
    results.map((result) => [
      trial.date,
      formatTrialName(t, trial),
      ...getCompetitorCells(t, result),
      ...getScoreCells(t, result),
      t(trial.resultsPublished ? 'results.status.published' : 'results.status.provisional'),
    ]),
  );
  const subject = sheets.length === 1 && sheets[0] ? formatTrialName(t, sheets[0].trial) : '';
  return createCsvFile(`${t('results.fileName')} ${subject} ${eventTitle}`, language, [header, ...rows]);
}

export function createCombinedCsv(trial: Trial, { trials, items }: CombinedResults, language: Language): ExportedFile {
  const t = getTranslator(language);
  const header = [
    ...COMPETITOR_COLUMNS.map((column) => t(`results.column.${column}`)),
    ...trials.flatMap(({ discipline }) => [
      t('results.column.disciplineTotal', { discipline: t(`common.discipline.${discipline}`) }),
      t('results.column.disciplineTime', { discipline: t(`common.discipline.${discipline}`) }),
    ]),
    t('results.column.total'),
    t('results.column.time'),
  ];
  const rows = items.map((item) => [
    ...getCompetitorCells(t, item),
    ...[...item.runs, item].flatMap((figures) => [figures.totalFaults, figures.timeSeconds]),
  ]);
  const title = `${t('results.combinedFileName')} ${trial.level} ${trial.sizeCategory} ${trial.event.title}`;
  return createCsvFile(title, language, [header, ...rows]);
}
