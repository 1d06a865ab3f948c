import { describe, expect, it } from 'vitest';
import { addCalendarDays } from '../src/common/time-zones.js';
import type { Event } from '../src/events/event.entity.js';
import type { TrialBatch, TrialsUpdate } from '../src/events/trial-editor.schemas.js';
import type { Trial } from '../src/events/trial.entity.js';
import { CompetitionModel } from '../src/federations/competition-model.entity.js';
import { createFactories } from './support/factories.js';
import { createOrganiserFixture } from './support/organiser-fixture.js';
import { listReceivedNotices } from './support/received-notices.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const factories = createFactories(server);

const FULL_WEEKEND = {
  dates: ['2027-03-27', '2027-03-28'],
  disciplines: ['agility', 'jumping'],
  levels: [1, 2, 3],
  sizeCategories: ['S', 'M', 'I', 'L'],
};

async function createFixture(values: Partial<Event> = {}) {
  const fixture = await createOrganiserFixture(server, values);
  const { client, event } = fixture;
  const path = `/events/${event.id}`;
  return {
    ...fixture,
    createTrials: (batch: Partial<TrialBatch> = {}) =>
      client.post(`${path}/trials`).send({ version: 1, ...FULL_WEEKEND, ...batch }),
    updateTrials: (trials: Trial[], changes: Partial<TrialsUpdate>) =>
      client.patch(`${path}/trials`).send({ version: 1, trialIds: trials.map(({ id }) => id), ...changes }),
    deleteTrial: (trial: Trial) => client.post(`${path}/trials/delete`).send({ version: 1, trialIds: [trial.id] }),
    saveRingOrder: (trials: { id: string; startTime: string | null }[]) =>
      client.put(`${path}/ring-order`).send({ version: 1, date: event.startDate, ring: 1, trials }),
  };
}

describe('adding trials', () => {
  it('creates 48 trials for a full weekend in one request', async () => {
    const { createTrials } = await createFixture();

    const { body } = await createTrials();

    expect(body.trials).toHaveLength(48);
  });

  it('skips a combination that the event has', async () => {
    const { event, createTrials } = await createFixture();
    await factories.createTrial(event);

    const { body } = await createTrials();

    expect(body.trials).toHaveLength(48);
  });

  it('appends to the ring', async () => {
    const { event, createTrials } = await createFixture();
    await factories.createTrial(event, { sequenceIndex: 4 });

    const { body } = await createTrials({ dates: [event.startDate], levels: [2], sizeCategories: ['S'] });

    expect(body.trials).toMatchObject([{ sequenceIndex: 4 }, { sequenceIndex: 5 }, { sequenceIndex: 6 }]);
  });

  it('refuses a day outside the event', async () => {
    const { createTrials } = await createFixture();

    expect((await createTrials({ dates: ['2027-03-29'] })).body.code).toBe('TRIAL_DATE_OUTSIDE_EVENT');
  });

  it('names the limit of 400 trials', async () => {
    const { event, createTrials } = await createFixture({ endDate: '2027-04-20' });
    const dates = Array.from({ length: 17 }, (_, index) => addCalendarDays(event.startDate, index));

    const { body } = await createTrials({ dates });

    expect(body).toMatchObject({ code: 'TRIAL_COUNT_EXCEEDED', params: { limit: 400 } });
  });

  it("refuses another federation's model", async () => {
    const { createTrials } = await createFixture();
    const { id: federationId } = await factories.createFederation();
    const model = await server.manager.findOneByOrFail(CompetitionModel, { federationId });

    expect((await createTrials({ modelId: model.id })).body.code).toBe('TRIAL_MODEL_INVALID');
  });
});

