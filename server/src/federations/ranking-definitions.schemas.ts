import { z } from 'zod';
import { createBaseSchema } from '../common/lost-update.js';
import { FEDERATION_LIMITS } from '../domain/federation-limits.js';
import { QUALIFICATIONS } from '../scoring/score-run.js';

const rankingPointsSchema = z.int().min(0).max(FEDERATION_LIMITS.rankingPoints);

const rankingDefinitionInputSchema = z
  .object({
    pointsByRank: z.array(rankingPointsSchema).min(1).max(FEDERATION_LIMITS.rankCount),
    minimumQualification: z.enum(QUALIFICATIONS),
    cleanRunBonus: rankingPointsSchema,
    excellentRunBonus: rankingPointsSchema,
    bestResultCount: z.int().min(1).max(FEDERATION_LIMITS.bestResultCount).nullable(),
  })
  .meta({ id: 'RankingDefinitionInput' });

export const rankingDefinitionUpdateSchema = rankingDefinitionInputSchema
  .extend({ base: createBaseSchema(rankingDefinitionInputSchema.shape) })
  .meta({ id: 'RankingDefinitionUpdate' });
export type RankingDefinitionUpdate = z.output<typeof rankingDefinitionUpdateSchema>;

const seasonRankingDefinitionSchema = z
  .object({
    season: z.number(),
    inheritedFromSeason: z.number().nullable().describe('Null when the season has its own definition.'),
    definition: rankingDefinitionInputSchema,
  })
  .meta({ id: 'SeasonRankingDefinition' });
export type SeasonRankingDefinition = z.input<typeof seasonRankingDefinitionSchema>;

export const rankingDefinitionListSchema = z
  .object({ items: z.array(seasonRankingDefinitionSchema).describe('From the next season back to the first.') })
  .meta({ id: 'RankingDefinitionList' });
export type RankingDefinitionList = z.input<typeof rankingDefinitionListSchema>;
