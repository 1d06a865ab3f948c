import { Membership } from '../../src/memberships/membership.entity.js';
import type { Factories } from '../support/factories.js';
import { TEST_START_TIME } from '../support/test-clock.js';
import type { TestServer } from '../support/test-server.js';

/**
 * `handler` owns the fixture's dog. `outsider` is an admin and an officer of other organisations.
 * `invitee` has unaccepted invitations to the fixture's club and federation.
 */
export const SIGNED_IN = ['outsider', 'invitee', 'handler', 'admin', 'staff', 'judge', 'officer'] as const;
export const EVERYONE = ['visitor', ...SIGNED_IN] as const;
export const ORGANISERS = ['admin', 'staff'] as const;
export type Actor = (typeof EVERYONE)[number];

export async function createAccessFixture(server: TestServer, factories: Factories) {
  const federation = await factories.createFederation();
  const club = await factories.createClub(federation);
  const event = await factories.createEvent(club);
  const trial = await factories.createTrial(event);
  const handler = await factories.createUser();
  const dog = await factories.createDog(handler);

  const otherFederation = await factories.createFederation();
  const outsider = await factories.createMember(await factories.createClub(otherFederation), 'admin');
  const officerValues = { orgType: 'federation', role: 'officer', createdAt: TEST_START_TIME } as const;
  await factories.insertRecord(Membership, {
    ...officerValues,
    orgId: otherFederation.id,
    userId: outsider.id,
    status: 'active',
  });

  const invitee = await factories.createUser();
  const invitationValues = { invitedEmail: invitee.email, status: 'invited', createdAt: TEST_START_TIME } as const;
  await factories.insertRecord(Membership, { ...officerValues, ...invitationValues, orgId: federation.id });

  return {
    server,
    factories,
    federation,
    club,
    event,
    trial,
    dog,
    vaccination: await factories.createVaccination(dog),
    license: await factories.createLicense(dog, federation),
    entry: await factories.createEntry(trial, dog),
    invitation: await factories.insertRecord(Membership, {
      ...invitationValues,
      orgId: club.id,
      orgType: 'club',
      role: 'admin',
    }),
    users: {
      visitor: undefined,
      outsider,
      invitee,
      handler,
      admin: await factories.createMember(club, 'admin'),
      staff: await factories.createMember(club, 'staff'),
      judge: await factories.createMember(club, 'judge'),
      officer: await factories.createMember(federation, 'officer'),
    },
  };
}

export type AccessFixture = Awaited<ReturnType<typeof createAccessFixture>>;

export interface AccessRequest {
  /** Values of the route's path parameters. */
  params?: Record<string, string | number>;
  query?: object;
  body?: object;
}

interface AccessRule {
  allowed: readonly Actor[];
  /** Builds a request that passes validation, so that the response reflects the access check. */
  createRequest?: (fixture: AccessFixture) => AccessRequest | Promise<AccessRequest>;
}

/** Access rules by OpenAPI operation id. Each `*.access.ts` file default-exports one set. */
export type AccessRules = Record<string, AccessRule>;
