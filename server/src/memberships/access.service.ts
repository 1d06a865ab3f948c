import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, In } from 'typeorm';
import { ProblemException } from '../problems/problem.exception.js';
import { Membership, type MembershipRole } from './membership.entity.js';

/** The roles that hold each permission in their own club or federation. */
const PERMITTED_ROLES = {
  'club:view': ['admin', 'staff', 'judge'],
  'club:manage': ['admin'],
  'events:manage': ['admin', 'staff'],
  'courses:set': ['admin', 'staff', 'judge'],
  'runs:score': ['admin', 'judge'],
  'results:amend': ['admin'],
  'federation:manage': ['officer'],
} satisfies Record<string, MembershipRole[]>;

export type Permission = keyof typeof PERMITTED_ROLES;

/** Inside a transaction, pass its `manager`: a second pool connection per request can exhaust the pool. */
@Injectable()
export class AccessService {
  constructor(private readonly dataSource: DataSource) {}

  async hasPermission(
    userId: string | null,
    orgId: string,
    permission: Permission,
    manager: EntityManager = this.dataSource.manager,
  ): Promise<boolean> {
    if (userId === null) return false;
    return manager.existsBy(Membership, { userId, orgId, status: 'active', role: In(PERMITTED_ROLES[permission]) });
  }

  async assertPermission(
    userId: string | null,
    orgId: string,
    permission: Permission,
    manager?: EntityManager,
  ): Promise<void> {
    if (!(await this.hasPermission(userId, orgId, permission, manager))) {
      throw new ProblemException('FORBIDDEN', `The user lacks permission ${permission} in organisation ${orgId}.`);
    }
  }

  /** Returns the ids of the organisations in which the user holds `permission`. */
  async listPermittedOrgIds(userId: string, permission: Permission): Promise<string[]> {
    const memberships = await this.dataSource.manager.findBy(Membership, {
      userId,
      status: 'active',
      role: In(PERMITTED_ROLES[permission]),
    });
    return memberships.map((membership) => membership.orgId);
  }

  /** Returns the ids of the users who hold `permission`, typically as the recipients of a notice. */
  async listPermittedUserIds(manager: EntityManager, orgId: string, permission: Permission): Promise<string[]> {
    const memberships = await manager.findBy(Membership, {
      orgId,
      status: 'active',
      role: In(PERMITTED_ROLES[permission]),
    });
    return memberships.flatMap((membership) => membership.userId ?? []);
  }
}
