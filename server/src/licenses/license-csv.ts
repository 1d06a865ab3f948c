import type { ExportedFile, Language } from '../common/common.schemas.js';
import { createCsvFile, type CsvCell } from '../common/csv.js';
import { formatMicrochip } from '../domain/format-microchip.js';
import { formatSeason } from '../domain/seasons.js';
import type { Federation } from '../federations/federation.entity.js';
import { getTranslator } from '../i18n/translator.js';
import { toLicenseSummary } from './license-summary.js';
import type { License } from './license.entity.js';

const COLUMNS = [
  'number',
  'season',
  'status',
  'level',
  'dog',
  'breed',
  'sex',
  'birthDate',
  'microchip',
  'heightCm',
  'sizeCategory',
  'handler',
  'email',
  'reason',
] as const;

export function createLicenseCsvFile(
  federation: Federation,
  currentSeason: number,
  licenses: License[],
  language: Language,
): ExportedFile {
  const t = getTranslator(language);
  // Each distinct label is translated once, not once per row.
  const labels = t('licenses.csv', { returnObjects: true });

  const rows = licenses.map((license) => {
    const { dog, handler } = license;
    const { status, isRevoked } = toLicenseSummary(license, currentSeason);
    const cells: Record<(typeof COLUMNS)[number], CsvCell> = {
      number: license.number,
      season: formatSeason(license.season, federation.seasonStartMonth),
      status: labels.statuses[isRevoked ? 'revoked' : status],
      level: license.level,
      dog: dog.name,
      breed: dog.breed,
      sex: dog.sex && labels.sexes[dog.sex],
      birthDate: dog.birthDate,
      microchip: dog.microchip && formatMicrochip(dog.microchip),
      heightCm: dog.heightCm,
      sizeCategory: dog.sizeCategory,
      handler: handler.name,
      email: handler.email,
      reason: license.reason,
    };
    return COLUMNS.map((column) => cells[column]);
  });
  const header = COLUMNS.map((column) => labels.columns[column]);
  return createCsvFile(`${labels.title} ${federation.shortName}`, language, [header, ...rows]);
}
