import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, type DimensionValue, StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { loopValue } from '@/lib/animation';
import { Card } from './card';
import { Column, Row } from './layout';
import { RowGroup } from './list-row';

const PULSE_DURATION_MS = 1600;

function SkeletonBlock({ width = '100%', height }: { width?: DimensionValue; height: number }): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: RADII.sm, backgroundColor: colors.surfaceMuted }} />;
}

function SkeletonRow({ leadingSize }: { leadingSize: number }): ReactNode {
  return (
    <Row gap="md">
      <SkeletonBlock width={leadingSize} height={leadingSize} />
      <Column fill gap="sm">
        <SkeletonBlock width="70%" height={14} />
        <SkeletonBlock width="45%" height={12} />
      </Column>
    </Row>
  );
}

/** Returns an opacity that pulses, or stays at 1 when the system asks for reduced motion. */
function usePulsingOpacity(): Animated.AnimatedInterpolation<number> {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => loopValue(progress, PULSE_DURATION_MS), [progress]);
  return progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.55, 1] });
}

export interface SkeletonProps {
  /** Separate cards with a metadata strip, or rows in one card. */
  shape?: 'cards' | 'rows';
}

export function Skeleton({ shape = 'cards' }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const opacity = usePulsingOpacity();
  const indexes = Array.from({ length: shape === 'cards' ? 3 : 6 }, (_value, index) => index);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[styles.list, { opacity }]}>
      {shape === 'rows' ? (
        <RowGroup>
          {indexes.map((index) => (
            <View key={index} style={styles.row}>
              <SkeletonRow leadingSize={36} />
            </View>
          ))}
        </RowGroup>
      ) : (
        indexes.map((index) => (
          <Card key={index}>
            <SkeletonRow leadingSize={56} />
            <SkeletonBlock height={36} />
          </Card>
        ))
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.md }, row: { paddingVertical: SPACING.md } });
