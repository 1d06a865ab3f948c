import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, type FindOptionsWhere, In, MoreThanOrEqual } from 'typeorm';
import { Clock } from '../common/clock.js';
import { groupBy } from '../common/group-by.js';
import { assertNoLostUpdate } from '../common/lost-update.js';
import { isConstraintViolation } from '../database/database-errors.js';
import { getCurrentSeason } from '../federations/current-season.js';
import type { Federation } from '../federations/federation.entity.js';
import { lockFederation } from '../federations/lock-federation.js';
import { AccessService } from '../memberships/access.service.js';
import type { NoticeParams } from '../notices/notice-types.js';
import { NoticesService } from '../notices/notices.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import type {
  LicenseAmendment,
  LicenseApproval,
  LicenseDecisionOutcome,
  LicenseRejection,
} from './license-decisions.schemas.js';
import { allocateLicenseNumbers, loadPreviousLicenses } from './license-numbers.js';
import { License } from './license.entity.js';

type LicenseSubject = NoticeParams['license_approved'];

/** Returns one notice subject per handler, each listing all that handler's dogs among `licenses`. */
function createNoticeSubjects(licenses: License[], federation: Federation): [handlerId: string, LicenseSubject][] {
  return [...groupBy(licenses, (license) => license.handlerId)].map(([handlerId, handlerLicenses]) => [
    handlerId,
    { dogs: handlerLicenses.map(({ dog }) => ({ dogId: dog.id, dogName: dog.name })), federationName: federation.name },
  ]);
}

function countOutcome(licenseIds: string[], decidedLicenses: License[]): LicenseDecisionOutcome {
  return { decidedCount: decidedLicenses.length, skippedCount: new Set(licenseIds).size - decidedLicenses.length };
}

function rethrowDuplicateNumber(error: unknown): never {
  if (!isConstraintViolation(error, 'licenses_number_key')) throw error;
  throw new ProblemException('LICENSE_NUMBER_IN_USE', 'number belongs to another license of the same season.', {
    field: 'number',
  });
}

@Injectable()
export class LicenseDecisionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly accessService: AccessService,
    private readonly noticesService: NoticesService,
  ) {}

  approveLicenses(officerId: string, federationId: string, approval: LicenseApproval): Promise<LicenseDecisionOutcome> {
    return this.dataSource.transaction(async (manager) => {
      const federation = await this.lockManagedFederation(manager, officerId, federationId);
      const licenses = await this.lockPendingLicenses(manager, federation, approval.licenseIds);
      const ids = licenses.map((license) => license.id);
      const previousLicenses = await loadPreviousLicenses(manager, ids);
      const numbers = approval.number
        ? [approval.number]
        : await allocateLicenseNumbers(manager, federationId, licenses, previousLicenses);
      const levels = ids.map((id) => (approval.level === undefined ? previousLicenses.get(id)?.level : approval.level));

      await manager.sql`
        UPDATE licenses SET status = 'approved', number = approval.number, level = approval.level,
          decided_by = ${officerId}, decided_at = ${this.clock.now()}
        FROM unnest(${ids}::uuid[], ${numbers}::text[], ${levels}::smallint[]) AS approval (id, number, level)
        WHERE licenses.id = approval.id`.catch(rethrowDuplicateNumber);
      await this.noticesService.sendNotices(
        manager,
        createNoticeSubjects(licenses, federation).map(([userId, params]) => ({
          userId,
          type: 'license_approved',
          params,
        })),
      );
      return countOutcome(approval.licenseIds, licenses);
    });
  }

  rejectLicenses(
    officerId: string,
    federationId: string,
    { licenseIds, reason }: LicenseRejection,
  ): Promise<LicenseDecisionOutcome> {
    return this.dataSource.transaction(async (manager) => {
      const federation = await this.lockManagedFederation(manager, officerId, federationId);
      const licenses = await this.lockPendingLicenses(manager, federation, licenseIds);
      await this.markRejected(manager, officerId, licenses, reason);
      await this.noticesService.sendNotices(
        manager,
        createNoticeSubjects(licenses, federation).map(([userId, subject]) => ({
          userId,
          type: 'license_rejected',
          params: { ...subject, reason },
        })),
      );
      return countOutcome(licenseIds, licenses);
    });
  }

  async amendLicense(officerId: string, licenseId: string, { base, ...amendment }: LicenseAmendment): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const { license, subject } = await this.lockApprovedLicense(manager, officerId, licenseId);
      assertNoLostUpdate(license, base, amendment);
      if (license.number === amendment.number && license.level === amendment.level) return;

      await manager.update(License, licenseId, amendment).catch(rethrowDuplicateNumber);
      await this.noticesService.sendNotices(manager, [
        { userId: license.handlerId, type: 'license_amended', params: subject },
      ]);
    });
  }

  async revokeLicense(officerId: string, licenseId: string, reason: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const { license, subject } = await this.lockApprovedLicense(manager, officerId, licenseId);
      await this.markRejected(manager, officerId, [license], reason);
      await this.noticesService.sendNotices(manager, [
        { userId: license.handlerId, type: 'license_revoked', params: { ...subject, reason } },
      ]);
    });
  }

  /** Serializes the federation's decisions, so that two officers never allocate the same number. */
  private async lockManagedFederation(
    manager: EntityManager,
    officerId: string,
    federationId: string,
  ): Promise<Federation> {
    await this.accessService.assertPermission(officerId, federationId, 'federation:manage', manager);
    return lockFederation(manager, federationId);
  }

  /** Locks the matching licenses that have not expired, oldest first. */
  private lockLicenses(
    manager: EntityManager,
    federation: Federation,
    conditions: FindOptionsWhere<License>,
  ): Promise<License[]> {
    const currentSeason = getCurrentSeason(federation, this.clock.now());
    return manager
      .createQueryBuilder(License, 'license')
      .innerJoinAndSelect('license.dog', 'dog')
      .where({ ...conditions, federationId: federation.id, season: MoreThanOrEqual(currentSeason) })
      .orderBy({ 'license.createdAt': 'ASC', 'license.id': 'ASC' })
      .setLock('pessimistic_write', undefined, ['license'])
      .getMany();
  }

  private async lockPendingLicenses(
    manager: EntityManager,
    federation: Federation,
    licenseIds: string[],
  ): Promise<License[]> {
    const licenses = await this.lockLicenses(manager, federation, { id: In(licenseIds), status: 'pending' });
    if (licenses.length === 0) {
      throw new ProblemException('LICENSE_ALREADY_DECIDED', 'None of licenseIds is pending in this federation.');
    }
    return licenses;
  }

  private async lockApprovedLicense(
    manager: EntityManager,
    officerId: string,
    licenseId: string,
  ): Promise<{ license: License; subject: LicenseSubject }> {
    const { federationId } = await manager.findOneByOrFail(License, { id: licenseId });
    const federation = await this.lockManagedFederation(manager, officerId, federationId);
    const [license] = await this.lockLicenses(manager, federation, { id: licenseId, status: 'approved' });
    if (!license) {
      throw new ProblemException('LICENSE_NOT_APPROVED', `License ${licenseId} is not approved, or has expired.`);
    }
    return {
      license,
      subject: { dogs: [{ dogId: license.dogId, dogName: license.dog.name }], federationName: federation.name },
    };
  }

  private async markRejected(
    manager: EntityManager,
    officerId: string,
    licenses: License[],
    reason: string,
  ): Promise<void> {
    await manager.update(
      License,
      { id: In(licenses.map((license) => license.id)) },
      { status: 'rejected', reason, decidedBy: officerId, decidedAt: this.clock.now() },
    );
  }
}
