import { z } from 'zod';
import { dateSchema, idSchema, levelSchema, seasonParamSchema, sizeCategorySchema } from '../common/common.schemas.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { disciplineSchema } from '../events/trial.schemas.js';
import { ownRunSchema } from '../results/results.schemas.js';

export const rankingClassQuerySchema = z.object({
  season: seasonParamSchema,
  level: z.coerce.number().pipe(levelSchema),
  sizeCategory: sizeCategorySchema,
});
/** The three values that, with a federation, identify one ranking. */
export type RankingClass = z.output<typeof rankingClassQuerySchema>;

export const rankingQuerySchema = rankingClassQuerySchema.extend(pageQuerySchema.shape);
export type RankingQuery = z.output<typeof rankingQuerySchema>;

const rankingClassShape = { season: z.int(), level: levelSchema, sizeCategory: sizeCategorySchema };

export const rankingClassListSchema = z
  .object({ items: z.array(z.object(rankingClassShape).meta({ id: 'RankingClass' })) })
  .meta({ id: 'RankingClassList' });
export type RankingClassList = z.input<typeof rankingClassListSchema>;

const standingShape = { dogId: idSchema, dogName: z.string(), rank: z.int(), points: z.int() };

const rankingItemSchema = z
  .object({
    ...standingShape,
    /** Null for a deleted account. */
    handlerName: z.string().nullable(),
    countedResultCount: z.int(),
    isOwnDog: z.boolean(),
  })
  .meta({ id: 'RankingItem' });

export const rankingPageSchema = createPageSchema(rankingItemSchema)
  .extend({ dogCount: z.int(), bestResultCount: z.int().nullable() })
  .meta({ id: 'RankingPage' });
export type RankingPage = z.input<typeof rankingPageSchema>;

export const rankingResultListSchema = z
  .object({
    items: z.array(
      z
        .object({
          trialId: idSchema,
          eventTitle: z.string(),
          date: dateSchema,
          discipline: disciplineSchema,
          rank: z.int(),
          points: z.int(),
          /** False for a result beyond the ranking definition's `bestResultCount`. */
          isCounted: z.boolean(),
        })
        .meta({ id: 'RankingResult' }),
    ),
  })
  .meta({ id: 'RankingResultList' });
export type RankingResultList = z.input<typeof rankingResultListSchema>;

export const rankingPositionSchema = z
  .object({ ...standingShape, ...rankingClassShape, federationId: idSchema, federationShortName: z.string() })
  .meta({ id: 'RankingPosition' });
export type RankingPosition = z.input<typeof rankingPositionSchema>;

export const dogHistoryPageSchema = createPageSchema(ownRunSchema).meta({ id: 'DogHistoryPage' });
export type DogHistoryPage = z.input<typeof dogHistoryPageSchema>;

export const dogStatisticsSchema = z
  .object({
    /** Published runs that the dog started. */
    runCount: z.int(),
    cleanRunCount: z.int(),
    /** The current season's. */
    rankingPositions: z.array(rankingPositionSchema),
  })
  .meta({ id: 'DogStatistics' });
export type DogStatistics = z.input<typeof dogStatisticsSchema>;
