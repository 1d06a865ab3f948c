import { parseConfiguration } from '../src/configuration/configuration.js';
import { runEntryPoint } from '../src/run-entry-point.js';
import { dropDatabase } from './databases.js';
import { readDevEnvironment } from './environment.js';
import { prepareDatabase } from './prepare-database.js';

await runEntryPoint(async () => {
  const { DATABASE_URL } = parseConfiguration(readDevEnvironment());
  await dropDatabase(DATABASE_URL);
  await prepareDatabase(DATABASE_URL);
  console.log('Recreated the demo data.');
});
