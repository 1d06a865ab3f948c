import { parseConfiguration } from './configuration/configuration.js';
import { createApplication } from './create-application.js';
import { runEntryPoint } from './run-entry-point.js';

await runEntryPoint(async () => {
  const configuration = parseConfiguration(process.env);
  const application = await createApplication(configuration);
  await application.enableShutdownHooks().listen(configuration.PORT, configuration.HOST);
});
