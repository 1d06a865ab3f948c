import { min, subDays, subHours } from 'date-fns';
import type { Level } from '../../src/common/common.schemas.js';
import type { Dog } from '../../src/dogs/dog.entity.js';
import { getSeason, getSeasonStartDate } from '../../src/domain/seasons.js';
import { License } from '../../src/licenses/license.entity.js';
import type { SeedContext } from './seed-context.js';
import type { SeededFederation } from './seed-federations.js';

/** Handlers renew this many days before a season starts. */
const RENEWAL_LEAD_DAYS = 90;

function addLicense(context: SeedContext, dog: Dog, federation: SeededFederation, values: Partial<License>): License {
  return context.addRecord(License, {
    dogId: dog.id,
    handlerId: dog.ownerId,
    federationId: federation.record.id,
    regime: federation.record.licenseRegime,
    ...values,
  });
}

function createLicenseNumber(federation: SeededFederation): string {
  return String(++federation.licenseCount).padStart(4, '0');
}

/** Adds an approved license for the previous season, the current one, and the next one if it starts soon. */
export function seedApprovedLicenses(
  context: SeedContext,
  dog: Dog,
  federation: SeededFederation,
  level: Level,
): License[] {
  const { seasonStartMonth } = federation.record;
  const lastSeason = getSeason(context.getDate(RENEWAL_LEAD_DAYS), seasonStartMonth);
  const number = createLicenseNumber(federation);
  const licenses: License[] = [];
  for (let season = federation.currentSeason - 1; season <= lastSeason; season++) {
    const renewalDate = subDays(getSeasonStartDate(season, seasonStartMonth), context.random.nextInteger(20, 60));
    const decidedAt = min([renewalDate, subDays(context.now, context.random.nextInteger(15, 30))]);
    licenses.push(
      addLicense(context, dog, federation, {
        season,
        number,
        level,
        status: 'approved',
        decidedBy: federation.officer.id,
        decidedAt,
        createdAt: subDays(decidedAt, 2),
      }),
    );
  }
  return licenses;
}

export function seedPendingLicense(context: SeedContext, dog: Dog, federation: SeededFederation): void {
  addLicense(context, dog, federation, {
    season: federation.currentSeason,
    status: 'pending',
    createdAt: subHours(context.now, context.random.nextInteger(2, 200)),
  });
}

/** Adds a pending license whose dog held one in the previous season. */
export function seedPendingRenewal(context: SeedContext, dog: Dog, federation: SeededFederation, level: Level): void {
  const season = federation.currentSeason - 1;
  const decidedAt = subDays(getSeasonStartDate(season, federation.record.seasonStartMonth), 20);
  addLicense(context, dog, federation, {
    season,
    number: createLicenseNumber(federation),
    level,
    status: 'approved',
    decidedBy: federation.officer.id,
    decidedAt,
    createdAt: subDays(decidedAt, 2),
  });
  seedPendingLicense(context, dog, federation);
}

export function seedRejectedLicense(context: SeedContext, dog: Dog, federation: SeededFederation): void {
  addLicense(context, dog, federation, {
    season: federation.currentSeason,
    status: 'rejected',
    reason: 'O número do microchip não corresponde ao do boletim sanitário.',
    decidedBy: federation.officer.id,
    decidedAt: subDays(context.now, 3),
    createdAt: subDays(context.now, 5),
  });
}
