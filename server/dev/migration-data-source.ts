import { parseConfiguration } from '../src/configuration/configuration.js';
import { runMigrations } from '../src/database/run-migrations.js';
import { createStandaloneDataSource } from './data-source.js';
import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from './databases.js';
import { readDevEnvironment } from './environment.js';

// The TypeORM CLI compares the entities with a database that only the migrations have built.
const databaseUrl = getSiblingDatabaseUrl(parseConfiguration(readDevEnvironment()).DATABASE_URL, 'schema');
await dropDatabase(databaseUrl);
await createDatabaseIfMissing(databaseUrl);
await runMigrations(databaseUrl);

export default createStandaloneDataSource(databaseUrl);
