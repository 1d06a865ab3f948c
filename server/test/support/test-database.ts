import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from '../../dev/databases.js';
import { readDevEnvironment } from '../../dev/environment.js';
import { parseConfiguration } from '../../src/configuration/configuration.js';

export function getTestDatabaseUrl(name: string) {
  return getSiblingDatabaseUrl(parseConfiguration(readDevEnvironment()).DATABASE_URL, `test_${name}`);
}

/** Replaces this worker's database with a clone of the migrated template, and returns its URL. */
export async function recreateTestDatabase() {
  const databaseUrl = getTestDatabaseUrl(process.env.VITEST_POOL_ID!);
  await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl, getTestDatabaseUrl('template'));
  return databaseUrl;
}
