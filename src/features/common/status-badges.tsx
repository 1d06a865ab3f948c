import type { RunScore } from '@scoring/score-run';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventStatus } from '@/api/generated';
import { Badge } from '@/components/badge';
import type { Tone } from '@/constants/theme';

const EVENT_STATUS_TONES: Record<EventStatus, Tone> = {
  draft: 'warning',
  published: 'success',
  entries_closed: 'neutral',
  running: 'danger',
  finished: 'neutral',
  cancelled: 'danger',
};

export function EventStatusBadge({ status }: { status: EventStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`sport.eventStatus.${status}`)}
      tone={EVENT_STATUS_TONES[status]}
      icon={status === 'running' ? 'ellipse' : undefined}
    />
  );
}

const RUN_RESULT_TONES = {
  clean: 'success',
  excellent: 'success',
  very_good: 'info',
  good: 'warning',
  not_classified: 'neutral',
  eliminated: 'danger',
  dns: 'neutral',
  sctPending: 'neutral',
} satisfies Record<string, Tone>;

type RunResult = Pick<RunScore, 'outcome' | 'qualification'> & Partial<Pick<RunScore, 'timeFaults'>>;

function getRunResultKey({ outcome, qualification, timeFaults }: RunResult): keyof typeof RUN_RESULT_TONES {
  // Until the SCT is set, the total lacks the time faults, so the qualification may still fall.
  if (qualification !== null && timeFaults === null) return 'sctPending';
  return outcome === 'faulted' ? (qualification ?? 'not_classified') : outcome;
}

/** Returns "Clean", the qualification, "Eliminated", "Did not start" or "No SCT yet". */
export function formatRunResult(t: TFunction, result: RunResult): string {
  return t(`sport.runResult.${getRunResultKey(result)}`);
}

export function RunResultBadge({ result }: { result: RunResult }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={formatRunResult(t, result)} tone={RUN_RESULT_TONES[getRunResultKey(result)]} />;
}
