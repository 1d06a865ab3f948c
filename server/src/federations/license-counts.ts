import type { EntityManager } from 'typeorm';
import { IS_LICENSE_REGISTERED_SQL } from '../licenses/registered-license.js';

interface LicenseCounts {
  approvedLicenseCount: number;
  pendingLicenseCount: number;
}

/** Counts the approved licenses of `currentSeason` and the unexpired requests. Like the register, it omits deleted dogs. */
export async function countLicenses(
  manager: EntityManager,
  federationId: string,
  currentSeason: number,
): Promise<LicenseCounts> {
  const [counts] = await manager.sql<[LicenseCounts]>`
    SELECT count(*) FILTER (WHERE status = 'approved' AND season = ${currentSeason}) AS "approvedLicenseCount",
      count(*) FILTER (WHERE status = 'pending') AS "pendingLicenseCount"
    FROM licenses license
    WHERE federation_id = ${federationId} AND season >= ${currentSeason} AND ${() => IS_LICENSE_REGISTERED_SQL}`;
  return counts;
}