describe('editing trials', () => {
  it('keeps the entries and their order when the judge and course length change', async () => {
    const { client, event, createEntries, updateTrials } = await createFixture();
    const trial = await factories.createTrial(event);
    const entries = (await createEntries(trial, ['A', 'B', 'C', 'D', 'E'])).reverse();
    await factories.createStartList(trial, entries);

    const { body } = await updateTrials([trial], { judgeName: 'Ana Vidal', courseLengthM: 182.5 });

    expect(body.trials).toMatchObject([{ judgeName: 'Ana Vidal', courseLengthM: 182.5, acceptedCount: 5 }]);
    const startList = await client.get(`/trials/${trial.id}/start-order`);
    expect(startList.body.starters).toMatchObject(entries.map(({ id }) => ({ entryId: id })));
  });

  it('changes only the given fields of each selected trial', async () => {
    const { event, updateTrials } = await createFixture();
    const first = await factories.createTrial(event, { sctSeconds: 40 });
    const second = await factories.createTrial(event, { sctSeconds: 44, level: 2, sequenceIndex: 1 });

    const { body } = await updateTrials([first, second], { entryLimit: 30 });

    expect(body.trials).toMatchObject([
      { entryLimit: 30, sctSeconds: 40 },
      { entryLimit: 30, sctSeconds: 44 },
    ]);
  });

  it('replaces a member judge with a typed name', async () => {
    const { club, event, updateTrials } = await createFixture();
    const trial = await factories.createTrial(event, { judgeUserId: (await factories.createMember(club, 'judge')).id });

    const { body } = await updateTrials([trial], { judgeName: 'Ana Vidal' });

    expect(body.trials).toMatchObject([{ judgeUserId: null, judgeName: 'Ana Vidal' }]);
  });

  it('puts a trial last in its new ring, without its start time', async () => {
    const { event, updateTrials } = await createFixture();
    const trial = await factories.createTrial(event, { startTime: '08:00' });
    await factories.createTrial(event, { ring: 2, level: 2 });

    const { body } = await updateTrials([trial], { ring: 2 });

    expect(body.trials[1]).toMatchObject({ id: trial.id, ring: 2, sequenceIndex: 1, startTime: null });
  });

  it.each<[Partial<TrialsUpdate>, string]>([
    [{ level: 2 }, 'TRIAL_CLASS_LOCKED'],
    [{ sizeCategory: 'L' }, 'TRIAL_CLASS_LOCKED'],
    [{ discipline: 'jumping' }, 'TRIAL_CLASS_LOCKED'],
    [{ entryLimit: 1 }, 'TRIAL_LIMIT_BELOW_ACCEPTED'],
    [{ mctSeconds: 39.99 }, 'TRIAL_MCT_BELOW_SCT'],
    [{ version: 0, ring: 2 }, 'EVENT_VERSION_STALE'],
  ])('refuses %j for a trial with two entries and SCT 40', async (changes, expectedCode) => {
    const { event, createEntries, updateTrials } = await createFixture();
    const trial = await factories.createTrial(event, { sctSeconds: 40 });
    await createEntries(trial, ['A', 'B']);

    expect((await updateTrials([trial], changes)).body.code).toBe(expectedCode);
  });

  it('notifies a handler once when two of their trials move to another day', async () => {
    const { event, updateTrials } = await createFixture();
    const trials = [await factories.createTrial(event), await factories.createTrial(event, { discipline: 'jumping' })];
    const handler = await factories.createUser();
    const dog = await factories.createDog(handler);
    for (const trial of trials) await factories.createEntry(trial, dog);

    await updateTrials(trials, { date: '2027-03-28' }).expect(200);

    expect(await listReceivedNotices(server, handler)).toMatchObject([
      { type: 'trials_rescheduled', params: { date: '2027-03-28' } },
    ]);
  });

  it('does not notify the handlers of a trial that is already on that day', async () => {
    const { event, createEntries, updateTrials } = await createFixture();
    const saturdayTrial = await factories.createTrial(event);
    const sundayTrial = await factories.createTrial(event, { level: 2, date: '2027-03-28' });
    const [entry] = await createEntries(sundayTrial, ['A']);

    await updateTrials([saturdayTrial, sundayTrial], { date: '2027-03-28' }).expect(200);

    expect(await listReceivedNotices(server, { id: entry.handlerId })).toEqual([]);
  });

  it('refuses a change that duplicates another trial', async () => {
    const { event, updateTrials } = await createFixture();
    await factories.createTrial(event, { level: 2 });

    const { body } = await updateTrials([await factories.createTrial(event)], { level: 2 });

    expect(body.code).toBe('TRIAL_ALREADY_EXISTS');
  });

  it('refuses a judge who is not a member', async () => {
    const { event, updateTrials } = await createFixture();
    const outsider = await factories.createUser();

    const { body } = await updateTrials([await factories.createTrial(event)], { judgeUserId: outsider.id });

    expect(body.code).toBe('TRIAL_JUDGE_NOT_MEMBER');
  });

  it('saves a trial whose unchanged judge has left the club', async () => {
    const { event, updateTrials } = await createFixture();
    const formerJudge = await factories.createUser();
    const trial = await factories.createTrial(event, { judgeUserId: formerJudge.id });

    const { body } = await updateTrials([trial], { judgeUserId: formerJudge.id, sctSeconds: 45 });

    expect(body.trials).toMatchObject([{ judgeUserId: formerJudge.id, sctSeconds: 45 }]);
  });

  it("refuses another event's trial", async () => {
    const { updateTrials } = await createFixture();
    const otherTrial = await factories.createTrial((await createFixture()).event);

    expect((await updateTrials([otherTrial], { ring: 2 })).body.code).toBe('TRIAL_SELECTION_STALE');
  });

  it('refuses a trial with published results', async () => {
    const { event, updateTrials } = await createFixture({ status: 'running' });
    const trial = await factories.createTrial(event, { resultsPublished: true });

    expect((await updateTrials([trial], { sctSeconds: 50 })).body.code).toBe('TRIAL_NOT_EDITABLE');
  });
});

