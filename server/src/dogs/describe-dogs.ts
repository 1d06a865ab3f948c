import { type EntityManager, In } from 'typeorm';
import { getCurrentSeason } from '../federations/current-season.js';
import { getLicenseStatus } from '../licenses/license-status.js';
import { License } from '../licenses/license.entity.js';
import { toDogProfile } from './dog-profile.js';
import type { OwnDog } from './dogs.schemas.js';
import { type FutureEntry, listFutureEntries } from './future-entries.js';
import type { ActiveDog } from './own-dog.js';
import { loadVaccinationEndDates } from './vaccination-end-dates.js';

interface DogStates {
  vaccinationEndDates: Map<string, string>;
  futureEntries: FutureEntry[];
  licenses: License[];
}

function getBestLicenseStatus(licenses: License[], now: Date): OwnDog['licenseStatus'] {
  const statuses = licenses.map((license) => getLicenseStatus(license, getCurrentSeason(license.federation, now)));
  if (statuses.includes('approved')) return 'approved';
  return statuses.includes('pending') ? 'pending' : 'none';
}

async function loadDogStates(manager: EntityManager, dogIds: string[], now: Date): Promise<DogStates> {
  return {
    vaccinationEndDates: await loadVaccinationEndDates(manager, dogIds),
    futureEntries: await listFutureEntries(manager, dogIds, now),
    licenses: await manager.find(License, { where: { dogId: In(dogIds) }, relations: { federation: true } }),
  };
}

function toOwnDog(dog: ActiveDog, states: DogStates, now: Date): OwnDog {
  const licenses = states.licenses.filter((license) => license.dogId === dog.id);
  const licenseStatus = getBestLicenseStatus(licenses, now);
  const hasFutureEntries = states.futureEntries.some((entry) => entry.dogId === dog.id);
  return {
    ...toDogProfile(dog, states.vaccinationEndDates),
    licenseStatus,
    hasFutureEntries,
    isMicrochipLocked: hasFutureEntries || licenseStatus === 'approved',
  };
}

/** Adds to `dog` its vaccination state, its license state and its locks. */
export async function describeDog(manager: EntityManager, dog: ActiveDog, now: Date): Promise<OwnDog> {
  return toOwnDog(dog, await loadDogStates(manager, [dog.id], now), now);
}

export async function describeDogs(manager: EntityManager, dogs: ActiveDog[], now: Date): Promise<OwnDog[]> {
  const dogIds = dogs.map((dog) => dog.id);
  const states = await loadDogStates(manager, dogIds, now);
  return dogs.map((dog) => toOwnDog(dog, states, now));
}
