import type { RawRun } from '@scoring/score-run';
import type { TFunction } from 'i18next';
import { createFormatter } from '@/i18n/formatter';
import type { Competitor, CourseFigures, QueuedUpload } from './offline/queued-upload';

export function formatSeconds(t: TFunction, seconds: number): string {
  return t('judging.seconds', { seconds: createFormatter(t).number(seconds, 2) });
}

/** Returns "27 Faísca". */
export function formatCompetitor({ bib, dogName }: Competitor): string {
  return bib === null ? dogName : `${bib} ${dogName}`;
}

/** Returns the values as the judge entered them, such as "1 fault · 0 refusals · 43.20 s". A null `run` is a void. */
export function formatRawRun(t: TFunction, run: RawRun | null): string {
  if (run === null) return t('judging.voided');
  if (run.manualOutcome === 'dns') return t('sport.runResult.dns');
  const parts = [
    t('judging.faultCount', { count: run.faults }),
    t('judging.refusalCount', { count: run.refusals }),
    run.timeSeconds !== null && formatSeconds(t, run.timeSeconds),
    run.manualOutcome === 'eliminated' && t('sport.runResult.eliminated'),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Returns "SCT 40 · MCT 72". */
export function formatCourseTimes(t: TFunction, { sctSeconds, mctSeconds }: CourseFigures): string {
  const formatTime = (seconds: number | null): string => (seconds === null ? '–' : createFormatter(t).number(seconds));
  return `${t('sport.sct')} ${formatTime(sctSeconds)} · ${t('sport.mct')} ${formatTime(mctSeconds)}`;
}

export function describeUpload(t: TFunction, upload: QueuedUpload): { title: string; values: string } {
  return upload.type === 'run'
    ? { title: formatCompetitor(upload.competitor), values: formatRawRun(t, upload.run) }
    : { title: t('judging.course.title'), values: formatCourseTimes(t, upload.figures) };
}
