import { Injectable } from '@nestjs/common';
import { DataSource, type FindOptionsWhere, In, LessThan, MoreThanOrEqual, type SelectQueryBuilder } from 'typeorm';
import { Clock } from '../common/clock.js';
import type { ExportedFile } from '../common/common.schemas.js';
import { readPage } from '../common/pagination.js';
import { createSearchPatterns } from '../common/search.js';
import { toDogProfile } from '../dogs/dog-profile.js';
import type { ActiveDog } from '../dogs/own-dog.js';
import { loadVaccinationEndDates } from '../dogs/vaccination-end-dates.js';
import { MICROCHIP_PATTERN } from '../domain/dogs.js';
import { removeDigitSeparators } from '../domain/user-text.js';
import { getCurrentSeason } from '../federations/current-season.js';
import { Federation } from '../federations/federation.entity.js';
import { AccessService } from '../memberships/access.service.js';
import { createLicenseCsvFile } from './license-csv.js';
import { loadPreviousLicenses } from './license-numbers.js';
import type {
  LicenseExportQuery,
  LicenseFilters,
  LicenseRegisterQuery,
  RegisteredLicensePage,
} from './license-register.schemas.js';
import { toLicenseSummary } from './license-summary.js';
import { License, type LicenseStatus } from './license.entity.js';
import { IS_LICENSE_REGISTERED_SQL } from './registered-license.js';

/** Each searched expression must equal that of its table's `*_search_index`. */
function createMatchingIdsSql(parameterName: string): string {
  const pattern = `normalize_search_text(:${parameterName})`;
  return `(
    SELECT id FROM licenses WHERE normalize_search_text(number) LIKE ${pattern}
    UNION ALL
    SELECT licenses.id FROM dogs JOIN licenses ON licenses.dog_id = dogs.id
    WHERE normalize_search_text(dogs.name || ' ' || dogs.microchip) LIKE ${pattern}
    UNION ALL
    SELECT licenses.id FROM users JOIN licenses ON licenses.handler_id = users.id
    WHERE normalize_search_text(users.name) LIKE ${pattern})`;
}

/** `getCount` would count distinct ids, which sorts every match. Each join here yields one row per license. */
async function countMatches(matches: SelectQueryBuilder<License>): Promise<number> {
  return (await matches.select('count(*)', 'count').getRawOne<{ count: number }>())?.count ?? 0;
}

/** Selects the stored rows for which `getLicenseStatus` returns `status`. */
function createStatusCondition(status: LicenseStatus, currentSeason: number): FindOptionsWhere<License> {
  if (status === 'expired') return { status: In(['pending', 'approved']), season: LessThan(currentSeason) };
  if (status === 'pending' || status === 'approved') return { status, season: MoreThanOrEqual(currentSeason) };
  return { status };
}

/** A federation's licenses, for its officers. The queue is the pending ones, oldest first. */
@Injectable()
export class LicenseRegisterService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly accessService: AccessService,
  ) {}

  async listLicenses(
    officerId: string,
    federationId: string,
    query: LicenseRegisterQuery,
  ): Promise<RegisteredLicensePage> {
    const { manager } = this.dataSource;
    const federation = await this.getManagedFederation(officerId, federationId);
    const currentSeason = getCurrentSeason(federation, this.clock.now());
    const direction = query.order === 'oldest' ? 'ASC' : 'DESC';
    const [{ items: licenses, nextCursor }, totalCount] = await Promise.all([
      readPage(this.createMatchQuery(federationId, currentSeason, query), 'createdAt', direction, query),
      countMatches(this.createMatchQuery(federationId, currentSeason, query)),
    ]);

    const dogIds = licenses.map((license) => license.dogId);
    const licenseIds = licenses.map((license) => license.id);
    const [vaccinationEndDates, previousLicenses] = await Promise.all([
      loadVaccinationEndDates(manager, dogIds),
      loadPreviousLicenses(manager, licenseIds),
    ]);
    const items = licenses.map((license) => ({
      ...toLicenseSummary(license, currentSeason),
      dog: toDogProfile(license.dog as ActiveDog, vaccinationEndDates),
      handler: { name: license.handler.name ?? '', email: license.handler.email ?? '' },
      previousLicense: previousLicenses.get(license.id) ?? null,
    }));
    return { items, nextCursor, totalCount, currentSeason, seasonStartMonth: federation.seasonStartMonth };
  }

  async exportLicenses(officerId: string, federationId: string, query: LicenseExportQuery): Promise<ExportedFile> {
    const federation = await this.getManagedFederation(officerId, federationId);
    const currentSeason = getCurrentSeason(federation, this.clock.now());
    const licenses = await this.createMatchQuery(federationId, currentSeason, query)
      .orderBy({ 'license.season': 'DESC', 'license.number': 'ASC', 'license.createdAt': 'ASC' })
      .getMany();
    return createLicenseCsvFile(federation, currentSeason, licenses, query.language);
  }

  private async getManagedFederation(officerId: string, federationId: string): Promise<Federation> {
    await this.accessService.assertPermission(officerId, federationId, 'federation:manage');
    return this.dataSource.manager.findOneByOrFail(Federation, { id: federationId });
  }

  private createMatchQuery(
    federationId: string,
    currentSeason: number,
    { search = '', status, season }: LicenseFilters,
  ): SelectQueryBuilder<License> {
    const matches = this.dataSource
      .createQueryBuilder(License, 'license')
      // The planner drops an unused left join, such as these in a count.
      .leftJoinAndSelect('license.dog', 'dog')
      .leftJoinAndSelect('license.handler', 'handler')
      .where({ federationId })
      .andWhere(IS_LICENSE_REGISTERED_SQL);
    if (status) matches.andWhere(createStatusCondition(status, currentSeason));
    if (season) matches.andWhere({ season });
    const microchip = removeDigitSeparators(search);
    if (MICROCHIP_PATTERN.test(microchip)) return matches.andWhere('dog.microchip = :microchip', { microchip });
    const patterns = Object.fromEntries(
      createSearchPatterns(search).map((pattern, index) => [`pattern${index}`, pattern]),
    );
    const idQueries = Object.keys(patterns).map(createMatchingIdsSql);
    return idQueries.length > 0
      ? matches.andWhere(`license.id IN (${idQueries.join(' INTERSECT ')})`, patterns)
      : matches;
  }
}
