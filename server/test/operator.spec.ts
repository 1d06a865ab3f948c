import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { RankingDefinition } from '../src/federations/ranking-definition.entity.js';
import { parseCommand } from '../src/operator/parse-command.js';
import { runCommand } from '../src/operator/run-command.js';
import { createEmailAddress, createFactories } from './support/factories.js';
import { waitForJobs } from './support/jobs.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createFederation, createUser } = createFactories(server);

const CREATE_FEDERATION = 'create-federation --name Liga --short-name LIA --country ES --time-zone Europe/Madrid';

async function runCommandLine(commandLine: string) {
  return runCommand(server.application, parseCommand(commandLine.split(' ')));
}

it('prints the usage for an unknown command', async () => {
  await expect(runCommandLine('delete-federation')).rejects.toThrow('Usage:');
});

describe('create-federation', () => {
  it('prints the id of the new federation', async () => {
    const id = await runCommandLine(`${CREATE_FEDERATION} --regime informative --season-start-month 9`);

    const { body } = await server.createClient().get(`/federations/${id}`);
    expect(body).toMatchObject({ name: 'Liga', shortName: 'LIA', licenseRegime: 'informative', seasonStartMonth: 9 });
  });

  it('creates the default competition model, named in the given language', async () => {
    const id = await runCommandLine(`${CREATE_FEDERATION} --language es`);

    const { body } = await server.createClient().get(`/federations/${id}/competition-models`);
    expect(body.items).toMatchObject([
      { name: 'Estándar', faultPoints: 5, refusalPoints: 5, timeFaultPerSecond: 1, maxRefusals: 3 },
    ]);
  });

  it('creates the default ranking definition for the current season', async () => {
    const federationId = await runCommandLine(CREATE_FEDERATION);

    expect(await server.manager.findBy(RankingDefinition, { federationId })).toMatchObject([
      { season: 2027, pointsByRank: [10, 8, 6, 1, 1, 1, 1, 1, 1, 1], minimumQualification: 'excellent' },
    ]);
  });

  it('names an invalid option', async () => {
    await expect(runCommandLine(`${CREATE_FEDERATION} --season-start-month 13`)).rejects.toThrow(
      '--season-start-month: ',
    );
  });
});

describe('invite-officer', () => {
  it('creates an invitation that the address can answer', async () => {
    const federation = await createFederation();
    const user = await createUser();

    await runCommandLine(`invite-officer --federation ${federation.id} --email ${user.email}`);

    expect((await server.createClient(user).get('/me/invitations')).body.items).toMatchObject([
      { orgId: federation.id, role: 'officer' },
    ]);
  });

  it('mails an address that has no account', async () => {
    const email = createEmailAddress();

    await runCommandLine(`invite-officer --federation ${(await createFederation()).id} --email ${email}`);
    await waitForJobs(server);

    expect(server.mailbox.listMail(email)).toHaveLength(1);
  });

  it('names an unknown federation id', async () => {
    const id = randomUUID();

    await expect(runCommandLine(`invite-officer --federation ${id} --email ${createEmailAddress()}`)).rejects.toThrow(
      id,
    );
  });
});
