import { parseConfiguration } from '../configuration/configuration.js';
import { runEntryPoint } from '../run-entry-point.js';
import { runMigrations } from './run-migrations.js';

await runEntryPoint(async () => {
  await runMigrations(parseConfiguration(process.env).DATABASE_URL);
  console.log('The database schema is up to date.');
});
