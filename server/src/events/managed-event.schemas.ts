import { z } from 'zod';
import { dateSchema, idSchema, instantSchema } from '../common/common.schemas.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { EVENT_ACTIONS } from './event-transitions.js';
import { PUBLICATION_BLOCKERS } from './publication-blockers.js';
import { eventStatusSchema, trialSummarySchema } from './trial.schemas.js';

const managedTrialSchema = trialSummarySchema
  .extend({
    modelId: idSchema,
    ring: z.int(),
    sequenceIndex: z.int(),
    startTime: z.string().nullable(),
    entryLimit: z.int().nullable(),
    judgeUserId: idSchema.nullable(),
    /** The member's name, or the typed one. */
    judgeName: z.string().nullable(),
    courseLengthM: z.number().nullable(),
    sctSeconds: z.number().nullable(),
    mctSeconds: z.number().nullable(),
    startListVersion: z.int(),
    startListPublished: z.boolean(),
    resultsPublished: z.boolean(),
    cancellationReason: z.string().nullable(),
    /** Counts entries of every status. */
    entryCount: z.int(),
    submittedCount: z.int(),
    acceptedCount: z.int(),
    runCount: z.int(),
  })
  .meta({ id: 'ManagedTrial' });

const eventSummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  startDate: dateSchema,
  endDate: dateSchema,
  venue: z.string(),
  status: eventStatusSchema,
  entryClose: instantSchema,
  entryCloseLocal: z.string(),
});

export const managedEventSchema = eventSummarySchema
  .extend({
    version: z.int(),
    clubId: idSchema,
    clubName: z.string(),
    federationId: idSchema,
    federationName: z.string(),
    country: z.string(),
    region: z.string(),
    timeZone: z.string(),
    description: z.string(),
    contact: z.string(),
    cancellationReason: z.string().nullable(),
    sanctionRevocationReason: z.string().nullable(),
    allowedActions: z.array(z.enum(EVENT_ACTIONS).meta({ id: 'EventAction' })),
    /** Empty unless the event is a draft that cannot be published yet. */
    publicationBlockers: z.array(z.enum(PUBLICATION_BLOCKERS).meta({ id: 'PublicationBlocker' })),
    /** Dogs and handlers with a submitted or accepted entry. */
    dogCount: z.int(),
    handlerCount: z.int(),
    /** Ordered by date, ring and `sequenceIndex`. */
    trials: z.array(managedTrialSchema),
  })
  .meta({ id: 'ManagedEvent' });
export type ManagedEvent = z.input<typeof managedEventSchema>;

const clubEventGroupSchema = z.enum(['active', 'draft', 'finished', 'cancelled']).meta({ id: 'ClubEventGroup' });
export type ClubEventGroup = z.output<typeof clubEventGroupSchema>;

export const clubEventsQuerySchema = pageQuerySchema.extend({ group: clubEventGroupSchema });
export type ClubEventsQuery = z.output<typeof clubEventsQuerySchema>;

const clubEventSchema = eventSummarySchema
  .extend({
    trialCount: z.int(),
    submittedCount: z.int(),
    acceptedCount: z.int(),
    /** The submitted entries that are not on a waitlist. */
    reviewableCount: z.int(),
  })
  .meta({ id: 'ClubEvent' });

export const clubEventPageSchema = createPageSchema(clubEventSchema)
  .extend({ groupCounts: z.object({ active: z.int(), draft: z.int(), finished: z.int(), cancelled: z.int() }) })
  .meta({ id: 'ClubEventPage' });
export type ClubEventPage = z.input<typeof clubEventPageSchema>;
