import { describe, expect, it } from 'vitest';
import { checkEligibility, type DogLicense, type EligibilityInput, recheckEntry } from './eligibility.js';

const LICENSE: DogLicense = { federationId: 'federation', season: 2027, status: 'approved', level: 1, number: '12' };

const ELIGIBLE_INPUT: EligibilityInput = {
  dog: { sizeCategory: 'M', birthDate: '2022-05-01' },
  trial: { date: '2027-03-27', level: 1, sizeCategory: 'M', cancellationReason: null },
  federation: { id: 'federation', licenseRegime: 'official', seasonStartMonth: 1 },
  vaccinations: [{ date: '2027-01-10', validUntil: null }],
  licenses: [LICENSE],
  areEntriesOpen: true,
  entryStatus: null,
};
const { dog, trial, federation } = ELIGIBLE_INPUT;
const INFORMATIVE_FEDERATION = { ...federation, licenseRegime: 'informative' } as const;

type Case = [description: string, changes: Partial<EligibilityInput>, expected: string];

describe('checkEligibility', () => {
  it.each<[string, Partial<EligibilityInput>]>([
    ['an approved license and a valid vaccination', {}],
    ['a vaccination that ends on the trial date', { vaccinations: [{ date: '2026-04-01', validUntil: '2027-03-27' }] }],
    ['a withdrawn entry in the trial', { entryStatus: 'withdrawn' }],
    ['a license without a level', { licenses: [{ ...LICENSE, level: null }] }],
    ['an age of exactly 18 months', { dog: { ...dog, birthDate: '2025-09-27' } }],
    [
      'a license for the split season that contains the trial date',
      { federation: { ...federation, seasonStartMonth: 9 }, licenses: [{ ...LICENSE, season: 2026 }] },
    ],
  ])('allows a dog with %s', (_description, changes) => {
    expect(checkEligibility({ ...ELIGIBLE_INPUT, ...changes })).toMatchObject({ blockers: [], warnings: [] });
  });

  it.each<Case>([
    ['closed entries', { areEntriesOpen: false }, 'entries_closed'],
    ['a cancelled trial', { trial: { ...trial, cancellationReason: 'Rain' } }, 'trial_cancelled'],
    ['a submitted entry', { entryStatus: 'submitted' }, 'already_entered'],
    ['an accepted entry', { entryStatus: 'accepted' }, 'already_entered'],
    ['a rejected entry', { entryStatus: 'rejected' }, 'entry_rejected'],
    ['another size', { dog: { ...dog, sizeCategory: 'L' } }, 'size_mismatch'],
    [
      'a vaccination that ends the day before',
      { vaccinations: [{ date: '2026-04-01', validUntil: '2027-03-26' }] },
      'vaccination_missing',
    ],
    ['no license', { licenses: [] }, 'license_missing'],
    [
      'no license under the informative regime',
      { licenses: [], federation: INFORMATIVE_FEDERATION },
      'license_missing',
    ],
    ['a rejected license', { licenses: [{ ...LICENSE, status: 'rejected' }] }, 'license_missing'],
    ['a license of the previous season', { licenses: [{ ...LICENSE, season: 2026 }] }, 'license_missing'],
    ['a license of another federation', { licenses: [{ ...LICENSE, federationId: 'other' }] }, 'license_missing'],
    [
      'a pending license under the official regime',
      { licenses: [{ ...LICENSE, status: 'pending' }] },
      'license_pending',
    ],
  ])('blocks on %s', (_description, changes, expectedBlocker) => {
    expect(checkEligibility({ ...ELIGIBLE_INPUT, ...changes }).blockers).toEqual([expectedBlocker]);
  });

  it.each<Case>([
    [
      'a pending license under the informative regime',
      { licenses: [{ ...LICENSE, status: 'pending' }], federation: INFORMATIVE_FEDERATION },
      'license_pending',
    ],
    ['a license of another level', { licenses: [{ ...LICENSE, level: 2 }] }, 'level_mismatch'],
    ['an age one day short of 18 months', { dog: { ...dog, birthDate: '2025-09-28' } }, 'under_age'],
  ])('warns about %s', (_description, changes, expectedWarning) => {
    expect(checkEligibility({ ...ELIGIBLE_INPUT, ...changes })).toMatchObject({
      blockers: [],
      warnings: [expectedWarning],
    });
  });
});

describe('recheckEntry', () => {
  it('reports a blocker that arose after submission as a warning', () => {
    expect(recheckEntry({ ...ELIGIBLE_INPUT, licenses: [] }).warnings).toEqual(['license_missing']);
  });
});
