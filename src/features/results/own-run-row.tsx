import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnRun } from '@/api/generated';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { RunResultBadge } from '@/features/common/status-badges';
import { formatTrialName } from '@/features/common/trial-names';
import { useFormat } from '@/hooks/use-format';
import { createFormatter } from '@/i18n/formatter';
import { formatWait } from './format-turn';
import { TrialStateBadge } from './trial-state-badge';

/** Returns "3rd of 21 · 6 pts" for a result, and the wait or the position in the order for a run still to come. */
function formatStanding(t: TFunction, run: OwnRun): string | null {
  const { result, trial, order } = run;
  const { ordinal } = createFormatter(t);
  if (!result)
    return formatWait(t, run) ?? (order === null ? null : t('results.turn.order', { position: ordinal(order) }));
  if (result.rank === null) return null;
  const position = ordinal(result.rank);
  if (trial.state !== 'published') return t('results.provisionalRank', { position });
  const rank = t('results.rankOfTotal', { position, total: trial.entryCount });
  return result.points === null ? rank : `${rank} · ${t('results.pointCount', { count: result.points })}`;
}

interface OwnRunRowProps {
  run: OwnRun;
  /** Defaults to the dog's name. */
  title?: string;
}

/** One of the handler's runs, for a `RowGroup`. It opens the trial. */
export function OwnRunRow({ run, title }: OwnRunRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { trial, result } = run;
  const standing = formatStanding(t, run);
  const trialName = formatTrialName(t, { discipline: trial.discipline, level: trial.level });
  return (
    <ListRow
      title={title ?? run.dogName}
      subtitle={`${format.date(trial.date, 'dayMonth')} · ${trialName}`}
      onPress={() => router.push(`/trials/${trial.id}?tab=${result ? 'results' : 'startList'}`)}
      trailing={
        <Column gap="xs" align="flex-end">
          {result ? <RunResultBadge result={result} /> : <TrialStateBadge state={trial.state} />}
          {!!standing && <Text variant="caption">{standing}</Text>}
        </Column>
      }
    />
  );
}
