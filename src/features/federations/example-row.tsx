import type { RunScore } from '@scoring/score-run';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { RunResultBadge } from '@/features/common/status-badges';

interface ExampleRowProps {
  result: Pick<RunScore, 'outcome' | 'qualification'> & { rank: number | null };
  title: string;
  subtitle?: string;
  figure?: string;
}

/** One run of a worked example. */
export function ExampleRow({ result, title, subtitle, figure }: ExampleRowProps): ReactNode {
  return (
    <ListRow
      leading={
        <Text variant="heading" color="primary" align="center" style={styles.rank}>
          {result.rank ?? '–'}
        </Text>
      }
      title={title}
      subtitle={subtitle}
      trailing={
        <Column gap="none" align="flex-end">
          {!!figure && <Text variant="headline">{figure}</Text>}
          <RunResultBadge result={result} />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 18 } });
