import { rankRuns } from '@scoring/rank-runs';
import { type RawRun, scoreRun } from '@scoring/score-run';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CompetitionModelInput } from '@/api/generated';
import { Callout } from '@/components/callout';
import { Column } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { RunResultBadge } from '@/features/common/status-badges';
import { useFormat } from '@/hooks/use-format';

const COURSE = { sctSeconds: 40, mctSeconds: 60 };

/** Under the default model the third and fourth runs tie on total faults, which shows the ranking rule. */
const EXAMPLE_RUNS = [
  { faults: 1, refusals: 0, timeSeconds: 38.4, manualOutcome: null },
  { faults: 0, refusals: 1, timeSeconds: 43.2, manualOutcome: null },
  { faults: 1, refusals: 1, timeSeconds: 37.98, manualOutcome: null },
  { faults: 0, refusals: 1, timeSeconds: 45, manualOutcome: null },
  { faults: 0, refusals: 3, timeSeconds: 48.5, manualOutcome: null },
] satisfies RawRun[];

function ExampleTable({ model }: { model: CompetitionModelInput }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const results = rankRuns(
    EXAMPLE_RUNS.map((run) => ({ ...scoreRun(run, COURSE, model), run })),
    model.rankingRule,
  );

  function formatCourseFaults({ faults, refusals }: RawRun): string {
    return [
      faults > 0 && t('federations.models.example.faultCount', { count: faults }),
      refusals > 0 && t('federations.models.example.refusalCount', { count: refusals }),
    ]
      .filter(Boolean)
      .join(', ');
  }

  return (
    <RowGroup>
      {results.map(({ run, ...result }) => {
        const time = t('federations.models.example.seconds', { time: format.number(run.timeSeconds, 2) });
        const sum = t('federations.models.example.sum', {
          courseFaults: format.number(result.courseFaults ?? 0),
          timeFaults: format.number(result.timeFaults ?? 0),
        });
        return (
          <ListRow
            key={run.timeSeconds}
            leading={
              <Text variant="heading" color="primary" align="center" style={styles.rank}>
                {result.rank ?? '–'}
              </Text>
            }
            title={formatCourseFaults(run)}
            subtitle={result.timeFaults ? `${time} · ${sum}` : time}
            trailing={
              <Column gap="none" align="flex-end">
                {result.totalFaults !== null && <Text variant="headline">{format.number(result.totalFaults, 2)}</Text>}
                <RunResultBadge result={result} />
              </Column>
            }
          />
        );
      })}
    </RowGroup>
  );
}

/** Scores and ranks five fixed runs under `model`, which is null while the form is incomplete. */
export function ModelExample({ model }: { model: CompetitionModelInput | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section
      title={t('federations.example')}
      detail={t('federations.models.example.course', { sct: COURSE.sctSeconds })}
    >
      {model ? <ExampleTable model={model} /> : <Callout tone="neutral" message={t('federations.exampleIncomplete')} />}
    </Section>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 18 } });
