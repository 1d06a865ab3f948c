import { DataSource } from 'typeorm';
import { parseConfiguration } from './configuration/configuration.js';
import { createApplication } from './create-application.js';
import { runEntryPoint } from './run-entry-point.js';
import { CONNECTION_BACKLOG } from './web/prioritize-connections.js';

await runEntryPoint(async () => {
  const configuration = parseConfiguration(process.env);
  const application = await createApplication(configuration);
  if (await application.get(DataSource).showMigrations()) {
    throw new Error('The database in DATABASE_URL has pending migrations. Run `npm run migrate` first.');
  }
  await application
    .enableShutdownHooks()
    .listen({ port: configuration.PORT, host: configuration.HOST, backlog: CONNECTION_BACKLOG });
});
