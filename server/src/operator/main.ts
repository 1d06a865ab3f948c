import { parseConfiguration } from '../configuration/configuration.js';
import { createApplication } from '../create-application.js';
import { runEntryPoint } from '../run-entry-point.js';
import { parseCommand } from './parse-command.js';
import { runCommand } from './run-command.js';

await runEntryPoint(async () => {
  const command = parseCommand(process.argv.slice(2));
  const application = await createApplication(parseConfiguration(process.env));
  try {
    // Initialization connects the job queue, which stores the invitation's mail. No port is opened.
    await application.init();
    console.log(await runCommand(application, command));
  } finally {
    await application.close();
  }
});
