import { describe, expect, it } from 'vitest';
import { Membership } from '../src/memberships/membership.entity.js';
import { createEmailAddress, createFactories } from './support/factories.js';
import { listReceivedNotices } from './support/received-notices.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createMember, createFederation, createClub } = createFactories(server);

type TestMember = Awaited<ReturnType<typeof createMember>>;

async function createStaffedClub() {
  const club = await createClub(await createFederation());
  return { club, admin: await createMember(club, 'admin'), staff: await createMember(club, 'staff') };
}

function removeMember(caller: TestMember, member: TestMember) {
  return server.createClient(caller).delete(`/memberships/${member.membershipId}`);
}

function changeRole(caller: TestMember, member: TestMember, role: string) {
  return server.createClient(caller).patch(`/memberships/${member.membershipId}`).send({ role });
}

it('hides addresses and open invitations from a member who is not an admin', async () => {
  const { club, admin, staff } = await createStaffedClub();
  await server
    .createClient(admin)
    .post(`/clubs/${club.id}/invitations`)
    .send({ email: createEmailAddress(), role: 'judge' });

  const { body } = await server.createClient(staff).get(`/clubs/${club.id}/members`);

  expect(body.items).toMatchObject([
    { status: 'active', email: null },
    { status: 'active', email: null },
  ]);
});

describe('role change', () => {
  it('grants the permissions of the new role', async () => {
    const { admin, staff } = await createStaffedClub();
    await changeRole(admin, staff, 'admin');

    expect((await changeRole(staff, admin, 'judge')).status).toBe(204);
  });

  it('notifies the member once when it is repeated', async () => {
    const { admin, staff } = await createStaffedClub();

    await changeRole(admin, staff, 'judge');
    await changeRole(admin, staff, 'judge');

    expect(await listReceivedNotices(server, staff)).toEqual([
      { type: 'role_changed', params: { orgName: 'Clube do Douro', role: 'judge' } },
    ]);
  });

  it('is refused for an officer', async () => {
    const officer = await createMember(await createFederation(), 'officer');

    expect((await changeRole(officer, officer, 'admin')).body.code).toBe('OFFICER_ROLE_FIXED');
  });
});

describe('removal', () => {
  it('revokes access at once', async () => {
    const { club, admin, staff } = await createStaffedClub();

    await removeMember(admin, staff);

    expect((await server.createClient(staff).get(`/clubs/${club.id}/workspace`)).status).toBe(403);
  });

  it('notifies the removed member', async () => {
    const { admin, staff } = await createStaffedClub();

    await removeMember(admin, staff);

    expect(await listReceivedNotices(server, staff)).toMatchObject([{ type: 'membership_removed' }]);
  });

  it('sends no notice to a member who leaves', async () => {
    const { staff } = await createStaffedClub();

    await removeMember(staff, staff).expect(204);

    expect(await listReceivedNotices(server, staff)).toEqual([]);
  });

  it("is refused to the officer of the club's federation", async () => {
    const federation = await createFederation();
    const staff = await createMember(await createClub(federation), 'staff');

    expect((await removeMember(await createMember(federation, 'officer'), staff)).status).toBe(403);
  });
});

describe('last admin', () => {
  it('cannot leave', async () => {
    const { admin } = await createStaffedClub();

    expect((await removeMember(admin, admin)).body.code).toBe('LAST_CLUB_ADMIN');
  });

  it('cannot be demoted', async () => {
    const { admin } = await createStaffedClub();

    expect((await changeRole(admin, admin, 'staff')).body.code).toBe('LAST_CLUB_ADMIN');
  });

  it('is not replaced by an invited admin', async () => {
    const { club, admin } = await createStaffedClub();
    await server
      .createClient(admin)
      .post(`/clubs/${club.id}/invitations`)
      .send({ email: createEmailAddress(), role: 'admin' });

    expect((await removeMember(admin, admin)).body.code).toBe('LAST_CLUB_ADMIN');
  });

  it.each([
    [
      'both leave',
      (first: TestMember, second: TestMember) => [removeMember(first, first), removeMember(second, second)],
    ],
    [
      'each removes the other',
      (first: TestMember, second: TestMember) => [removeMember(first, second), removeMember(second, first)],
    ],
    [
      'each demotes the other',
      (first: TestMember, second: TestMember) => [
        changeRole(first, second, 'staff'),
        changeRole(second, first, 'staff'),
      ],
    ],
  ])('remains when two admins act at once: %s', async (_name, sendRequests) => {
    const { club, admin } = await createStaffedClub();

    await Promise.all(sendRequests(admin, await createMember(club, 'admin')));

    expect(await server.manager.countBy(Membership, { orgId: club.id, role: 'admin' })).toBe(1);
  });
});

it('keeps one officer when every officer leaves at once', async () => {
  const federation = await createFederation();
  const officers = await Promise.all(Array.from({ length: 5 }, () => createMember(federation, 'officer')));

  const responses = await Promise.all(officers.map((officer) => removeMember(officer, officer)));

  expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(['LAST_FEDERATION_OFFICER']);
});
