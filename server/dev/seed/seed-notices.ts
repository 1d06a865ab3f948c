import { differenceInHours, subHours } from 'date-fns';
import { toInstant } from '../../src/common/time-zones.js';
import type { NoticeContent } from '../../src/notices/notice-types.js';
import { Notice } from '../../src/notices/notice.entity.js';
import type { User } from '../../src/users/user.entity.js';
import type { SeededClubs } from './seed-clubs.js';
import type { SeedContext } from './seed-context.js';
import type { SeededEvent } from './seed-events.js';
import type { DemoAccounts } from './seed-users.js';

const UNREAD_AGE_HOURS = 36;

function addNotice(context: SeedContext, user: User, ageHours: number, content: NoticeContent): void {
  const createdAt = subHours(context.now, ageHours);
  const readAt = ageHours > UNREAD_AGE_HOURS ? createdAt : null;
  context.addRecord(Notice, { ...content, userId: user.id, createdAt, readAt });
}

/** Adds the notices that the demo dogs' events would have sent. */
export function seedEventNotices(
  context: SeedContext,
  { definition, record }: SeededEvent,
  accounts: DemoAccounts,
): void {
  if (!definition.hasDemoDogs) return;
  const params = { eventId: record.id, eventTitle: record.title };
  if (definition.stage === 'running') {
    addNotice(context, accounts.handler, 14, { type: 'start_lists_published', params });
    addNotice(context, accounts.everyone, 14, { type: 'start_lists_published', params });
  }
  if (definition.stage === 'closed') {
    addNotice(context, accounts.handler, 30, {
      type: 'entries_accepted',
      params: { ...params, dogNames: ['Bóris', 'Faísca'], entryCount: 4 },
    });
  }
  if (definition.stage === 'finished') {
    const ageHours = differenceInHours(context.now, toInstant(`${record.endDate}T18:00`, record.timeZone));
    addNotice(context, accounts.handler, ageHours, { type: 'results_published', params });
  }
}

/** Adds the notices of the pending invitation and affiliation requests. */
export function seedOrganisationNotices(context: SeedContext, clubs: SeededClubs, accounts: DemoAccounts): void {
  addNotice(context, accounts.handler, 48, {
    type: 'invitation_received',
    params: { orgName: clubs.minho.record.name, role: 'staff' },
  });
  for (const { record, federation } of Object.values(clubs)) {
    if (record.affiliationStatus !== 'pending') continue;
    const params = {
      clubId: record.id,
      clubName: record.name,
      federationId: federation.record.id,
      federationName: federation.record.name,
    };
    addNotice(context, accounts.officer, 24, { type: 'affiliation_requested', params });
    addNotice(context, accounts.everyone, 24, { type: 'affiliation_requested', params });
  }
}
