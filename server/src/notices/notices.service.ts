import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import type { NewNotice } from './notice-types.js';
import { Notice } from './notice.entity.js';

@Injectable()
export class NoticesService {
  constructor(private readonly clock: Clock) {}

  /** Stores `notices` in the transaction of `manager`, so that they exist only if the causing write commits. */
  async sendNotices(manager: EntityManager, notices: NewNotice[]): Promise<void> {
    const createdAt = this.clock.now();
    await manager
      .createQueryBuilder()
      .insert()
      .into(Notice)
      .values(notices.map((notice) => ({ ...notice, createdAt })))
      .orIgnore()
      .execute();
  }
}
