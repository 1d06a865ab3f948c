import type { TFunction } from 'i18next';
import type { ManagedTrial, PrintedStarter } from '@/api/generated';
import { formatCourseFigures } from '@/features/common/course-figures';
import { formatHandlerName } from '@/features/common/handler-name';
import { formatTrialName } from '@/features/common/trial-names';
import { createFormatter } from '@/i18n/formatter';
import type { PrintedTable } from '@/lib/print-tables';

export type PrintLayout = 'startList' | 'scribeSheet';

const BLANK_FIGURE = '______';

/** Builds one printed page: the start list to post at the ring, or the sheet that a scribe fills in by hand. */
export function createStartListTable(
  t: TFunction,
  layout: PrintLayout,
  eventTitle: string,
  trial: ManagedTrial,
  starters: PrintedStarter[],
): PrintedTable {
  const isWorksheet = layout === 'scribeSheet';
  const subtitleParts = [
    eventTitle,
    createFormatter(t).date(trial.date, 'weekdayDayMonth'),
    t('sport.ringNumber', { ring: trial.ring }),
    trial.startTime,
    trial.judgeName && `${t('sport.role.judge')}: ${trial.judgeName}`,
    isWorksheet && formatCourseFigures(t, trial, BLANK_FIGURE),
    !trial.startListPublished && t('startLists.print.provisional'),
  ];
  const scoreColumns = (['faults', 'refusals', 'time', 'outcome'] as const).map((name) =>
    t(`startLists.print.columns.${name}`),
  );

  return {
    title: formatTrialName(t, trial),
    subtitle: subtitleParts.filter(Boolean).join(' · '),
    isWorksheet,
    columns: [
      t('startLists.print.columns.order'),
      t('sport.bib'),
      t('sport.dog'),
      t('sport.role.handler'),
      ...(isWorksheet ? scoreColumns : [t('startLists.print.columns.breed')]),
    ],
    rows: starters.map((starter, index) => [
      index + 1,
      starter.bib ?? '',
      starter.isInHeat ? `${starter.dogName} (${t('startLists.inHeat')})` : starter.dogName,
      formatHandlerName(t, starter.handlerName),
      ...(isWorksheet ? scoreColumns.map(() => '') : [starter.breed ?? '']),
    ]),
  };
}
