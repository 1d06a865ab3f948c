import { subDays } from 'date-fns';
import { Club } from '../../src/clubs/club.entity.js';
import type { User } from '../../src/users/user.entity.js';
import { CLUB_DESCRIPTIONS, type ClubKey, CLUBS } from './data/organisations.js';
import type { SeedContext } from './seed-context.js';
import type { SeededFederation, SeededFederations } from './seed-federations.js';
import { seedInvitation, seedMembership } from './seed-memberships.js';
import { type DemoAccounts, seedRandomUser } from './seed-users.js';

export interface SeededClub {
  record: Club;
  federation: SeededFederation;
  judge: User;
}

export type SeededClubs = Record<ClubKey, SeededClub>;

function seedClub(
  context: SeedContext,
  key: ClubKey,
  federations: SeededFederations,
  members?: DemoAccounts,
): SeededClub {
  const { name, country, region, description, isAffiliationPending } = CLUBS[key];
  const federation = federations[country];
  const record = context.addRecord(Club, {
    name,
    country,
    region,
    description: description ?? CLUB_DESCRIPTIONS[country],
    contact: `info@${key}.example`,
    federationId: federation.record.id,
    affiliationStatus: isAffiliationPending ? 'pending' : 'affiliated',
    affiliationRequestedAt: subDays(context.now, isAffiliationPending ? context.random.nextInteger(1, 6) : 700),
  });
  const judge = members?.judge ?? seedRandomUser(context, country);
  seedMembership(context, record, members?.admin ?? seedRandomUser(context, country), 'admin');
  seedMembership(context, record, members?.staff ?? seedRandomUser(context, country), 'staff');
  seedMembership(context, record, judge, 'judge');
  return { record, federation, judge };
}

export function seedClubs(context: SeedContext, federations: SeededFederations, accounts: DemoAccounts): SeededClubs {
  const clubs = Object.fromEntries(
    (Object.keys(CLUBS) as ClubKey[]).map((key) => [
      key,
      seedClub(context, key, federations, key === 'douro' ? accounts : undefined),
    ]),
  ) as SeededClubs;

  // A user has one role per club, so the account with every role belongs to three clubs.
  seedMembership(context, clubs.douro.record, accounts.everyone, 'admin');
  seedMembership(context, clubs.tejo.record, accounts.everyone, 'staff');
  seedMembership(context, clubs.madrid.record, accounts.everyone, 'judge');
  seedInvitation(context, clubs.minho.record, accounts.handler.email, 'staff');
  seedInvitation(context, clubs.douro.record, 'hugo.seabra@mail.example', 'judge');
  return clubs;
}
