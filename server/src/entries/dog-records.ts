import type { EntityManager } from 'typeorm';
import type { Vaccination } from '../dogs/vaccinations.js';
import type { DogLicense, DogRecords } from './eligibility.js';

/** Loads the records that eligibility depends on, in two queries. The map has an item for every id in `dogIds`. */
export async function loadDogRecords(manager: EntityManager, dogIds: string[]): Promise<Map<string, DogRecords>> {
  const recordsByDogId = new Map<string, DogRecords>(dogIds.map((id) => [id, { vaccinations: [], licenses: [] }]));
  const uniqueDogIds = [...recordsByDogId.keys()];

  const vaccinations = await manager.sql<(Vaccination & { dogId: string })[]>`
    SELECT dog_id AS "dogId", date, valid_until AS "validUntil" FROM health_records
    WHERE dog_id = ANY(${uniqueDogIds}::uuid[]) AND type = 'vaccination'`;
  const licenses = await manager.sql<(DogLicense & { dogId: string })[]>`
    SELECT dog_id AS "dogId", federation_id AS "federationId", season, status, level, number FROM licenses
    WHERE dog_id = ANY(${uniqueDogIds}::uuid[]) AND status IN ('pending', 'approved')`;

  for (const vaccination of vaccinations) recordsByDogId.get(vaccination.dogId)?.vaccinations.push(vaccination);
  for (const license of licenses) recordsByDogId.get(license.dogId)?.licenses.push(license);
  return recordsByDogId;
}
