import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { CompetitorTableRow } from './competitor-table';
import { PositionMarker } from './position-marker';

const STEP_HEIGHTS = [72, 58, 48];

function PodiumStep({ row }: { row: CompetitorTableRow }): ReactNode {
  const { colors } = useTheme();
  const isWinner = row.position === 1;
  const height = STEP_HEIGHTS[(row.position ?? 1) - 1];
  return (
    <Column fill gap="none" align="center">
      <Avatar name={row.dogName} size={isWinner ? 52 : 42} />
      <Text variant="bodyStrong" align="center" numberOfLines={1} style={styles.name}>
        {row.dogName}
      </Text>
      <Text variant="caption" align="center" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {row.figures.join(' · ')}
      </Text>
      <View
        style={[styles.step, { height, backgroundColor: isWinner ? colors.primaryContainer : colors.surfaceMuted }]}
      >
        <PositionMarker position={row.position} isRanked />
      </View>
    </Column>
  );
}

/** The first three of the ranked `rows`. Screen readers skip it, because the table below repeats them. */
export function Podium({ rows }: { rows: CompetitorTableRow[] }): ReactNode {
  const [first, second, third] = rows.filter((row) => row.position !== null).slice(0, 3);
  if (!first) return null;
  return (
    <Card>
      <Row aria-hidden gap="xs" align="flex-end" style={styles.steps}>
        {[second, first, third].map((row, index) =>
          row ? <PodiumStep key={index} row={row} /> : <Column key={index} fill />,
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { width: '100%', maxWidth: 480, alignSelf: 'center' },
  name: { marginTop: SPACING.xs, maxWidth: '100%' },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginTop: SPACING.sm,
    paddingTop: SPACING.sm,
    borderRadius: RADII.sm,
  },
});
