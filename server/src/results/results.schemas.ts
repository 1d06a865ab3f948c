import { z } from 'zod';
import { dateSchema, idSchema, instantSchema } from '../common/common.schemas.js';
import { eventStatusSchema, trialIdsSchema, trialSummarySchema } from '../events/trial.schemas.js';
import { courseFiguresSchema } from '../runs/run-sync.schemas.js';
import { QUALIFICATIONS } from '../scoring/score-run.js';

/** `scheduled` has no published start list yet; `ready` has one and has not started. */
const trialStateSchema = z
  .enum(['scheduled', 'ready', 'live', 'complete', 'published', 'cancelled'])
  .meta({ id: 'TrialState' });
export type TrialState = z.output<typeof trialStateSchema>;

const competitorSchema = z
  .object({
    entryId: idSchema,
    dogId: idSchema,
    dogName: z.string(),
    breed: z.string().nullable(),
    /** Null for a deleted account. */
    handlerName: z.string().nullable(),
    bib: z.int().nullable(),
  })
  .meta({ id: 'TrialCompetitor' });

const trialResultSchema = z
  .object({
    ...competitorSchema.shape,
    rank: z.int().nullable(),
    outcome: z.enum(['clean', 'faulted', 'eliminated', 'dns']),
    eliminationReason: z.enum(['refusals', 'time', 'judge']).nullable(),
    qualification: z.enum(QUALIFICATIONS).nullable(),
    faults: z.int(),
    refusals: z.int(),
    timeSeconds: z.number().nullable(),
    timeFaults: z.number().nullable(),
    totalFaults: z.number().nullable(),
    speedMetresPerSecond: z.number().nullable(),
    /** Null when the event earns no ranking points. */
    points: z.int().nullable(),
  })
  .meta({ id: 'TrialResult' });
export type TrialResult = z.input<typeof trialResultSchema>;

const progressShape = { state: trialStateSchema, entryCount: z.int(), runCount: z.int() };

const scheduledTrialSchema = trialSummarySchema
  .extend({ ...progressShape, ring: z.int(), startTime: z.string().nullable() })
  .meta({ id: 'ScheduledTrial' });
export type ScheduledTrial = z.input<typeof scheduledTrialSchema>;

const eventReferenceSchema = z.object({ id: idSchema, title: z.string() });

export const liveStartListSchema = z
  .object({
    ...progressShape,
    ...courseFiguresSchema.shape,
    runningEntryId: idSchema.nullable(),
    secondsPerDog: z.int().nullable(),
    items: z.array(
      z.object({ ...competitorSchema.shape, order: z.int(), hasRun: z.boolean() }).meta({ id: 'LiveStartListItem' }),
    ),
  })
  .meta({ id: 'LiveStartList' });
export type LiveStartList = z.input<typeof liveStartListSchema>;

export const trialResultsSchema = z
  .object({
    ...progressShape,
    ...courseFiguresSchema.shape,
    resultsPublished: z.boolean(),
    resultsAmendedAt: instantSchema.nullable(),
    items: z.array(trialResultSchema),
  })
  .meta({ id: 'TrialResults' });
export type TrialResults = z.input<typeof trialResultsSchema>;

export const trialOverviewSchema = z
  .object({
    ...scheduledTrialSchema.shape,
    ...courseFiguresSchema.shape,
    event: eventReferenceSchema,
    judgeName: z.string().nullable(),
    cancellationReason: z.string().nullable(),
    hasCombinedResults: z.boolean(),
    ownDogIds: z.array(idSchema),
    canSeeProvisionalResults: z.boolean(),
    canCorrectRuns: z.boolean(),
  })
  .meta({ id: 'TrialOverview' });
export type TrialOverview = z.input<typeof trialOverviewSchema>;

const combinedFiguresShape = { totalFaults: z.number().nullable(), timeSeconds: z.number().nullable() };

export const combinedResultsSchema = z
  .object({
    resultsPublished: z.boolean(),
    trials: z.array(trialSummarySchema),
    items: z.array(
      z
        .object({
          ...competitorSchema.omit({ entryId: true }).shape,
          ...combinedFiguresShape,
          rank: z.int().nullable(),
          /** One item per element of `trials`, in the same order. */
          runs: z.array(z.object(combinedFiguresShape)),
        })
        .meta({ id: 'CombinedResult' }),
    ),
  })
  .meta({ id: 'CombinedResults' });
export type CombinedResults = z.input<typeof combinedResultsSchema>;

export const ownRunSchema = z
  .object({
    ...competitorSchema.pick({ entryId: true, dogId: true, dogName: true, bib: true }).shape,
    event: eventReferenceSchema,
    trial: scheduledTrialSchema,
    /** Null until the start list is published. */
    order: z.int().nullable(),
    isRunning: z.boolean(),
    dogsBeforeCount: z.int().nullable(),
    waitMinutes: z.int().nullable(),
    result: trialResultSchema.nullable(),
  })
  .meta({ id: 'OwnRun' });
export type OwnRun = z.input<typeof ownRunSchema>;

export const eventDaySchema = z
  .object({
    event: eventReferenceSchema.extend({ venue: z.string(), status: eventStatusSchema }),
    /** The current date at the venue. */
    today: dateSchema,
    trials: z.array(
      z
        .object({ ...scheduledTrialSchema.shape, runningDog: competitorSchema.nullable() })
        .meta({ id: 'EventDayTrial' }),
    ),
    ownRuns: z.array(ownRunSchema),
  })
  .meta({ id: 'EventDay' });
export type EventDay = z.input<typeof eventDaySchema>;

export const resultsOverviewSchema = z
  .object({
    trials: z.array(
      z
        .object({
          ...scheduledTrialSchema.shape,
          hasCourseTimes: z.boolean(),
          isAmended: z.boolean(),
          heldRunCount: z.int(),
          overwrittenRunCount: z.int(),
          competitorsWithoutRun: z.array(competitorSchema),
        })
        .meta({ id: 'ResultsOverviewTrial' }),
    ),
  })
  .meta({ id: 'ResultsOverview' });
export type ResultsOverview = z.input<typeof resultsOverviewSchema>;

export const resultsPublicationSchema = z
  .object({
    trialIds: trialIdsSchema,
    /** Confirms that the dogs without a run are published as DNS. */
    allowsMissingRuns: z.boolean().default(false),
  })
  .meta({ id: 'ResultsPublication' });
export type ResultsPublication = z.output<typeof resultsPublicationSchema>;
