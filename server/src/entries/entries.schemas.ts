import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  instantSchema,
  levelSchema,
  lineSchema,
  longTextSchema,
  sizeCategorySchema,
} from '../common/common.schemas.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { SEXES } from '../dogs/dog.entity.js';
import { eventStatusSchema, trialIdsSchema, trialSummarySchema } from '../events/trial.schemas.js';
import { licenseRegimeSchema } from '../federations/federations.schemas.js';
import { ELIGIBILITY_BLOCKERS, ELIGIBILITY_WARNINGS } from './eligibility.js';
import { ENTRY_STATUSES } from './entry.entity.js';

const entryStatusSchema = z.enum(ENTRY_STATUSES).meta({ id: 'EntryStatus' });

const blockerSchema = z.enum(ELIGIBILITY_BLOCKERS).meta({ id: 'EligibilityBlocker' });

const warningSchema = z.enum(ELIGIBILITY_WARNINGS).meta({ id: 'EligibilityWarning' });

const participantChangesShape = {
  handlerName: lineSchema.nullable().optional(),
  note: longTextSchema.optional(),
  isInHeat: z.boolean().optional(),
};

export const participantChangesSchema = z.object(participantChangesShape).meta({ id: 'ParticipantChanges' });
export type ParticipantChanges = z.output<typeof participantChangesSchema>;

export const entrySubmissionSchema = z
  .object({
    dogId: idSchema,
    trialIds: trialIdsSchema,
    ...participantChangesShape,
  })
  .meta({ id: 'EntrySubmission' });
export type EntrySubmission = z.output<typeof entrySubmissionSchema>;

export const participantDetailsShape = {
  handlerName: z.string().nullable(),
  note: z.string(),
  isInHeat: z.boolean(),
};

const enteredDogShape = {
  id: idSchema,
  name: z.string(),
  sex: z.enum(SEXES).nullable(),
  sizeCategory: sizeCategorySchema,
  photoUrl: z.string().nullable(),
};

const enteredEventSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    startDate: dateSchema,
    endDate: dateSchema,
    venue: z.string(),
    status: eventStatusSchema,
    cancellationReason: z.string().nullable(),
    timeZone: z.string(),
    entryClose: instantSchema,
    entryCloseLocal: z.string(),
    areParticipantsEditable: z.boolean(),
    federation: z.object({
      id: idSchema,
      shortName: z.string(),
      licenseRegime: licenseRegimeSchema,
      seasonStartMonth: z.number(),
    }),
  })
  .meta({ id: 'EnteredEvent' });
export type EnteredEvent = z.input<typeof enteredEventSchema>;

const trialOptionSchema = trialSummarySchema
  .extend({
    entryLimit: z.number().nullable(),
    activeCount: z.number(),
    blockers: z.array(blockerSchema),
    warnings: z.array(warningSchema),
    season: z.number(),
    licenseLevel: levelSchema.nullable(),
    vaccinationEndDate: dateSchema.nullable(),
  })
  .meta({ id: 'TrialOption' });
export type TrialOption = z.input<typeof trialOptionSchema>;

const dogOptionSchema = z
  .object({
    ...enteredDogShape,
    ...participantDetailsShape,
    heightCm: z.number(),
    /** The license's level, else the level last entered, else null. */
    level: levelSchema.nullable(),
    /** The event's trials of the dog's size category, cancelled ones excluded. */
    trials: z.array(trialOptionSchema),
  })
  .meta({ id: 'DogOption' });

export const entryOptionsSchema = z
  .object({ event: enteredEventSchema, dogs: z.array(dogOptionSchema) })
  .meta({ id: 'EntryOptions' });
export type EntryOptions = z.input<typeof entryOptionsSchema>;

export const entryStateShape = {
  id: idSchema,
  status: entryStatusSchema,
  reason: z.string().nullable(),
  waitlistPosition: z.number().nullable(),
  warnings: z.array(warningSchema),
};

const ownEntrySchema = z
  .object({
    ...entryStateShape,
    season: z.number(),
    trial: trialSummarySchema.extend({
      cancellationReason: z.string().nullable(),
      startListPublished: z.boolean(),
      resultsPublished: z.boolean(),
    }),
  })
  .meta({ id: 'OwnEntry' });

export const ownParticipantSchema = z
  .object({
    id: idSchema,
    bib: z.number().nullable(),
    ...participantDetailsShape,
    dog: z.object(enteredDogShape),
    entries: z.array(ownEntrySchema),
  })
  .meta({ id: 'OwnParticipant' });
export type OwnParticipant = z.input<typeof ownParticipantSchema>;

const ownEventEntriesSchema = z
  .object({ event: enteredEventSchema, participants: z.array(ownParticipantSchema) })
  .meta({ id: 'OwnEventEntries' });

export const ownEntriesPageSchema = createPageSchema(ownEventEntriesSchema).meta({ id: 'OwnEntriesPage' });
export type OwnEntriesPage = z.input<typeof ownEntriesPageSchema>;

export const ownEntriesQuerySchema = pageQuerySchema.extend({
  period: z.enum(['upcoming', 'past']).default('upcoming'),
});
export type OwnEntriesQuery = z.output<typeof ownEntriesQuerySchema>;
