import { z } from 'zod';
import { idSchema } from '../common/common.schemas.js';
import { LIMITS } from '../domain/limits.js';
import { versionSchema } from '../events/event-editor.schemas.js';
import { trialIdsSchema } from '../events/trial.schemas.js';

const managedStarterSchema = z
  .object({
    entryId: idSchema,
    bib: z.int().nullable(),
    dogName: z.string(),
    breed: z.string().nullable(),
    handlerId: idSchema,
    handlerName: z.string().nullable(),
    isInHeat: z.boolean(),
    hasRun: z.boolean(),
  })
  .meta({ id: 'ManagedStarter' });

export const managedStartListSchema = z
  .object({
    trialId: idSchema,
    eventId: idSchema,
    /** 0 until the list is generated. */
    version: z.int(),
    /** In running order; empty until the list is generated. */
    starters: z.array(managedStarterSchema),
  })
  .meta({ id: 'ManagedStartList' });
export type ManagedStartList = z.input<typeof managedStartListSchema>;

export const startListsQuerySchema = z.object({
  trialId: idSchema.optional().describe("Limits the response to one trial's list."),
});
export type StartListsQuery = z.output<typeof startListsQuerySchema>;

const printedStarterSchema = managedStarterSchema
  .pick({ bib: true, dogName: true, breed: true, handlerName: true, isInHeat: true })
  .meta({ id: 'PrintedStarter' });

export const managedStartListsSchema = z
  .object({ items: z.array(z.object({ trialId: idSchema, starters: z.array(printedStarterSchema) })) })
  .meta({ id: 'ManagedStartLists' });
export type ManagedStartLists = z.input<typeof managedStartListsSchema>;

export const startListGenerationSchema = z
  .object({
    startLists: z
      .array(z.object({ trialId: idSchema, version: versionSchema }))
      .min(1)
      .max(LIMITS.trialsPerEvent),
  })
  .meta({ id: 'StartListGeneration' });
export type StartListGeneration = z.output<typeof startListGenerationSchema>;

export const startListOrderSchema = z
  .object({ version: versionSchema, entryIds: z.array(idSchema).max(LIMITS.entriesPerTrial) })
  .meta({ id: 'StartListOrder' });
export type StartListOrder = z.output<typeof startListOrderSchema>;

export const startListPublicationSchema = z.object({ trialIds: trialIdsSchema }).meta({ id: 'StartListPublication' });
export type StartListPublication = z.output<typeof startListPublicationSchema>;
