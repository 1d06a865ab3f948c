import { type EntityManager, In } from 'typeorm';
import { HealthRecord } from './health-record.entity.js';
import { getVaccinationEndDate } from './vaccinations.js';

/** Maps each vaccinated dog's id to the latest end date among its vaccinations, which may have passed. */
export async function loadVaccinationEndDates(manager: EntityManager, dogIds: string[]): Promise<Map<string, string>> {
  const vaccinations = await manager.findBy(HealthRecord, { dogId: In(dogIds), type: 'vaccination' });
  const endDates = new Map<string, string>();
  for (const vaccination of vaccinations) {
    const endDate = getVaccinationEndDate(vaccination);
    if (endDate > (endDates.get(vaccination.dogId) ?? '')) endDates.set(vaccination.dogId, endDate);
  }
  return endDates;
}
