import { Any, type EntityManager } from 'typeorm';
import { HealthRecord } from '../dogs/health-record.entity.js';
import { License } from '../licenses/license.entity.js';
import type { DogRecords } from './eligibility.js';

/** Loads the records that eligibility depends on, in two queries. The map has an item for every id in `dogIds`. */
export async function loadDogRecords(manager: EntityManager, dogIds: string[]): Promise<Map<string, DogRecords>> {
  const recordsByDogId = new Map<string, DogRecords>(dogIds.map((id) => [id, { vaccinations: [], licenses: [] }]));
  const dogId = Any([...recordsByDogId.keys()]);

  const vaccinations = await manager.find(HealthRecord, {
    select: { id: true, dogId: true, date: true, validUntil: true },
    where: { dogId, type: 'vaccination' },
  });
  const licenses = await manager.find(License, {
    select: { id: true, dogId: true, federationId: true, season: true, status: true, level: true, number: true },
    where: { dogId, status: Any(['pending', 'approved']) },
  });

  for (const vaccination of vaccinations) recordsByDogId.get(vaccination.dogId)?.vaccinations.push(vaccination);
  for (const license of licenses) recordsByDogId.get(license.dogId)?.licenses.push(license);
  return recordsByDogId;
}
