import type { EntityManager } from 'typeorm';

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
    FROM licenses
    WHERE federation_id = ${federationId} AND season >= ${currentSeason}
      AND NOT EXISTS (SELECT FROM dogs WHERE dogs.id = licenses.dog_id AND dogs.deleted_at IS NOT NULL)`;
  return counts;
}
