import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';

const MAX_BAR_COUNT = 10;
const MAX_BAR_HEIGHT = 52;

/** A bar per rank, for the first ten ranks. */
export function PointsChart({ pointsByRank }: { pointsByRank: number[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const shownPoints = pointsByRank.slice(0, MAX_BAR_COUNT);
  const maxPoints = Math.max(1, ...shownPoints);
  return (
    <Row
      gap="xs"
      align="flex-end"
      accessible
      role="img"
      aria-label={t('federations.ranking.chartLabel', { points: pointsByRank.join(', ') })}
    >
      {shownPoints.map((points, index) => (
        <Column key={index} fill gap="xs" style={styles.column}>
          <Text variant="captionStrong" align="center" numberOfLines={1} maxFontSizeMultiplier={1}>
            {points}
          </Text>
          <View
            style={[styles.bar, { height: (points / maxPoints) * MAX_BAR_HEIGHT, backgroundColor: colors.primary }]}
          />
          <Text variant="label" color="textSecondary" align="center" numberOfLines={1} maxFontSizeMultiplier={1}>
            {format.number(index + 1)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: 56 },
  bar: { minHeight: 2, borderRadius: 6 },
});