describe('deleting trials', () => {
  it('deletes a trial without entries', async () => {
    const { event, deleteTrial } = await createFixture({ status: 'draft' });

    expect((await deleteTrial(await factories.createTrial(event))).body.trials).toEqual([]);
  });

  it('refuses a trial with entries', async () => {
    const { event, createEntries, deleteTrial } = await createFixture();
    const trial = await factories.createTrial(event);
    await createEntries(trial, ['A']);

    expect((await deleteTrial(trial)).body.code).toBe('TRIAL_HAS_ENTRIES');
  });

  it('keeps the last trial of a published event', async () => {
    const { event, deleteTrial } = await createFixture();

    expect((await deleteTrial(await factories.createTrial(event))).body.code).toBe('EVENT_HAS_NO_TRIALS');
  });
});

describe('ordering a ring', () => {
  async function createRingFixture() {
    const { event, saveRingOrder } = await createFixture();
    const first = await factories.createTrial(event);
    const second = await factories.createTrial(event, { level: 2, sequenceIndex: 1 });
    return { saveRingOrder, firstId: first.id, secondId: second.id };
  }

  it('saves the order and the optional start times', async () => {
    const { saveRingOrder, firstId, secondId } = await createRingFixture();
    const trials = [
      { id: secondId, startTime: '08:30' },
      { id: firstId, startTime: null },
    ];

    expect((await saveRingOrder(trials)).body.trials).toMatchObject(trials);
  });

  it('refuses a start time earlier than the previous one', async () => {
    const { saveRingOrder, firstId, secondId } = await createRingFixture();

    const { body } = await saveRingOrder([
      { id: firstId, startTime: '10:00' },
      { id: secondId, startTime: '09:00' },
    ]);

    expect(body.code).toBe('TRIAL_START_TIMES_OUT_OF_ORDER');
  });

  it('refuses an order that omits a trial', async () => {
    const { saveRingOrder, firstId } = await createRingFixture();

    expect((await saveRingOrder([{ id: firstId, startTime: null }])).body.code).toBe('TRIAL_SELECTION_STALE');
  });
});
