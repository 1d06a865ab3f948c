import type { EntityManager } from 'typeorm';
import { addCalendarDays, toLocalDate } from '../common/time-zones.js';
import { getCurrentSeason } from '../federations/current-season.js';
import { Federation } from '../federations/federation.entity.js';
import { getSeasonEndDate } from '../licenses/season-end-date.js';
import type { NewNotice } from '../notices/notice-types.js';

const LEAD_TIME_DAYS = 30;

interface EndingLicense {
  id: string;
  handlerId: string;
  dogId: string;
  dogName: string;
}

async function listFederationReminders(
  manager: EntityManager,
  federation: Federation,
  now: Date,
): Promise<NewNotice[]> {
  const season = getCurrentSeason(federation, now);
  const seasonEndDate = getSeasonEndDate(season, federation);
  if (seasonEndDate > addCalendarDays(toLocalDate(now, federation.timeZone), LEAD_TIME_DAYS)) return [];

  const licenses: EndingLicense[] = await manager.sql`
    SELECT license.id, license.handler_id AS "handlerId", dog.id AS "dogId", dog.name AS "dogName"
    FROM licenses license
    JOIN dogs dog ON dog.id = license.dog_id AND dog.deleted_at IS NULL
    WHERE license.federation_id = ${federation.id} AND license.season = ${season} AND license.status = 'approved'
      AND NOT EXISTS (
        SELECT FROM licenses renewal
        WHERE renewal.dog_id = license.dog_id AND renewal.federation_id = license.federation_id
          AND renewal.season = license.season + 1 AND renewal.status IN ('pending', 'approved')
      )`;
  return licenses.map(({ id, handlerId, dogId, dogName }) => ({
    userId: handlerId,
    type: 'license_season_ending',
    params: { dogId, dogName, federationName: federation.name, seasonEndDate },
    deduplicationKey: `license_season_ending:${id}`,
  }));
}

/** Lists one reminder per approved license whose season ends within `LEAD_TIME_DAYS` and that has no renewal. */
export async function listLicenseReminders(manager: EntityManager, now: Date): Promise<NewNotice[]> {
  const reminderLists: NewNotice[][] = [];
  for (const federation of await manager.find(Federation)) {
    reminderLists.push(await listFederationReminders(manager, federation, now));
  }
  return reminderLists.flat();
}
