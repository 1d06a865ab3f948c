import type { TFunction } from 'i18next';
import type { RankingDefinitionInput } from '@/api/generated';
import type { FieldDescription } from '@/features/common/conflict-callout';
import { parseDecimal } from '@/lib/parse-decimal';

/** A ranking definition as the form holds it, with its figures as typed text. */
export interface RankingValues {
  ranks: { points: string }[];
  minimumQualification: RankingDefinitionInput['minimumQualification'];
  cleanRunBonus: string;
  excellentRunBonus: string;
  /** Empty counts every result. */
  bestResultCount: string;
}

export function toRankingValues(definition: RankingDefinitionInput): RankingValues {
  return {
    ranks: definition.pointsByRank.map((points) => ({ points: String(points) })),
    minimumQualification: definition.minimumQualification,
    cleanRunBonus: String(definition.cleanRunBonus),
    excellentRunBonus: String(definition.excellentRunBonus),
    bestResultCount: String(definition.bestResultCount ?? ''),
  };
}

/** Reads empty or malformed points as 0. */
export function parseRankingValues(values: RankingValues): RankingDefinitionInput {
  return {
    pointsByRank: values.ranks.map(({ points }) => parseDecimal(points) ?? 0),
    minimumQualification: values.minimumQualification,
    cleanRunBonus: parseDecimal(values.cleanRunBonus) ?? 0,
    excellentRunBonus: parseDecimal(values.excellentRunBonus) ?? 0,
    bestResultCount: parseDecimal(values.bestResultCount),
  };
}

export function describeRankingFields(
  t: TFunction,
  definition: RankingDefinitionInput,
): Record<keyof RankingValues, FieldDescription> {
  const values = toRankingValues(definition);
  return {
    ranks: { label: t('federations.ranking.pointsByRank'), text: definition.pointsByRank.join(', ') },
    minimumQualification: {
      label: t('federations.ranking.minimumQualification'),
      text: t(`federations.ranking.qualifications.${values.minimumQualification}`),
    },
    cleanRunBonus: { label: t('federations.ranking.bonuses.cleanRunBonus'), text: values.cleanRunBonus },
    excellentRunBonus: { label: t('federations.ranking.bonuses.excellentRunBonus'), text: values.excellentRunBonus },
    bestResultCount: {
      label: t('federations.ranking.bestResultCount'),
      text: values.bestResultCount || t('federations.ranking.allResults'),
    },
  };
}
