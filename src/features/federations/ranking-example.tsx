import { getSeasonPoints } from '@scoring/season-points';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { formatRunResult } from '@/features/common/status-badges';
import { useFormat } from '@/hooks/use-format';
import { parseRankingValues, type RankingValues } from './ranking-values';

const EXAMPLE_RESULTS = [
  { rank: 1, outcome: 'clean', qualification: 'excellent' },
  { rank: 2, outcome: 'faulted', qualification: 'excellent' },
  { rank: 3, outcome: 'faulted', qualification: 'very_good' },
  { rank: 4, outcome: 'faulted', qualification: 'good' },
] as const;

/** The points that four fixed results earn under the form's current values. */
export function RankingExample({ control }: { control: Control<RankingValues> }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const definition = useWatch({ control, compute: parseRankingValues });
  return (
    <Section title={t('federations.example')}>
      <RowGroup>
        {EXAMPLE_RESULTS.map((result) => {
          const points = getSeasonPoints(result, definition);
          return (
            <ListRow
              key={result.rank}
              title={t('federations.ranking.exampleRank', { rank: format.ordinal(result.rank) })}
              subtitle={formatRunResult(t, result)}
              trailing={
                <Text variant="headline" color={points > 0 ? 'primary' : 'textSecondary'}>
                  {t('federations.ranking.pointCount', { count: points })}
                </Text>
              }
            />
          );
        })}
      </RowGroup>
      <Text variant="caption">{t('federations.ranking.bonusNote')}</Text>
    </Section>
  );
}
