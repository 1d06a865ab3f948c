import { z } from 'zod';
import { FEDERATION_LIMITS } from '../domain/federation-limits.js';

const rankingPointsSchema = z.int().min(0).max(FEDERATION_LIMITS.rankingPoints);

export const seasonParamSchema = z.coerce.number().int().min(1900).max(2200);

export const rankingDefinitionInputSchema = z
  .object({
    pointsByRank: z.array(rankingPointsSchema).min(1).max(FEDERATION_LIMITS.rankCount),
    minimumQualification: z.enum(['excellent', 'very_good', 'good', 'not_classified']),
    cleanRunBonus: rankingPointsSchema,
    excellentRunBonus: rankingPointsSchema,
    bestResultCount: z.int().min(1).max(FEDERATION_LIMITS.bestResultCount).nullable(),
  })
  .meta({ id: 'RankingDefinitionInput' });
export type RankingDefinitionInput = z.output<typeof rankingDefinitionInputSchema>;

const seasonRankingDefinitionSchema = z
  .object({
    season: z.number(),
    inheritedFromSeason: z.number().nullable().describe('Null when the season has its own definition.'),
    definition: z.object(rankingDefinitionInputSchema.shape),
  })
  .meta({ id: 'SeasonRankingDefinition' });
export type SeasonRankingDefinition = z.input<typeof seasonRankingDefinitionSchema>;

export const rankingDefinitionListSchema = z
  .object({ items: z.array(seasonRankingDefinitionSchema).describe('From the next season back to the first.') })
  .meta({ id: 'RankingDefinitionList' });
export type RankingDefinitionList = z.input<typeof rankingDefinitionListSchema>;
