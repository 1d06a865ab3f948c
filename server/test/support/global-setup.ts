import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases.js';
import { runMigrations } from '../../src/database/run-migrations.js';
import { getTestDatabaseUrl } from './test-database.js';

export default async function createTemplateDatabase() {
  const templateUrl = getTestDatabaseUrl('template');
  await dropDatabase(templateUrl);
  await createDatabaseIfMissing(templateUrl);
  await runMigrations(templateUrl);
}
