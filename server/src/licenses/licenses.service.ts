import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { isConstraintViolation } from '../database/database-errors.js';
import { getOwnDog, lockOwnDog } from '../dogs/own-dog.js';
import { listRequestableSeasons } from '../domain/licenses.js';
import { getCurrentSeason } from '../federations/current-season.js';
import { Federation } from '../federations/federation.entity.js';
import { ProblemException } from '../problems/problem.exception.js';
import { toLicenseSummary } from './license-summary.js';
import { License } from './license.entity.js';
import type { LicenseRequest, OwnLicense, OwnLicenseList } from './licenses.schemas.js';
import { getSeasonEndDate } from './season-end-date.js';

/** Only a dog's latest approved license in a federation is renewable, and only while no renewal is pending. */
function findRenewalSeason(license: License, dogLicenses: License[], currentSeason: number): number | null {
  const laterLicenses = dogLicenses.filter(
    (other) => other.federationId === license.federationId && other.season > license.season,
  );
  const isRenewed = laterLicenses.some(
    (other) => other.status === 'approved' || (other.status === 'pending' && other.season >= currentSeason),
  );
  if (license.status !== 'approved' || isRenewed) return null;
  return listRequestableSeasons(currentSeason).find((season) => season > license.season) ?? null;
}

function toOwnLicense(license: License, dogLicenses: License[], now: Date): OwnLicense {
  const { dogId, federation, regime, season } = license;
  const currentSeason = getCurrentSeason(federation, now);
  return {
    ...toLicenseSummary(license, currentSeason),
    dogId,
    federation,
    regime,
    seasonEndDate: getSeasonEndDate(season, federation),
    renewalSeason: findRenewalSeason(license, dogLicenses, currentSeason),
  };
}

function rethrowDuplicateRequest(error: unknown): never {
  if (!isConstraintViolation(error, 'licenses_active_key')) throw error;
  throw new ProblemException('LICENSE_ALREADY_REQUESTED', 'The dog has a pending or approved license for season.', {
    field: 'season',
  });
}

/** The handler's side of licensing. */
@Injectable()
export class LicensesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async listDogLicenses(handlerId: string, dogId: string): Promise<OwnLicenseList> {
    const { manager } = this.dataSource;
    await getOwnDog(manager, handlerId, dogId);
    const licenses = await manager.find(License, {
      where: { dogId },
      relations: { federation: true },
      order: { season: 'DESC', createdAt: 'DESC' },
    });
    return { items: licenses.map((license) => toOwnLicense(license, licenses, this.clock.now())) };
  }

  requestLicense(handlerId: string, request: LicenseRequest): Promise<OwnLicense> {
    const now = this.clock.now();
    return this.dataSource.transaction(async (manager) => {
      await lockOwnDog(manager, handlerId, request.dogId);
      // The lock makes a concurrent regime change wait, so that it also updates this license.
      const federation = await manager.findOneOrFail(Federation, {
        where: { id: request.federationId },
        lock: { mode: 'pessimistic_read' },
      });
      const seasons = listRequestableSeasons(getCurrentSeason(federation, now));
      if (!seasons.includes(request.season)) {
        throw new ProblemException('LICENSE_SEASON_UNAVAILABLE', `season must be ${seasons.join(' or ')}.`, {
          field: 'season',
        });
      }

      const license = manager.create(License, {
        ...request,
        handlerId,
        federation,
        status: 'pending',
        regime: federation.licenseRegime,
        createdAt: now,
      });
      await manager.save(license).catch(rethrowDuplicateRequest);
      return toOwnLicense(license, [], now);
    });
  }

  async withdrawLicense(handlerId: string, licenseId: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const { status } = await manager.findOneOrFail(License, {
        where: { id: licenseId, handlerId },
        lock: { mode: 'pessimistic_write' },
      });
      if (status === 'approved' || status === 'rejected') {
        throw new ProblemException('LICENSE_ALREADY_DECIDED', `License ${licenseId} has status ${status}.`);
      }
      await manager.update(License, licenseId, { status: 'withdrawn' });
    });
  }
}
