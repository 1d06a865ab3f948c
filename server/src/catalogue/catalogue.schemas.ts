import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, levelSchema, lineSchema, monthSchema } from '../common/common.schemas.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { eventStatusSchema, trialSummarySchema } from '../events/trial.schemas.js';
import { licenseRegimeSchema } from '../federations/federations.schemas.js';

/** A query parameter whose only effect is to narrow the list when it is `true`. */
const flagSchema = z.enum(['true', 'false']).optional();

const eventFiltersSchema = z.object({
  search: lineSchema.optional().describe('Every word must occur in the title, the venue or the club name.'),
  federationId: idSchema.optional(),
  clubId: idSchema.optional(),
  region: lineSchema.optional(),
  level: z.coerce.number().int().min(1).max(3).optional(),
  entriesOpen: flagSchema,
  forMyDogs: flagSchema.describe("Events with a trial that matches the size and license of one of the user's dogs."),
  following: flagSchema,
});
export type EventFilters = z.output<typeof eventFiltersSchema>;

export const eventListQuerySchema = eventFiltersSchema
  .extend({
    ...pageQuerySchema.shape,
    period: z
      .enum(['upcoming', 'past'])
      .optional()
      .describe('Past events are listed latest first. Defaults to upcoming unless dateFrom or dateTo is set.'),
    dateFrom: dateSchema.optional().describe('Events that end on or after this date.'),
    dateTo: dateSchema.optional().describe('Events that start on or before this date.'),
  })
  .refine(({ dateFrom, dateTo }) => !dateFrom || !dateTo || dateFrom <= dateTo, { path: ['dateTo'] });
export type EventListQuery = z.output<typeof eventListQuerySchema>;

export const eventDaysQuerySchema = eventFiltersSchema.extend({
  month: monthSchema.describe('`yyyy-MM`'),
});
export type EventDaysQuery = z.output<typeof eventDaysQuerySchema>;

export const catalogueEventSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    startDate: dateSchema,
    endDate: dateSchema,
    venue: z.string(),
    country: z.string(),
    region: z.string(),
    timeZone: z.string(),
    status: eventStatusSchema,
    isUpcoming: z.boolean().describe('True until the last day ends at the venue.'),
    isSanctioned: z.boolean(),
    entryClose: instantSchema,
    entryCloseLocal: z.string().describe('`entryClose` as `yyyy-MM-ddTHH:mm` in `timeZone`.'),
    clubId: idSchema,
    clubName: z.string(),
    federationId: idSchema,
    federationShortName: z.string(),
    levels: z.array(levelSchema),
    isEntered: z.boolean().describe('Whether the user has a submitted or accepted entry.'),
    isFollowed: z.boolean(),
  })
  .meta({ id: 'CatalogueEvent' });
export type CatalogueEvent = z.input<typeof catalogueEventSchema>;

export const catalogueEventPageSchema = createPageSchema(catalogueEventSchema)
  .extend({
    monthCounts: z
      .array(z.object({ month: z.string(), eventCount: z.number().int() }))
      .describe('For each month (`yyyy-MM`) on this page, the number of matching events that start in it.'),
  })
  .meta({ id: 'CatalogueEventPage' });
export type CatalogueEventPage = z.input<typeof catalogueEventPageSchema>;

export const eventDayListSchema = z
  .object({ items: z.array(z.object({ date: dateSchema, eventCount: z.number().int() })) })
  .meta({ id: 'CatalogueDayList' });
export type EventDayList = z.input<typeof eventDayListSchema>;

export const eventRegionListSchema = z
  .object({ items: z.array(z.object({ country: z.string(), region: z.string() })) })
  .meta({ id: 'CatalogueRegionList' });
export type EventRegionList = z.input<typeof eventRegionListSchema>;

const catalogueTrialSchema = trialSummarySchema
  .extend({
    ring: z.number().int(),
    startTime: z.string().nullable(),
    judgeName: z.string().nullable(),
    entryCount: z.number().int().describe('Submitted and accepted entries, the waitlist included.'),
    entryLimit: z.number().int().nullable(),
    startListPublished: z.boolean(),
    resultsPublished: z.boolean(),
    cancellationReason: z.string().nullable(),
  })
  .meta({ id: 'CatalogueTrial' });
export type CatalogueTrial = z.input<typeof catalogueTrialSchema>;

export const eventDetailSchema = catalogueEventSchema
  .extend({
    description: z.string(),
    contact: z.string(),
    federationName: z.string(),
    licenseRegime: licenseRegimeSchema,
    seasonLabel: z.string().describe('The season of the first day, such as "2027" or "2026/27".'),
    cancellationReason: z.string().nullable(),
    sanctionRevocationReason: z.string().nullable(),
    trials: z.array(catalogueTrialSchema),
  })
  .meta({ id: 'EventDetail' });
export type EventDetail = z.input<typeof eventDetailSchema>;
