import type { EntityManager } from 'typeorm';
import type { License } from './license.entity.js';

const INITIAL_NUMBER = '0000';

/** Increments the trailing digits of `number`, keeping its prefix and its zero padding: "FA-0099" gives "FA-0100". */
export function incrementLicenseNumber(number: string): string {
  return number.replace(/[0-9]+$/, (digits) => String(BigInt(digits) + 1n).padStart(digits.length, '0'));
}

/** The sequence spans all seasons, so that a new number never belongs to a dog that has yet to renew. */
async function getHighestNumber(manager: EntityManager, federationId: string): Promise<string> {
  const [highest] = await manager.sql<{ number: string }[]>`
    SELECT number FROM licenses
    WHERE federation_id = ${federationId} AND number ~ '[0-9]$'
    ORDER BY substring(number FROM '[0-9]+$')::numeric DESC
    LIMIT 1`;
  return highest?.number ?? INITIAL_NUMBER;
}

export type PreviousLicense = Pick<License, 'season' | 'number' | 'level'> & {
  /** False when another license has the same number in the season being requested. */
  isNumberAvailable: boolean;
};

/** Maps each of `licenseIds` to its dog's latest approved license of an earlier season in the same federation. */
export async function loadPreviousLicenses(
  manager: EntityManager,
  licenseIds: string[],
): Promise<Map<string, PreviousLicense>> {
  const rows = await manager.sql<(PreviousLicense & { licenseId: string })[]>`
    SELECT DISTINCT ON (license.id) license.id AS "licenseId", previous.season, previous.number, previous.level,
      NOT EXISTS (
        SELECT FROM licenses other
        WHERE (other.federation_id, other.season, other.number) = (license.federation_id, license.season, previous.number)
      ) AS "isNumberAvailable"
    FROM licenses license
    JOIN licenses previous ON previous.dog_id = license.dog_id AND previous.federation_id = license.federation_id
    WHERE license.id = ANY(${licenseIds}) AND previous.status = 'approved' AND previous.season < license.season
    ORDER BY license.id, previous.season DESC`;
  return new Map(rows.map(({ licenseId, ...previousLicense }) => [licenseId, previousLicense]));
}

/**
 * Returns a number for each of `licenses`, in order: the dog's previous number if available, else the next in sequence.
 * The caller holds the federation's lock.
 */
export async function allocateLicenseNumbers(
  manager: EntityManager,
  federationId: string,
  licenses: License[],
  previousLicenses: Map<string, PreviousLicense>,
): Promise<string[]> {
  let highestNumber = await getHighestNumber(manager, federationId);
  const reusedNumbers = new Set<string>();
  const numbers: string[] = [];

  for (const license of licenses) {
    const previous = previousLicenses.get(license.id);
    // Two dogs can have held the same typed number in different seasons.
    const reuseKey = `${license.season}:${previous?.number}`;
    if (previous?.number && previous.isNumberAvailable && !reusedNumbers.has(reuseKey)) {
      reusedNumbers.add(reuseKey);
      numbers.push(previous.number);
    } else {
      highestNumber = incrementLicenseNumber(highestNumber);
      numbers.push(highestNumber);
    }
  }
  return numbers;
}
