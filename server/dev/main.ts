import { MailDev } from 'maildev';
import { parseConfiguration } from '../src/configuration/configuration.js';
import { createApplication } from '../src/create-application.js';
import { runEntryPoint } from '../src/run-entry-point.js';
import { readDevEnvironment } from './environment.js';
import { prepareDatabase } from './prepare-database.js';

await runEntryPoint(async () => {
  const environment = readDevEnvironment();
  const configuration = parseConfiguration(environment);
  await prepareDatabase(configuration.DATABASE_URL);

  // The inbox binds the same interface as the API, so that a phone can use the demo sign-in.
  const inboxPort = Number(environment.MAIL_INBOX_PORT);
  await new MailDev({
    smtp: Number(new URL(configuration.SMTP_URL).port),
    ip: '127.0.0.1',
    web: inboxPort,
    webIp: configuration.HOST,
    silent: true,
  }).start();

  const application = await createApplication(configuration);
  await application.enableShutdownHooks().listen(configuration.PORT, configuration.HOST);
  console.log(`API: http://localhost:${configuration.PORT}/api  Mail inbox: http://localhost:${inboxPort}`);
});
