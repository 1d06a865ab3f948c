import { beforeEach, expect, it } from 'vitest';
import { Trial } from '../src/events/trial.entity.js';
import { CompetitionModel } from '../src/federations/competition-model.entity.js';
import { createResultsFixture, type ResultsFixture } from './support/results-fixture.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let fixture: ResultsFixture;

beforeEach(async () => {
  fixture = await createResultsFixture(server);
});

const TIED_RUNS = { A: { timeSeconds: 38 }, B: { timeSeconds: 40 }, C: { timeSeconds: 40 }, D: { timeSeconds: 42 } };

async function listResults(trial: Trial) {
  return (await fixture.handlerClient.get(`/trials/${trial.id}/results`).expect(200)).body.items;
}

async function getCsvLines(path: string, language: string): Promise<string[]> {
  const { body } = await fixture.staffClient.get(path).query({ language }).expect(200);
  return body.content.trim().split('\r\n');
}

it('scores 64.02 s against an SCT of 58.02 s as 6.00 and Very good', async () => {
  const trial = await fixture.createScoredTrial({ A: { timeSeconds: 64.02 } }, { sctSeconds: 58.02 });

  expect(await listResults(trial)).toMatchObject([{ totalFaults: 6, qualification: 'very_good' }]);
});

it('gives tied runs the same rank and points', async () => {
  const trial = await fixture.createScoredTrial(TIED_RUNS, { sctSeconds: 45 });

  expect(await listResults(trial)).toMatchObject([
    { rank: 1, points: 10 },
    { rank: 2, points: 8 },
    { rank: 2, points: 8 },
    { rank: 4, points: 1 },
  ]);
});

it('exports the shared ranks and points, with decimal commas in Portuguese', async () => {
  const trial = await fixture.createScoredTrial(TIED_RUNS, { sctSeconds: 45 });

  expect((await getCsvLines(`/trials/${trial.id}/results/export`, 'pt')).slice(1)).toEqual([
    '2027-03-01;Agility · Grau 1 · M;1;1;A;Shetland Sheepdog;Inês Carvalho;0;0;38;4,74;0;0;Excelente;10;Provisório',
    '2027-03-01;Agility · Grau 1 · M;2;2;B;Shetland Sheepdog;Inês Carvalho;0;0;40;4,5;0;0;Excelente;8;Provisório',
    '2027-03-01;Agility · Grau 1 · M;2;3;C;Shetland Sheepdog;Inês Carvalho;0;0;40;4,5;0;0;Excelente;8;Provisório',
    '2027-03-01;Agility · Grau 1 · M;4;4;D;Shetland Sheepdog;Inês Carvalho;0;0;42;4,29;0;0;Excelente;1;Provisório',
  ]);
});

it('exports every trial of an event in one file', async () => {
  await fixture.createScoredTrial({ A: {}, B: {} });
  await fixture.createScoredTrial({ A: {} }, { discipline: 'jumping' });

  expect(await getCsvLines(`/events/${fixture.event.id}/results/export`, 'en')).toHaveLength(4);
});

it('leaves the figures of an eliminated run empty', async () => {
  const trial = await fixture.createScoredTrial({ A: { faults: 1, refusals: 3, timeSeconds: 31.2 } });

  expect(await listResults(trial)).toMatchObject([
    { eliminationReason: 'refusals', timeSeconds: null, totalFaults: null, qualification: null, rank: null },
  ]);
});

it('re-scores the trial when its SCT is corrected', async () => {
  const trial = await fixture.createScoredTrial({ A: { timeSeconds: 46.5 }, B: { faults: 1, timeSeconds: 39 } });
  expect((await listResults(trial))[0]).toMatchObject({ dogName: 'B', totalFaults: 5 });

  await server.manager.update(Trial, trial.id, { sctSeconds: 42 });

  expect((await listResults(trial))[0]).toMatchObject({ dogName: 'A', totalFaults: 4.5, qualification: 'excellent' });
});

it.each([
  ['faults_then_time', 'B'],
  ['course_faults_then_time', 'A'],
] as const)('breaks a tie of total faults under %s', async (rankingRule, expectedWinner) => {
  const trial = await fixture.createScoredTrial({
    A: { refusals: 1, timeSeconds: 45 },
    B: { faults: 1, refusals: 1, timeSeconds: 37.98 },
  });
  await server.manager.update(CompetitionModel, trial.modelId, { rankingRule });

  expect((await listResults(trial))[0].dogName).toBe(expectedWinner);
});

it('leaves time faults pending without an SCT', async () => {
  const trial = await fixture.createScoredTrial({ A: { faults: 1 } }, { sctSeconds: null, mctSeconds: null });

  expect(await listResults(trial)).toMatchObject([{ timeFaults: null, totalFaults: 5 }]);
});

it('exports no qualification without an SCT', async () => {
  const trial = await fixture.createScoredTrial({ A: {} }, { sctSeconds: null, mctSeconds: null });

  const [, line] = await getCsvLines(`/trials/${trial.id}/results/export`, 'en');

  expect(line).not.toContain('Excellent');
});

it('combines the dogs ranked in both disciplines by summed faults, then summed time', async () => {
  const agility = await fixture.createScoredTrial({
    A: { faults: 1, timeSeconds: 30 },
    B: { timeSeconds: 39.1 },
    C: { timeSeconds: 35 },
    D: { timeSeconds: 36 },
  });
  await fixture.createScoredTrial(
    { A: { timeSeconds: 30 }, B: { timeSeconds: 30.2 }, C: { manualOutcome: 'eliminated' }, D: { timeSeconds: 36 } },
    { discipline: 'jumping' },
  );

  const { body } = await fixture.handlerClient.get(`/trials/${agility.id}/combined-results`);

  expect(body.items).toMatchObject([
    { dogName: 'B', rank: 1, totalFaults: 0, timeSeconds: 69.3 },
    { dogName: 'D', rank: 2, totalFaults: 0, timeSeconds: 72 },
    { dogName: 'A', rank: 3, totalFaults: 5, timeSeconds: 60 },
  ]);
});

it('exports the figures of each discipline with the combined result', async () => {
  const agility = await fixture.createScoredTrial({ A: { faults: 1, timeSeconds: 38 } });
  await fixture.createScoredTrial({ A: { timeSeconds: 30.5 } }, { discipline: 'jumping' });

  const lines = await getCsvLines(`/trials/${agility.id}/combined-results/export`, 'en');

  expect(lines[1]).toBe('1,1,A,Shetland Sheepdog,Inês Carvalho,5,38,0,30.5,5,68.5');
});

it('has no combined result across days', async () => {
  const agility = await fixture.createScoredTrial({ A: {} });
  await fixture.createScoredTrial({ A: {} }, { discipline: 'jumping', date: '2027-03-02' });

  const { body } = await fixture.handlerClient.get(`/trials/${agility.id}/overview`);

  expect(body.hasCombinedResults).toBe(false);
});
