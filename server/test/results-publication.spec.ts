import { beforeEach, expect, it } from 'vitest';
import { Event } from '../src/events/event.entity.js';
import { Trial } from '../src/events/trial.entity.js';
import { Notice } from '../src/notices/notice.entity.js';
import { createResultsFixture, type ResultsFixture } from './support/results-fixture.js';
import { createRunUpload } from './support/ring.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let fixture: ResultsFixture;

beforeEach(async () => {
  fixture = await createResultsFixture(server);
});

function publishTrials(trials: Trial[], allowsMissingRuns = false) {
  return fixture.staffClient
    .post(`/events/${fixture.event.id}/results/publish`)
    .send({ trialIds: trials.map((trial) => trial.id), allowsMissingRuns });
}

it('makes the results public', async () => {
  const trial = await fixture.createScoredTrial({ A: {} });

  await publishTrials([trial]).expect(204);

  const { body } = await fixture.visitorClient.get(`/trials/${trial.id}/results`);
  expect(body).toMatchObject({ state: 'published', items: [{ dogName: 'A' }] });
});

it('refuses missing runs that the organiser has not allowed', async () => {
  const trial = await fixture.createScoredTrial({ A: {}, B: null });

  expect((await publishTrials([trial])).body.code).toBe('RESULTS_RUNS_MISSING');
});

it('publishes a missing run as DNS', async () => {
  const trial = await fixture.createScoredTrial({ A: null, B: {} });

  await publishTrials([trial], true).expect(204);

  const { body } = await fixture.visitorClient.get(`/trials/${trial.id}/results`);
  expect(body.items).toMatchObject([{ dogName: 'B' }, { dogName: 'A', outcome: 'dns', rank: null }]);
});

it('publishes none of the trials when one lacks its course times', async () => {
  const completeTrial = await fixture.createScoredTrial({ A: {} });
  const unmeasuredTrial = await fixture.createScoredTrial({ A: {} }, { mctSeconds: null });

  const { body } = await publishTrials([completeTrial, unmeasuredTrial]);

  expect(body.code).toBe('RESULTS_COURSE_TIMES_MISSING');
  expect(await server.manager.countBy(Trial, { eventId: fixture.event.id, resultsPublished: true })).toBe(0);
});

it('refuses a cancelled trial', async () => {
  const trial = await fixture.createScoredTrial({ A: {} }, { cancellationReason: 'Storm' });

  expect((await publishTrials([trial])).body.code).toBe('RESULTS_TRIAL_NOT_SCORABLE');
});

it("refuses another event's trial", async () => {
  const otherTrial = await (await createResultsFixture(server)).createScoredTrial({ A: {} });

  expect((await publishTrials([otherTrial])).status).toBe(404);
});

it('notifies a handler once, however many dogs, trials and repeats', async () => {
  const trials = [await fixture.createScoredTrial({ A: {}, B: {} }), await fixture.createScoredTrial({ A: {} })];

  await Promise.all([publishTrials(trials).expect(204), publishTrials(trials).expect(204)]);

  expect(await server.manager.countBy(Notice, { userId: fixture.handler.id, type: 'results_published' })).toBe(1);
});

it('finishes the event with its last trial', async () => {
  await publishTrials([await fixture.createScoredTrial({ A: {} })]);

  expect(await server.manager.findOneBy(Event, { id: fixture.event.id })).toMatchObject({ status: 'finished' });
});

it('does not finish the event while another trial has entries to review', async () => {
  const secondDayTrial = await fixture.factories.createTrial(fixture.event, { date: '2027-03-02' });
  const dog = await fixture.factories.createDog(fixture.handler);
  await fixture.factories.createEntry(secondDayTrial, dog, { status: 'submitted' });

  await publishTrials([await fixture.createScoredTrial({ A: {} })]).expect(204);

  expect(await server.manager.findOneBy(Event, { id: fixture.event.id })).toMatchObject({ status: 'running' });
});

it('tells the organiser who has no run', async () => {
  await fixture.createScoredTrial({ A: {}, B: null });

  const { body } = await fixture.staffClient.get(`/events/${fixture.event.id}/results`);

  expect(body.trials).toMatchObject([{ competitorsWithoutRun: [{ dogName: 'B', bib: 2 }] }]);
});

it('counts the overwritten runs of each trial', async () => {
  const trial = await fixture.createScoredTrial({ A: null });
  const judge = await fixture.factories.createMember(fixture.club, 'judge');
  const runs = [0, 1].map((faults) => createRunUpload(trial.entries.A!, { faults }));
  await server.createClient(judge).post('/runs/sync').send({ runs }).expect(200);

  const { body } = await fixture.staffClient.get(`/events/${fixture.event.id}/results`);

  expect(body.trials).toMatchObject([{ overwrittenRunCount: 1, heldRunCount: 0 }]);
});
