import { subDays } from 'date-fns';
import type { Level, SizeCategory } from '../../src/common/common.schemas.js';
import { Dog, SEXES } from '../../src/dogs/dog.entity.js';
import { HealthRecord } from '../../src/dogs/health-record.entity.js';
import type { License } from '../../src/licenses/license.entity.js';
import type { User } from '../../src/users/user.entity.js';
import { type DemoCountry, DOG_NAMES, SIZE_PROFILES } from './data/names.js';
import type { SeedContext } from './seed-context.js';
import type { SeededFederations } from './seed-federations.js';
import { seedApprovedLicenses, seedPendingLicense, seedPendingRenewal, seedRejectedLicense } from './seed-licenses.js';
import { type DemoAccounts, seedRandomUser } from './seed-users.js';

/** A dog with approved licenses. */
export interface Competitor {
  dog: Dog;
  level: Level;
  /** From 0 to 1; a higher value gives faster and cleaner runs. */
  skill: number;
  vaccinations: HealthRecord[];
  licenses: License[];
}

export interface SeededCompetitors {
  /** The dogs of the demo accounts. */
  demo: Competitor[];
  others: Competitor[];
}

const COMPETITOR_COUNTS = { PT: 190, ES: 90 };
const PENDING_LICENSE_COUNTS = { PT: 48, ES: 5 };
const PENDING_RENEWAL_COUNT = 12;
// Repeated values weight the random choice.
const WEIGHTED_SIZES: SizeCategory[] = ['S', 'S', 'M', 'M', 'M', 'I', 'I', 'L', 'L', 'L', 'L'];
const WEIGHTED_LEVELS: Level[] = [1, 1, 1, 2, 2, 2, 3, 3];

function seedDog(context: SeedContext, owner: User, values: Partial<Dog> = {}): Dog {
  const { random } = context;
  const sex = random.pickItem(SEXES);
  const sizeCategory = random.pickItem(WEIGHTED_SIZES);
  const { breeds, minHeightCm, maxHeightCm } = SIZE_PROFILES[sizeCategory];
  return context.addRecord(Dog, {
    ownerId: owner.id,
    name: random.pickItem(DOG_NAMES[sex]),
    breed: random.pickItem(breeds),
    sex,
    birthDate: context.getDate(-random.nextInteger(1000, 3000)),
    microchip: `${owner.country === 'PT' ? 620 : 724}098${random.nextInteger(1e8, 1e9 - 1)}`,
    heightCm: random.nextInteger(minHeightCm, maxHeightCm),
    sizeCategory,
    createdAt: subDays(context.now, 790),
    ...values,
  });
}

/** Adds a vet check and two consecutive yearly vaccinations, of which the later has `remainingDayCount` days left. */
function seedHealthRecords(context: SeedContext, dog: Dog, remainingDayCount: number): HealthRecord[] {
  context.addRecord(HealthRecord, {
    dogId: dog.id,
    type: 'vet_check',
    date: context.getDate(-context.random.nextInteger(20, 120)),
    notes: 'Check-up: OK',
  });
  return [remainingDayCount - 365, remainingDayCount].map((endDayOffset) =>
    context.addRecord(HealthRecord, {
      dogId: dog.id,
      type: 'vaccination',
      date: context.getDate(endDayOffset - 364),
      validUntil: context.getDate(endDayOffset),
      notes: 'DHPPi + L4 + R',
    }),
  );
}

function seedDemoCompetitors(
  context: SeedContext,
  federations: SeededFederations,
  accounts: DemoAccounts,
): Competitor[] {
  const faisca = seedDog(context, accounts.handler, {
    name: 'Faísca',
    breed: 'Shetland Sheepdog',
    sex: 'F',
    heightCm: 41,
    sizeCategory: 'M',
    birthDate: context.getDate(-1700),
  });
  const boris = seedDog(context, accounts.handler, {
    name: 'Bóris',
    breed: 'Border Collie',
    sex: 'M',
    heightCm: 54,
    sizeCategory: 'L',
    birthDate: context.getDate(-1050),
  });
  const tejo = seedDog(context, accounts.everyone, {
    name: 'Tejo',
    breed: 'Cão da Serra de Aires',
    sex: 'M',
    heightCm: 46,
    sizeCategory: 'I',
  });
  seedPendingLicense(context, boris, federations.ES);
  return [
    {
      dog: faisca,
      level: 2,
      skill: 0.95,
      vaccinations: seedHealthRecords(context, faisca, 290),
      licenses: Object.values(federations).flatMap((federation) =>
        seedApprovedLicenses(context, faisca, federation, 2),
      ),
    },
    {
      dog: boris,
      level: 1,
      skill: 0.55,
      vaccinations: seedHealthRecords(context, boris, 19),
      licenses: seedApprovedLicenses(context, boris, federations.PT, 1),
    },
    {
      dog: tejo,
      level: 3,
      skill: 0.7,
      vaccinations: seedHealthRecords(context, tejo, 200),
      licenses: seedApprovedLicenses(context, tejo, federations.PT, 3),
    },
  ];
}

/** Adds `dogCount` dogs, of which about one in three shares an owner with the previous one. */
function seedRandomDogs(context: SeedContext, country: DemoCountry, dogCount: number): Dog[] {
  let owner: User | undefined;
  return Array.from({ length: dogCount }, () => {
    if (!owner || context.random.nextBoolean(0.7)) owner = seedRandomUser(context, country);
    return seedDog(context, owner);
  });
}

export function seedRenewalRequests(context: SeedContext, federations: SeededFederations): void {
  for (const dog of seedRandomDogs(context, 'PT', PENDING_RENEWAL_COUNT)) {
    seedHealthRecords(context, dog, context.random.nextInteger(40, 350));
    seedPendingRenewal(context, dog, federations.PT, context.random.pickItem(WEIGHTED_LEVELS));
  }
}

export function seedDogs(
  context: SeedContext,
  federations: SeededFederations,
  accounts: DemoAccounts,
): SeededCompetitors {
  const { random } = context;
  const demo = seedDemoCompetitors(context, federations, accounts);
  const others: Competitor[] = [];
  for (const country of ['PT', 'ES'] as const) {
    for (const dog of seedRandomDogs(context, country, COMPETITOR_COUNTS[country])) {
      const level = random.pickItem(WEIGHTED_LEVELS);
      others.push({
        dog,
        level,
        skill: random.nextNumber(0.1, 0.9),
        vaccinations: seedHealthRecords(context, dog, random.nextInteger(40, 350)),
        licenses: seedApprovedLicenses(context, dog, federations[country], level),
      });
    }
    for (const dog of seedRandomDogs(context, country, PENDING_LICENSE_COUNTS[country])) {
      if (random.nextBoolean(0.9)) seedHealthRecords(context, dog, random.nextInteger(40, 350));
      seedPendingLicense(context, dog, federations[country]);
    }
  }
  for (const dog of seedRandomDogs(context, 'PT', 3)) seedRejectedLicense(context, dog, federations.PT);
  return { demo, others };
}
