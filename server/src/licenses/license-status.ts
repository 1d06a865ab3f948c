import type { License, LicenseStatus } from './license.entity.js';

/** A pending or approved license reads as `expired` once its season has ended; that status is never stored. */
export function getLicenseStatus(license: Pick<License, 'status' | 'season'>, currentSeason: number): LicenseStatus {
  const isActive = license.status === 'pending' || license.status === 'approved';
  return isActive && license.season < currentSeason ? 'expired' : license.status;
}
