import { subDays } from 'date-fns';
import { CompetitionModel } from '../../src/federations/competition-model.entity.js';
import { getCurrentSeason } from '../../src/federations/current-season.js';
import { Federation } from '../../src/federations/federation.entity.js';
import { RankingDefinition } from '../../src/federations/ranking-definition.entity.js';
import type { User } from '../../src/users/user.entity.js';
import type { DemoCountry } from './data/names.js';
import { FEDERATIONS } from './data/organisations.js';
import type { SeedContext } from './seed-context.js';
import { seedMembership } from './seed-memberships.js';
import { type DemoAccounts, seedRandomUser } from './seed-users.js';

export interface SeededFederation {
  record: Federation;
  model: CompetitionModel;
  officer: User;
  currentSeason: number;
  /** The number of dogs licensed so far, from which the next license number follows. */
  licenseCount: number;
}

export type SeededFederations = Record<DemoCountry, SeededFederation>;

function seedFederation(
  context: SeedContext,
  country: DemoCountry,
  officer: User,
  rankingValues: Partial<RankingDefinition>,
): SeededFederation {
  const record = context.addRecord(Federation, { ...FEDERATIONS[country], country });
  const federationId = record.id;
  const currentSeason = getCurrentSeason(record, context.now);
  const model = context.addRecord(CompetitionModel, {
    federationId,
    name: 'Standard',
    createdAt: subDays(context.now, 700),
  });
  context.addRecord(CompetitionModel, {
    federationId,
    name: 'Open',
    maxRefusals: 4,
    rankingRule: 'course_faults_then_time',
    createdAt: subDays(context.now, 60),
  });
  context.addRecord(RankingDefinition, { federationId, season: currentSeason - 1, ...rankingValues });
  seedMembership(context, record, officer, 'officer');
  return { record, model, officer, currentSeason, licenseCount: 0 };
}

export function seedFederations(context: SeedContext, accounts: DemoAccounts): SeededFederations {
  const federations = {
    PT: seedFederation(context, 'PT', accounts.officer, {}),
    ES: seedFederation(context, 'ES', seedRandomUser(context, 'ES'), { cleanRunBonus: 2, bestResultCount: 12 }),
  };
  seedMembership(context, federations.PT.record, accounts.everyone, 'officer');
  return federations;
}
