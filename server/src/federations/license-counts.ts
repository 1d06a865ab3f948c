import { type EntityManager, IsNull, MoreThanOrEqual } from 'typeorm';
import { License } from '../licenses/license.entity.js';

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
  return {
    approvedLicenseCount: await manager.countBy(License, {
      federationId,
      status: 'approved',
      season: currentSeason,
      dog: { deletedAt: IsNull() },
    }),
    pendingLicenseCount: await manager.countBy(License, {
      federationId,
      status: 'pending',
      season: MoreThanOrEqual(currentSeason),
    }),
  };
}
