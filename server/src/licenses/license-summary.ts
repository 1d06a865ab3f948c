import { getLicenseStatus } from './license-status.js';
import type { License } from './license.entity.js';
import type { LicenseSummary } from './licenses.schemas.js';

export function toLicenseSummary(license: License, currentSeason: number): LicenseSummary {
  return {
    id: license.id,
    season: license.season,
    number: license.number,
    level: license.level,
    status: getLicenseStatus(license, currentSeason),
    reason: license.reason,
    // Only an approval assigns a number.
    isRevoked: license.status === 'rejected' && license.number !== null,
    createdAt: license.createdAt,
    decidedAt: license.decidedAt,
  };
}
