import { describe, expect, it } from 'vitest';
import { License } from '../src/licenses/license.entity.js';
import { User } from '../src/users/user.entity.js';
import { createEntryFixture } from './support/entry-fixture.js';
import { createFactories } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createDog, createTrial, createEntry } = createFactories(server);

describe('list', () => {
  it('groups entries by dog, with the contact and the note', async () => {
    const { event, trial, handler, submitEntries, getReview } = await createEntryFixture(server);
    const jumping = await createTrial(event, { discipline: 'jumping' });
    await submitEntries({ trialIds: [jumping.id, trial.id], note: 'Late arrival' });

    expect((await getReview()).participants).toMatchObject([
      {
        owner: { email: handler.email },
        note: 'Late arrival',
        entries: [{ trialId: trial.id }, { trialId: jumping.id }],
      },
    ]);
  });

  it('counts only submitted and accepted entries per trial', async () => {
    const { trial, handler, getReview } = await createEntryFixture(server);
    for (const status of ['submitted', 'accepted', 'rejected', 'withdrawn'] as const) {
      await createEntry(trial, await createDog(handler), { status });
    }

    expect((await getReview()).trials).toMatchObject([{ activeCount: 2, acceptedCount: 1 }]);
  });

  it('warns about a license revoked after submission', async () => {
    const { license, submitEntries, getReview } = await createEntryFixture(server);
    await submitEntries();
    await server.manager.update(License, license.id, { status: 'rejected' });

    expect((await getReview()).participants).toMatchObject([
      { license: null, entries: [{ warnings: ['license_missing'] }] },
    ]);
  });
});

describe('CSV export', () => {
  async function exportCsv(language: string) {
    const { event, trial, handler, dog, staffClient } = await createEntryFixture(server, {
      dog: { name: '=1+1', heightCm: 41.5 },
    });
    await server.manager.update(User, handler.id, { name: 'João Muñoz' });
    await createEntry(trial, dog);
    return (await staffClient.get(`/events/${event.id}/entries/export`).query({ language })).body.content as string;
  }

  it('keeps accents, behind a byte order mark', async () => {
    expect(await exportCsv('en')).toMatch(/^\uFEFFDate,.*,João Muñoz,/s);
  });

  it('keeps a dog named like a formula as text', async () => {
    expect(await exportCsv('en')).toContain(",'=1+1,");
  });

  it('uses semicolons and a decimal comma in Portuguese', async () => {
    expect(await exportCsv('pt')).toContain(';Shetland Sheepdog;41,5;');
  });

  it('groups the digits of the microchip', async () => {
    expect(await exportCsv('en')).toMatch(/,941( \d{3}){4},/);
  });
});
