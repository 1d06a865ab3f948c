import type { FederationProfile, RankingClass } from '@/api/generated';
import { LEVELS, SIZE_CATEGORIES } from '@/features/common/trial-names';

/** The route's parameters. Any of them may be missing or malformed. */
export type RankingParams = Partial<Record<'federationId' | 'season' | 'level' | 'sizeCategory', string>>;

/** Returns the current season and every season with results, latest first. */
export function listSeasons(federation: FederationProfile, classes: RankingClass[]): number[] {
  return [...new Set([federation.currentSeason, ...classes.map((item) => item.season)])].sort(
    (left, right) => right - left,
  );
}

/** Completes `params`, preferring a season, level and size that have results. `classes` is sorted latest season first. */
export function selectRankingClass(
  params: RankingParams,
  federation: FederationProfile,
  classes: RankingClass[],
): RankingClass {
  const season =
    listSeasons(federation, classes).find((option) => String(option) === params.season) ??
    classes[0]?.season ??
    federation.currentSeason;
  const seasonClasses = classes.filter((item) => item.season === season);
  const level =
    LEVELS.find((option) => String(option) === params.level) ??
    LEVELS.find((option) => seasonClasses.some((item) => item.level === option)) ??
    1;
  const sizeCategory =
    SIZE_CATEGORIES.find((option) => option === params.sizeCategory) ??
    SIZE_CATEGORIES.find((option) =>
      seasonClasses.some((item) => item.level === level && item.sizeCategory === option),
    ) ??
    'S';
  return { season, level, sizeCategory };
}

/** Returns the federation that `params` names, else all of them with those of `country` first. */
export function listCandidateFederations(
  params: RankingParams,
  federations: FederationProfile[],
  country: string | null,
): FederationProfile[] {
  const linkedFederation = federations.find(({ id }) => id === params.federationId);
  if (linkedFederation) return [linkedFederation];
  return [
    ...federations.filter((federation) => federation.country === country),
    ...federations.filter((federation) => federation.country !== country),
  ];
}

/** Returns another class of the same season that has results, preferring the same level. */
export function findAlternativeClass(
  { season, level, sizeCategory }: RankingClass,
  classes: RankingClass[],
): RankingClass | undefined {
  const otherClasses = classes.filter(
    (item) => item.season === season && (item.level !== level || item.sizeCategory !== sizeCategory),
  );
  return otherClasses.find((item) => item.level === level) ?? otherClasses[0];
}
