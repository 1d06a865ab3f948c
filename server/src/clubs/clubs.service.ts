import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { assertNoLostUpdate } from '../common/lost-update.js';
import { AccessService } from '../memberships/access.service.js';
import { Membership } from '../memberships/membership.entity.js';
import { Club } from './club.entity.js';
import type { ClubInput, ClubProfile, ClubUpdate, ClubWorkspace } from './clubs.schemas.js';
import { lockClub } from './lock-club.js';

@Injectable()
export class ClubsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly accessService: AccessService,
  ) {}

  /** Creates a club with the caller as its admin. */
  async createClub(userId: string, input: ClubInput): Promise<ClubProfile> {
    const clubId = await this.dataSource.transaction(async (manager) => {
      const { id } = await manager.save(manager.create(Club, input));
      await manager.insert(Membership, {
        userId,
        orgId: id,
        orgType: 'club',
        role: 'admin',
        status: 'active',
        createdAt: this.clock.now(),
      });
      return id;
    });
    return this.getClub(clubId);
  }

  /** A pending or rejected affiliation is not public. */
  async getClub(clubId: string): Promise<ClubProfile> {
    const club = await this.loadClub(clubId);
    return Object.assign(club, { federation: club.affiliationStatus === 'affiliated' ? club.federation : null });
  }

  async getWorkspace(userId: string, clubId: string): Promise<ClubWorkspace> {
    await this.accessService.assertPermission(userId, clubId, 'club:view');
    const memberCount = await this.dataSource.manager.countBy(Membership, { orgId: clubId, status: 'active' });
    return Object.assign(await this.loadClub(clubId), { memberCount });
  }

  async updateClub(userId: string, clubId: string, { base, ...input }: ClubUpdate): Promise<ClubProfile> {
    await this.accessService.assertPermission(userId, clubId, 'club:manage');
    await this.dataSource.transaction(async (manager) => {
      assertNoLostUpdate(await lockClub(manager, clubId), base, input);
      await manager.update(Club, clubId, input);
    });
    return this.getClub(clubId);
  }

  private loadClub(clubId: string): Promise<Club> {
    return this.dataSource.manager.findOneOrFail(Club, { where: { id: clubId }, relations: { federation: true } });
  }
}
