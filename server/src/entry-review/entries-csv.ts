import type { ExportedFile, Language } from '../common/common.schemas.js';
import { createCsvFile, type CsvCell } from '../common/csv.js';
import { formatMicrochip } from '../domain/format-microchip.js';
import { getTranslator } from '../i18n/translator.js';
import type { EntryReview } from './entry-review.schemas.js';

const COLUMNS = [
  'date',
  'discipline',
  'level',
  'size',
  'bib',
  'dog',
  'breed',
  'height',
  'microchip',
  'handler',
  'owner',
  'email',
  'license',
  'vaccination',
  'status',
  'waitlistPosition',
  'warnings',
  'inHeat',
  'note',
  'reason',
] as const;

/** Creates a file with one row per entry, grouped by dog. */
export function createEntriesCsv({ eventTitle, trials, participants }: EntryReview, language: Language): ExportedFile {
  const t = getTranslator(language);
  const trialsById = new Map(trials.map((trial) => [trial.id, trial]));

  const rows = participants.flatMap(({ dog, owner, ...participant }) =>
    participant.entries.map((entry) => {
      const trial = trialsById.get(entry.trialId)!;
      const ownerName = owner.name ?? t('common.withdrawnHandler');
      const cells: Record<(typeof COLUMNS)[number], CsvCell> = {
        date: trial.date,
        discipline: t(`common.discipline.${trial.discipline}`),
        level: trial.level,
        size: trial.sizeCategory,
        bib: participant.bib,
        dog: dog.name,
        breed: dog.breed,
        height: dog.heightCm,
        microchip: dog.microchip && formatMicrochip(dog.microchip),
        handler: participant.handlerName ?? ownerName,
        owner: ownerName,
        email: owner.email,
        license: participant.license?.number ?? null,
        vaccination: participant.vaccinationEndDate,
        status: t(`entries.status.${entry.status}`),
        waitlistPosition: entry.waitlistPosition,
        warnings: entry.warnings.map((warning) => t(`entries.warning.${warning}`)).join(', '),
        inHeat: participant.isInHeat ? t('entries.yes') : null,
        note: participant.note,
        reason: entry.reason,
      };
      return COLUMNS.map((column) => cells[column]);
    }),
  );
  const header = COLUMNS.map((column) => t(`entries.column.${column}`));
  return createCsvFile(t('entries.fileTitle', { eventTitle }), language, [header, ...rows]);
}
