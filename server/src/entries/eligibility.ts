import type { Dog } from '../dogs/dog.entity.js';
import { findVaccinationEndDate, type Vaccination } from '../dogs/vaccinations.js';
import { isEntryActive } from '../domain/entry-status.js';
import { getSeason } from '../domain/seasons.js';
import type { Trial } from '../events/trial.entity.js';
import type { Federation } from '../federations/federation.entity.js';
import type { License } from '../licenses/license.entity.js';
import type { EntryStatus } from './entry.entity.js';

const MINIMUM_AGE_MONTHS = 18;

/** In order of precedence: a refused submission reports the first blocker. */
export const ELIGIBILITY_BLOCKERS = [
  'entries_closed',
  'trial_cancelled',
  'already_entered',
  'entry_rejected',
  'size_mismatch',
  'vaccination_missing',
  'license_missing',
  'license_pending',
] as const;
export type EligibilityBlocker = (typeof ELIGIBILITY_BLOCKERS)[number];

/** The first three are blockers at submission, and warn only about an existing entry. */
export const ELIGIBILITY_WARNINGS = [
  'size_mismatch',
  'vaccination_missing',
  'license_missing',
  'license_pending',
  'level_mismatch',
  'under_age',
] as const;
type EligibilityWarning = (typeof ELIGIBILITY_WARNINGS)[number];

export type DogLicense = Pick<License, 'federationId' | 'season' | 'status' | 'level' | 'number'>;

export interface DogRecords {
  vaccinations: Vaccination[];
  licenses: DogLicense[];
}

interface RecheckInput extends DogRecords {
  dog: Pick<Dog, 'sizeCategory' | 'birthDate'>;
  trial: Pick<Trial, 'date' | 'level' | 'sizeCategory' | 'cancellationReason'>;
  federation: Pick<Federation, 'id' | 'licenseRegime' | 'seasonStartMonth'>;
}

export interface EligibilityInput extends RecheckInput {
  areEntriesOpen: boolean;
  /** The status of the dog's existing entry in `trial`, or null when it has none. */
  entryStatus: EntryStatus | null;
}

export interface Eligibility {
  blockers: EligibilityBlocker[];
  warnings: EligibilityWarning[];
  /** The season of the trial's date. */
  season: number;
  /** The dog's pending or approved license for the federation and `season`. */
  license: DogLicense | null;
  /** The last valid day of the vaccination that covers the trial's date. */
  vaccinationEndDate: string | null;
}

/** Decides whether a dog may enter a trial. The form's preview, the submission and the organiser's list all call it. */
export function checkEligibility(input: EligibilityInput): Eligibility {
  const { dog, trial, federation, entryStatus } = input;
  const season = getSeason(trial.date, federation.seasonStartMonth);
  const license = findActiveLicense(input.licenses, federation.id, season);
  const vaccinationEndDate = findVaccinationEndDate(input.vaccinations, trial.date);
  const blockers: EligibilityBlocker[] = [];
  const warnings: EligibilityWarning[] = [];

  if (!input.areEntriesOpen) blockers.push('entries_closed');
  if (trial.cancellationReason !== null) blockers.push('trial_cancelled');
  if (isEntryActive(entryStatus)) blockers.push('already_entered');
  if (entryStatus === 'rejected') blockers.push('entry_rejected');
  if (dog.sizeCategory !== trial.sizeCategory) blockers.push('size_mismatch');
  if (vaccinationEndDate === null) blockers.push('vaccination_missing');
  if (license === null) blockers.push('license_missing');
  if (license?.status === 'pending') {
    if (federation.licenseRegime === 'official') blockers.push('license_pending');
    else warnings.push('license_pending');
  }
  if (license?.level && license.level !== trial.level) warnings.push('level_mismatch');
  if (dog.birthDate && getAgeInMonths(dog.birthDate, trial.date) < MINIMUM_AGE_MONTHS) warnings.push('under_age');

  return { blockers, warnings, season, license, vaccinationEndDate };
}

/**
 * Rechecks an existing entry against the dog's current records.
 * A blocker that arose after submission, such as a revoked license, is returned as a warning.
 */
export function recheckEntry({
  dog,
  trial,
  federation,
  vaccinations,
  licenses,
}: RecheckInput): Omit<Eligibility, 'blockers'> {
  // Fields are listed because object spread took most of this function's time, and it runs for thousands of entries.
  const input = { dog, trial, federation, vaccinations, licenses, areEntriesOpen: true, entryStatus: null };
  const { blockers, warnings, season, license, vaccinationEndDate } = checkEligibility(input);
  const issues: string[] = [...blockers, ...warnings];
  return {
    warnings: ELIGIBILITY_WARNINGS.filter((warning) => issues.includes(warning)),
    season,
    license,
    vaccinationEndDate,
  };
}

/** Reads the stored status: a license that reads as expired belongs to an earlier season than any open trial. */
function findActiveLicense(licenses: DogLicense[], federationId: string, season: number): DogLicense | null {
  const isMatch = (license: DogLicense): boolean =>
    license.federationId === federationId &&
    license.season === season &&
    (license.status === 'pending' || license.status === 'approved');
  return licenses.find(isMatch) ?? null;
}

/** Counts whole months. It avoids date parsing because the organiser's list calls it for thousands of entries. */
function getAgeInMonths(birthDate: string, date: string): number {
  const toMonthIndex = (value: string): number => Number(value.slice(0, 4)) * 12 + Number(value.slice(5, 7));
  const isMonthIncomplete = date.slice(8) < birthDate.slice(8);
  return toMonthIndex(date) - toMonthIndex(birthDate) - (isMonthIncomplete ? 1 : 0);
}
