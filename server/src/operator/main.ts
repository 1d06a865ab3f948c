import { parseConfiguration } from '../configuration/configuration.js';
import { createApplication } from '../create-application.js';
import { runEntryPoint } from '../run-entry-point.js';
import { parseCommand } from './parse-command.js';
import { runCommand } from './run-command.js';

await runEntryPoint(async () => {
  const command = parseCommand(process.argv.slice(2));
  // The application is never initialized, so it opens no port and starts no job worker.
  const application = await createApplication(parseConfiguration(process.env));
  try {
    console.log(await runCommand(application, command));
  } finally {
    await application.close();
  }
});
