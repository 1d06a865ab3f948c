import { z } from 'zod';
import { dateSchema, idSchema, levelSchema, longTextSchema, sizeCategorySchema } from '../common/common.schemas.js';
import { LIMITS } from '../domain/limits.js';
import { entryStateShape, participantDetailsShape } from '../entries/entries.schemas.js';
import { trialSummarySchema } from '../events/trial.schemas.js';

/** 20,000 ids fit within `LIMITS.jsonBodyBytes`. */
const MAX_SELECTED_ENTRIES = 20_000;

export const entrySelectionSchema = z
  .object({ entryIds: z.array(idSchema).min(1).max(MAX_SELECTED_ENTRIES) })
  .meta({ id: 'EntrySelection' });
export type EntrySelection = z.output<typeof entrySelectionSchema>;

export const entryRejectionSchema = entrySelectionSchema
  .extend({ reason: longTextSchema.min(1) })
  .meta({ id: 'EntryRejection' });
export type EntryRejection = z.output<typeof entryRejectionSchema>;

const entryMoveSchema = z.object({ entryId: idSchema, trialId: idSchema });
export type EntryMove = z.output<typeof entryMoveSchema>;

export const entryMovesSchema = z
  .object({ moves: z.array(entryMoveSchema).min(1).max(LIMITS.trialsPerEvent) })
  .meta({ id: 'EntryMoves' });
export type EntryMoves = z.output<typeof entryMovesSchema>;

export const organiserMessageSchema = z.object({ message: longTextSchema.min(1) }).meta({ id: 'OrganiserMessage' });
export type OrganiserMessage = z.output<typeof organiserMessageSchema>;

export const messageReceiptSchema = z.object({ recipientCount: z.number() }).meta({ id: 'OrganiserMessageReceipt' });
export type MessageReceipt = z.input<typeof messageReceiptSchema>;

export const acceptanceResultSchema = z
  .object({
    acceptedCount: z.number(),
    /** Entries that stay submitted because their trial's `entryLimit` is reached. */
    waitlistedCount: z.number(),
  })
  .meta({ id: 'EntryAcceptanceResult' });
export type AcceptanceResult = z.input<typeof acceptanceResultSchema>;

const reviewTrialSchema = trialSummarySchema
  .extend({
    ring: z.number(),
    entryLimit: z.number().nullable(),
    activeCount: z.number(),
    acceptedCount: z.number(),
    isCancelled: z.boolean(),
    isLocked: z.boolean(),
  })
  .meta({ id: 'ReviewTrial' });

const reviewEntrySchema = z
  .object({ ...entryStateShape, trialId: idSchema, isLocked: z.boolean() })
  .meta({ id: 'ReviewEntry' });

const reviewParticipantSchema = z
  .object({
    id: idSchema,
    bib: z.number().nullable(),
    ...participantDetailsShape,
    dog: z.object({
      name: z.string(),
      sizeCategory: sizeCategorySchema,
      breed: z.string().nullable(),
      heightCm: z.number().nullable(),
      microchip: z.string().nullable(),
    }),
    /** Both fields are null for a deleted account. */
    owner: z.object({ name: z.string().nullable(), email: z.string().nullable() }),
    /** The license and the vaccination apply to the dog's first trial in the event. */
    license: z
      .object({ isApproved: z.boolean(), number: z.string().nullable(), level: levelSchema.nullable() })
      .nullable(),
    vaccinationEndDate: dateSchema.nullable(),
    entries: z.array(reviewEntrySchema),
  })
  .meta({ id: 'ReviewParticipant' });
export type ReviewParticipant = z.input<typeof reviewParticipantSchema>;

export const entryReviewSchema = z
  .object({
    eventTitle: z.string(),
    trials: z.array(reviewTrialSchema),
    /** In order of first submission. */
    participants: z.array(reviewParticipantSchema),
  })
  .meta({ id: 'EntryReview' });
export type EntryReview = z.input<typeof entryReviewSchema>;
