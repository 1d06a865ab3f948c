import type { TFunction } from 'i18next';
import type { TrialOverview } from '@/api/generated';
import { createFormatter } from '@/i18n/formatter';

type Course = Pick<TrialOverview, 'sctSeconds' | 'mctSeconds' | 'courseLengthM'>;

/** Returns "SCT 40 s · MCT 72 s · 180 m". A figure that is not set reads `placeholder`, or is left out without one. */
export function formatCourseFigures(t: TFunction, course: Course, placeholder?: string): string {
  return (['sctSeconds', 'mctSeconds', 'courseLengthM'] as const)
    .flatMap((name) => {
      const figure = course[name];
      const value = figure === null ? placeholder : createFormatter(t).number(figure);
      return value === undefined ? [] : t(`results.course.${name}`, { value });
    })
    .join(' · ');
}
