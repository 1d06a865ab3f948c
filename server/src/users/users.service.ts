import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import type { Language } from '../common/common.schemas.js';
import { lockEnteredEvents } from '../events/lock-entered-events.js';
import { lockUser } from './lock-user.js';
import { User } from './user.entity.js';
import type { OwnMembership, Profile, ProfileChanges } from './users.schemas.js';

@Injectable()
export class UsersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async findOrCreateUser(email: string, language: Language): Promise<User> {
    await this.dataSource
      .createQueryBuilder()
      .insert()
      .into(User)
      .values({ email, language, createdAt: this.clock.now() })
      .orIgnore()
      .execute();
    return this.dataSource.manager.findOneByOrFail(User, { email });
  }

  async getProfile(userId: string): Promise<Profile> {
    const [{ id, email, name, language, theme, country, mutedNoticeCategories }, memberships] = await Promise.all([
      this.dataSource.manager.findOneByOrFail(User, { id: userId }),
      this.listActiveMemberships(userId),
    ]);
    return { id, email: email ?? '', name, language, theme, country, mutedNoticeCategories, memberships };
  }

  async updateProfile(userId: string, changes: ProfileChanges): Promise<Profile> {
    await this.dataSource.transaction(async (manager) => {
      if (changes.name === undefined) await lockUser(manager, userId);
      else await lockEnteredEvents(manager, userId);
      await manager.save(User, { id: userId, ...changes });
    });
    return this.getProfile(userId);
  }

  private listActiveMemberships(userId: string): Promise<OwnMembership[]> {
    return this.dataSource.sql`
      SELECT membership.id, membership.org_id AS "orgId", membership.org_type AS "orgType", membership.role,
             coalesce(club.name, federation.name) AS "orgName"
      FROM memberships membership
      LEFT JOIN clubs club ON club.id = membership.org_id
      LEFT JOIN federations federation ON federation.id = membership.org_id
      WHERE membership.user_id = ${userId} AND membership.status = 'active'
      ORDER BY membership.org_type, "orgName"`;
  }
}
