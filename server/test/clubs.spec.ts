import { describe, expect, it } from 'vitest';
import type { AffiliationStatus } from '../src/clubs/club.entity.js';
import { createFactories } from './support/factories.js';
import { CLUB_INPUT } from './support/organisation-inputs.js';
import { listReceivedNotices } from './support/received-notices.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createUser, createMember, createFederation, createClub, createEvent } = createFactories(server);

const REASON = 'The insurance certificate is missing.';

async function createAffiliation(affiliationStatus: AffiliationStatus) {
  const federation = await createFederation();
  const club = await createClub(federation, {
    affiliationStatus,
    federationId: affiliationStatus === 'none' ? null : federation.id,
  });
  const admin = await createMember(club, 'admin');
  const officer = await createMember(federation, 'officer');
  return {
    federation,
    club,
    admin,
    officer,
    sendRequest: () =>
      server.createClient(admin).post(`/clubs/${club.id}/affiliation`).send({ federationId: federation.id }),
    sendWithdrawal: () => server.createClient(admin).delete(`/clubs/${club.id}/affiliation`),
    sendDecision: (decision: 'approve' | 'reject' | 'revoke', reason = REASON) =>
      server
        .createClient(officer)
        .post(`/federations/${federation.id}/affiliations/${club.id}/${decision}`)
        .send({ reason }),
    getWorkspace: async () => (await server.createClient(admin).get(`/clubs/${club.id}/workspace`)).body,
  };
}

describe('profile', () => {
  it('makes the creator of a club its admin', async () => {
    const client = server.createClient(await createUser());

    const { body: club } = await client.post('/clubs').send(CLUB_INPUT);

    expect((await client.get('/me')).body.memberships).toMatchObject([{ orgId: club.id, role: 'admin' }]);
  });

  it('refuses a region of another country', async () => {
    const { body } = await server
      .createClient(await createUser())
      .post('/clubs')
      .send({ ...CLUB_INPUT, region: 'ES-GA' });

    expect(body.errors).toMatchObject([{ field: 'region', code: 'FIELD_INVALID' }]);
  });

  it('accepts a free-text region outside Portugal and Spain', async () => {
    const { body } = await server
      .createClient(await createUser())
      .post('/clubs')
      .send({ ...CLUB_INPUT, country: 'FR', region: 'Bretagne' });

    expect(body.region).toBe('Bretagne');
  });

  it('ignores affiliation fields in a profile change', async () => {
    const { club, admin, getWorkspace } = await createAffiliation('pending');

    await server
      .createClient(admin)
      .put(`/clubs/${club.id}`)
      .send({ ...CLUB_INPUT, affiliationStatus: 'affiliated' });

    expect(await getWorkspace()).toMatchObject({ name: 'Clube do Minho', affiliationStatus: 'pending' });
  });

  it('does not publish a pending affiliation', async () => {
    const { club } = await createAffiliation('pending');

    expect((await server.createClient().get(`/clubs/${club.id}`)).body.federation).toBeNull();
  });
});

describe('affiliation request', () => {
  it("appears in the federation's pending list", async () => {
    const { federation, club, officer, sendRequest } = await createAffiliation('none');
    await createAffiliation('pending');

    await sendRequest();

    const { body } = await server
      .createClient(officer)
      .get(`/federations/${federation.id}/affiliations?status=pending`);
    expect(body.items).toMatchObject([{ id: club.id }]);
  });

  it('notifies an officer once', async () => {
    const { officer, sendRequest } = await createAffiliation('none');

    await Promise.all([sendRequest(), sendRequest()]);

    expect(await listReceivedNotices(server, officer)).toMatchObject([{ type: 'affiliation_requested' }]);
  });

  it('is refused for an affiliated club', async () => {
    const { sendRequest } = await createAffiliation('affiliated');

    expect((await sendRequest()).body.code).toBe('AFFILIATION_EXISTS');
  });

  it('clears the reason of an earlier rejection', async () => {
    const { sendRequest, sendDecision, getWorkspace } = await createAffiliation('pending');
    await sendDecision('reject');

    await sendRequest();

    expect(await getWorkspace()).toMatchObject({ affiliationStatus: 'pending', affiliationReason: null });
  });

  it('cannot be approved after its withdrawal', async () => {
    const { sendWithdrawal, sendDecision } = await createAffiliation('pending');
    await sendWithdrawal();

    expect((await sendDecision('approve')).body.code).toBe('AFFILIATION_ALREADY_DECIDED');
  });
});

describe('affiliation decision', () => {
  it('publishes an approved affiliation', async () => {
    const { federation, club, sendDecision } = await createAffiliation('pending');

    await sendDecision('approve');

    expect((await server.createClient().get(`/clubs/${club.id}`)).body.federation.id).toBe(federation.id);
  });

  it('shows the club the reason of a rejection', async () => {
    const { sendDecision, getWorkspace } = await createAffiliation('pending');

    await sendDecision('reject');

    expect(await getWorkspace()).toMatchObject({ affiliationStatus: 'rejected', affiliationReason: REASON });
  });

  it('requires a reason for a rejection', async () => {
    const { sendDecision } = await createAffiliation('pending');

    expect((await sendDecision('reject', ' ')).body.errors).toMatchObject([
      { field: 'reason', code: 'FIELD_REQUIRED' },
    ]);
  });

  it('applies one of two simultaneous decisions', async () => {
    const { admin, sendDecision } = await createAffiliation('pending');

    await Promise.all([sendDecision('approve'), sendDecision('reject')]);

    expect(await listReceivedNotices(server, admin)).toHaveLength(1);
  });

  it('leaves a request to another federation pending', async () => {
    const { club, getWorkspace } = await createAffiliation('pending');
    const other = await createAffiliation('none');

    await server
      .createClient(other.officer)
      .post(`/federations/${other.federation.id}/affiliations/${club.id}/approve`)
      .expect(409);

    expect((await getWorkspace()).affiliationStatus).toBe('pending');
  });

  it('ends an affiliation with a reason', async () => {
    const { sendDecision, getWorkspace } = await createAffiliation('affiliated');

    await sendDecision('revoke');

    expect(await getWorkspace()).toMatchObject({ affiliationStatus: 'rejected', affiliationReason: REASON });
  });
});

describe('leaving a federation', () => {
  it('is refused while a published event is upcoming, and names it', async () => {
    const { club, sendWithdrawal } = await createAffiliation('affiliated');
    await createEvent(club);

    expect((await sendWithdrawal()).body).toMatchObject({
      code: 'CLUB_HAS_UPCOMING_EVENTS',
      params: { eventTitle: 'Open do Douro' },
    });
  });

  it('succeeds once the last event has ended', async () => {
    const { club, sendWithdrawal, getWorkspace } = await createAffiliation('affiliated');
    await createEvent(club);
    server.clock.setTime('2027-03-29T12:00:00Z');

    await sendWithdrawal();

    expect(await getWorkspace()).toMatchObject({ affiliationStatus: 'none', federation: null });
  });
});
