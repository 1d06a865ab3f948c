import type { TFunction } from 'i18next';
import type { DogSummary } from './dog-options';

/** Returns the line under a dog's name, such as "4 trials at level 2" or "Needs a valid vaccination". */
export function describeReadiness(t: TFunction, { dog, readiness, trialCount: count, level }: DogSummary): string {
  if (readiness === 'entered') return t('sport.trialCount', { count });
  if (readiness === 'eligible') {
    return level === null
      ? t('entries.readiness.trialsInSize', { count })
      : t('entries.readiness.trialsAtLevel', { count, level });
  }
  return t(`entries.readiness.detail.${readiness}`, { size: t(`sport.sizeCategory.${dog.sizeCategory}`) });
}
