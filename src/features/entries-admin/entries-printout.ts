import { formatMicrochip } from '@domain/format-microchip';
import type { TFunction } from 'i18next';
import type { EntryReview, ReviewEntry } from '@/api/generated';
import { collectWarnings, formatEntryStatus } from '@/features/entries/entry-badges';
import { createFormatter } from '@/i18n/formatter';
import type { PrintedTable } from '@/lib/print-tables';
import { listEntries, type ReviewRow } from './review-rows';
import { formatParticipantHandler, formatShortTrialName } from './review-text';

/** Creates a check-in list of `rows`, one line per dog in alphabetical order. */
export function createEntriesPrintout(
  t: TFunction,
  { eventTitle, trials }: EntryReview,
  rows: ReviewRow[],
): PrintedTable {
  const format = createFormatter(t);
  const trialNames = new Map(
    trials.map((trial) => [
      trial.id,
      `${format.dateHeading(trial.date, 'shortWeekday')} ${formatShortTrialName(t, trial)}`,
    ]),
  );

  function describeEntry(entry: ReviewEntry): string | undefined {
    const trialName = trialNames.get(entry.trialId);
    return entry.status === 'accepted' ? trialName : `${trialName} (${formatEntryStatus(t, entry)})`;
  }

  return {
    title: eventTitle,
    subtitle: `${t('sport.dogCount', { count: rows.length })} · ${t('sport.entryCount', { count: listEntries(rows).length })}`,
    columns: [
      t('sport.bib'),
      t('sport.dog'),
      t('sport.role.handler'),
      t('entriesAdmin.facts.microchip'),
      t('entriesAdmin.facts.license'),
      t('entriesAdmin.table.entered'),
      t('entriesAdmin.table.checks'),
    ],
    rows: [...rows]
      .sort((left, right) => format.compare(left.participant.dog.name, right.participant.dog.name))
      .map(({ participant, entries }) => {
        const warnings = collectWarnings(entries).map((warning) => t(`entries.warning.${warning}.title`));
        return [
          participant.bib ?? '',
          participant.dog.name,
          formatParticipantHandler(t, participant),
          formatMicrochip(participant.dog.microchip ?? ''),
          participant.license?.number ?? '',
          entries.map(describeEntry).join('; '),
          [...warnings, ...(participant.isInHeat ? [t('entries.details.inHeat')] : [])].join(', '),
        ];
      }),
  };
}
