import { expect, it } from 'vitest';
import type { MembershipRole } from '../src/memberships/membership.entity.js';
import { createEmailAddress, createFactories } from './support/factories.js';
import { waitForJobs } from './support/jobs.js';
import { listReceivedNotices } from './support/received-notices.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createUser, createMember, createFederation, createClub } = createFactories(server);

async function createClubWithAdmin() {
  const club = await createClub(await createFederation());
  const admin = await createMember(club, 'admin');
  const sendInvitation = (email: string | null, role: MembershipRole = 'staff') =>
    server.createClient(admin).post(`/clubs/${club.id}/invitations`).send({ email, role });
  return { club, admin, sendInvitation };
}

async function createInvitedUser() {
  const { club, admin, sendInvitation } = await createClubWithAdmin();
  const invitee = await createUser();
  await sendInvitation(invitee.email, 'judge').expect(204);
  const client = server.createClient(invitee);
  const { body } = await client.get('/me/invitations');
  return { club, admin, invitee, client, invitationId: body.items[0].id as string };
}

it('sends one notice to an invited address that has an account', async () => {
  const { invitee } = await createInvitedUser();

  expect(await listReceivedNotices(server, invitee)).toEqual([
    { type: 'invitation_received', params: { orgName: 'Clube do Douro', role: 'judge' } },
  ]);
});

it('mails an invited address that has no account', async () => {
  const { sendInvitation } = await createClubWithAdmin();
  const email = createEmailAddress();

  await sendInvitation(email);
  await waitForJobs(server);

  expect(server.mailbox.listMail(email)).toMatchObject([{ subject: expect.stringContaining('Clube do Douro') }]);
});

it('shows an invitation to an account created later, whatever the case of the typed address', async () => {
  const { sendInvitation } = await createClubWithAdmin();
  const email = createEmailAddress();
  await sendInvitation(` ${email.toUpperCase()} `);

  const { body } = await server.createClient(await createUser({ email })).get('/me/invitations');

  expect(body.items).toMatchObject([{ orgName: 'Clube do Douro', orgType: 'club', role: 'staff' }]);
});

it('does not reveal the name of an invitee who has an account', async () => {
  const { club, admin, invitee } = await createInvitedUser();

  const { body } = await server.createClient(admin).get(`/clubs/${club.id}/members`);

  expect(body.items[1]).toMatchObject({ status: 'invited', email: invitee.email, name: null, userId: null });
});

it('grants the role when the invitation is accepted', async () => {
  const { club, client, invitationId } = await createInvitedUser();

  await client.post(`/me/invitations/${invitationId}/accept`).expect(204);

  expect((await client.get('/me')).body.memberships).toMatchObject([{ orgId: club.id, role: 'judge' }]);
});

it('deletes a declined invitation', async () => {
  const { client, invitationId } = await createInvitedUser();

  await client.post(`/me/invitations/${invitationId}/decline`).expect(204);

  expect((await client.get('/me/invitations')).body.items).toEqual([]);
});

it('refuses to accept a cancelled invitation', async () => {
  const { admin, client, invitationId } = await createInvitedUser();
  await server.createClient(admin).delete(`/memberships/${invitationId}`).expect(204);

  const { body } = await client.post(`/me/invitations/${invitationId}/accept`);

  expect(body.code).toBe('NOT_FOUND');
});

it('refuses to invite a member', async () => {
  const { admin, sendInvitation } = await createClubWithAdmin();

  const { body } = await sendInvitation(admin.email);

  expect(body.errors).toMatchObject([{ field: 'email', code: 'ALREADY_MEMBER' }]);
});

it('stores one of two simultaneous invitations to an address', async () => {
  const { sendInvitation } = await createClubWithAdmin();
  const email = createEmailAddress();

  const responses = await Promise.all([sendInvitation(email), sendInvitation(email)]);

  expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(['ALREADY_INVITED']);
});

it('refuses the officer role in a club', async () => {
  const { sendInvitation } = await createClubWithAdmin();

  const { body } = await sendInvitation(createEmailAddress(), 'officer');

  expect(body.errors).toMatchObject([{ field: 'role', code: 'FIELD_INVALID' }]);
});

it('refuses an officer invitation that names the id of a club', async () => {
  const { club, admin } = await createClubWithAdmin();

  const { body } = await server
    .createClient(admin)
    .post(`/federations/${club.id}/invitations`)
    .send({ email: createEmailAddress() });

  expect(body.code).toBe('NOT_FOUND');
});

it('limits a user to 50 invitations a day', async () => {
  const { sendInvitation } = await createClubWithAdmin();
  for (let index = 0; index < 50; index += 1) await sendInvitation(createEmailAddress()).expect(204);

  const { body } = await sendInvitation(createEmailAddress());

  expect(body.code).toBe('RATE_LIMITED');
});
