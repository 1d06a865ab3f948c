import { randomUUID } from 'node:crypto';
import { RunConfirmation } from '../../src/runs/run-confirmation.entity.js';
import { type AccessRules, ORGANISERS, SIGNED_IN } from './access-rule.js';

export default {
  // The route answers per run; run-sync.spec.ts covers who may score.
  syncRuns: { allowed: SIGNED_IN, createRequest: () => ({ body: { runs: [] } }) },
  listJudgingTrials: { allowed: SIGNED_IN },
  getJudgingTrial: { allowed: ['admin', 'judge'], createRequest: ({ trial }) => ({ params: { id: trial.id } }) },
  setOpenEntry: {
    allowed: ['admin', 'judge'],
    createRequest: ({ trial }) => ({ params: { id: trial.id }, body: { entryId: null } }),
  },
  getRunLog: { allowed: ORGANISERS, createRequest: ({ trial }) => ({ params: { id: trial.id } }) },
  decideHeldRun: {
    allowed: ORGANISERS,
    createRequest: async ({ server, factories, trial, entry, users }) => {
      const { id } = await factories.insertRecord(RunConfirmation, {
        id: randomUUID(),
        trialId: trial.id,
        entryId: entry.id,
        isVoid: false,
        faults: 0,
        refusals: 0,
        timeSeconds: 38,
        confirmedBy: users.judge.id,
        confirmedAt: server.clock.now(),
        status: 'held',
        holdReason: 'entry_moved',
      });
      return { params: { id }, body: { decision: 'dismiss' } };
    },
  },
} satisfies AccessRules;
