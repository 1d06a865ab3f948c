import { z } from 'zod';
import { catalogueEventSchema } from '../catalogue/catalogue.schemas.js';
import { AFFILIATION_STATUSES } from '../clubs/club.entity.js';
import { idSchema, instantSchema } from '../common/common.schemas.js';
import { ownDogSchema } from '../dogs/dogs.schemas.js';
import { rankingPositionSchema } from '../rankings/rankings.schemas.js';
import { ownRunSchema } from '../results/results.schemas.js';

const eventListSchema = z.array(catalogueEventSchema);

export const nextRunListSchema = z.object({ items: z.array(ownRunSchema) }).meta({ id: 'NextRunList' });
export type NextRunList = z.input<typeof nextRunListSchema>;

export const handlerDashboardSchema = z
  .object({
    dogs: z.array(ownDogSchema),
    hasEntries: z.boolean().describe('Whether the user has ever made an entry.'),
    nextRuns: z.array(ownRunSchema),
    latestResults: z.array(ownRunSchema),
    rankingPositions: z.array(rankingPositionSchema),
    enteredEvents: eventListSchema.describe('Upcoming events with a submitted or accepted entry.'),
    closingEvents: eventListSchema.describe("Open events for the user's dogs, not yet entered, that close soonest."),
    pendingLicenses: z.array(
      z.object({ id: idSchema, dogId: idSchema, federationShortName: z.string(), seasonLabel: z.string() }),
    ),
  })
  .meta({ id: 'HandlerDashboard' });
export type HandlerDashboard = z.input<typeof handlerDashboardSchema>;

export const CLUB_TASK_KINDS = ['heldRuns', 'results', 'overwrittenRuns', 'entries', 'startLists', 'draft'] as const;

const clubTaskSchema = z
  .object({ kind: z.enum(CLUB_TASK_KINDS), count: z.int(), eventId: idSchema, eventTitle: z.string() })
  .meta({ id: 'ClubTask' });
export type ClubTask = z.input<typeof clubTaskSchema>;

export const clubDashboardSchema = z
  .object({
    affiliationStatus: z.enum(AFFILIATION_STATUSES),
    tasks: z.array(clubTaskSchema),
    upcomingEvents: eventListSchema,
  })
  .meta({ id: 'ClubDashboard' });
export type ClubDashboard = z.input<typeof clubDashboardSchema>;

export const federationDashboardSchema = z
  .object({
    pendingLicenseCount: z.int(),
    oldestRequestAt: instantSchema.nullable(),
    approvedLicenseCount: z.int().describe('In the current season.'),
    pendingAffiliationCount: z.int(),
    affiliatedClubCount: z.int(),
    upcomingEvents: eventListSchema,
  })
  .meta({ id: 'FederationDashboard' });
export type FederationDashboard = z.input<typeof federationDashboardSchema>;
