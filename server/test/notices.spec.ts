import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { eraseUser } from '../src/account/erase-user.js';
import { Membership } from '../src/memberships/membership.entity.js';
import type { NewNotice } from '../src/notices/notice-types.js';
import { Notice } from '../src/notices/notice.entity.js';
import { NoticesService } from '../src/notices/notices.service.js';
import { interleaveWithTransaction } from './support/concurrent-transaction.js';
import { createEmailAddress, createFactories } from './support/factories.js';
import { retryFailedJobs, waitForJobs } from './support/jobs.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createUser, createClub, createFederation, insertRecord } = createFactories(server);

const eventId = randomUUID();

function createCancellation(user: { id: string }, reason = 'Storm'): NewNotice {
  return { userId: user.id, type: 'event_cancelled', params: { eventId, eventTitle: 'Open do Douro', reason } };
}

function sendNotices(...notices: NewNotice[]) {
  return server.manager.transaction((manager) => server.application.get(NoticesService).sendNotices(manager, notices));
}

async function listNotices(user: { token: string }, query: object = {}) {
  const { body } = await server
    .createClient(user)
    .get('/notices')
    .query({ language: 'en', ...query })
    .expect(200);
  return body;
}

async function getUnreadCount(user: { token: string }) {
  return (await server.createClient(user).get('/notices/unread-count')).body.count;
}

it('stores no notice for an account that is being deleted', async () => {
  const user = await createUser();

  await interleaveWithTransaction(server, {
    firstWrite: (manager) => eraseUser(manager, user.id, user.email!, server.clock.now()),
    sendRequest: () => sendNotices(createCancellation(user)),
  });

  expect(await server.manager.countBy(Notice, { userId: user.id })).toBe(0);
});

describe('notice list', () => {
  it('renders a notice in the requested language, although its event does not exist', async () => {
    const user = await createUser();
    await sendNotices(createCancellation(user));

    expect((await listNotices(user, { language: 'es' })).items).toMatchObject([
      { title: 'Prueba cancelada: Open do Douro', category: 'events', path: `/events/${eventId}`, isRead: false },
    ]);
  });

  it('lists the newest notice first', async () => {
    const user = await createUser();
    await sendNotices(createCancellation(user, 'older'));
    server.clock.setTime('2027-03-02T12:00:00Z');
    await sendNotices(createCancellation(user, 'newer'));

    expect((await listNotices(user)).items[0].body).toContain('newer');
  });

  it('paginates notices that share a creation time', async () => {
    const user = await createUser();
    await sendNotices(...['a', 'b', 'c'].map((reason) => createCancellation(user, reason)));

    const firstPage = await listNotices(user, { limit: 2 });
    const secondPage = await listNotices(user, { limit: 2, cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...secondPage.items].map((notice) => String(notice.body.at(-1))).sort()).toEqual([
      'a',
      'b',
      'c',
    ]);
  });

  it('marks one notice as read', async () => {
    const user = await createUser();
    await sendNotices(createCancellation(user), createCancellation(user));

    await server.createClient(user).post(`/notices/${(await listNotices(user)).items[0].id}/read`);
    expect(await getUnreadCount(user)).toBe(1);
  });

  it("marks all of the caller's notices as read, and no other user's", async () => {
    const [user, otherUser] = [await createUser(), await createUser()];
    await sendNotices(createCancellation(user), createCancellation(user), createCancellation(otherUser));

    await server.createClient(user).post('/notices/read');
    expect([await getUnreadCount(user), await getUnreadCount(otherUser)]).toEqual([0, 1]);
  });
});

describe('notice mail', () => {
  it("uses the recipient's language and links to the subject", async () => {
    const user = await createUser({ language: 'pt' });
    await sendNotices(createCancellation(user));
    await waitForJobs(server);

    expect(server.mailbox.listMail(user.email!)).toMatchObject([
      {
        subject: 'Prova cancelada: Open do Douro',
        text: expect.stringContaining(`${server.configuration.APP_URL}/events/${eventId}`),
      },
    ]);
  });

  it("escapes users' text in the HTML part", async () => {
    const user = await createUser();
    await sendNotices(createCancellation(user, '<img src=x>'));
    await waitForJobs(server);

    expect(server.mailbox.listMail(user.email!)[0]!.html).toContain('&#60;img src=x&#62;');
  });

  it('lists a notice of a muted category without mailing it', async () => {
    const user = await createUser({ mutedNoticeCategories: ['events'] });
    await sendNotices(createCancellation(user));
    await waitForJobs(server);

    expect(server.mailbox.listMail(user.email!)).toEqual([]);
    expect(await getUnreadCount(user)).toBe(1);
  });

  it('is delivered once after an outage of the SMTP host', async () => {
    const user = await createUser();
    server.mailbox.isAvailable = false;
    await sendNotices(createCancellation(user));
    await waitForJobs(server);
    expect(server.mailbox.listMail(user.email!)).toEqual([]);

    server.mailbox.isAvailable = true;
    await retryFailedJobs(server);
    expect(server.mailbox.listMail(user.email!)).toHaveLength(1);
  });

  it('reaches an invited address that has no account', async () => {
    const invitedEmail = createEmailAddress();
    const club = await createClub(await createFederation());
    const invitation = await insertRecord(Membership, {
      invitedEmail,
      orgId: club.id,
      orgType: 'club',
      role: 'judge',
      status: 'invited',
      createdAt: server.clock.now(),
    });

    await server.application.get(NoticesService).sendInvitationMail(server.manager, invitation.id, 'es');
    await waitForJobs(server);
    expect(server.mailbox.listMail(invitedEmail)).toMatchObject([{ subject: 'Invitación de Clube do Douro' }]);
  });
});

describe('sendNotices', () => {
  it('stores no job when the transaction rolls back', async () => {
    const user = await createUser();
    const countJobs = () => server.manager.sql`SELECT count(*) FROM pgboss.job`;
    const expectedJobCount = await countJobs();

    const transaction = server.manager.transaction(async (manager) => {
      await server.application.get(NoticesService).sendNotices(manager, [createCancellation(user)]);
      throw new Error('Rollback');
    });
    await expect(transaction).rejects.toThrow('Rollback');
    expect(await countJobs()).toEqual(expectedJobCount);
  });

  it('skips a deleted account', async () => {
    const user = await createUser({ email: null, name: null, deletedAt: server.clock.now() });
    await sendNotices(createCancellation(user));

    expect(await server.manager.countBy(Notice, { userId: user.id })).toBe(0);
  });

  it('stores one notice for each of 15,000 recipients', async () => {
    const recipients: { id: string }[] = await server.manager.sql`
      INSERT INTO users (language, created_at) SELECT 'en', ${server.clock.now()}::timestamptz FROM generate_series(1, 15000)
      RETURNING id`;
    const initialCount = await server.manager.count(Notice);

    await sendNotices(...recipients.map((recipient) => createCancellation(recipient)));
    expect(await server.manager.count(Notice)).toBe(initialCount + 15_000);
  });
});
