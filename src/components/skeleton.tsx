import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { Card } from './card';
import { Column, Row } from './layout';
import { RowGroup } from './list-row';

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

export interface SkeletonProps {
  /** Separate cards with a metadata strip, or rows in one card. */
  shape?: 'cards' | 'rows';
  count?: number;
}

export function Skeleton({ shape = 'cards', count = shape === 'cards' ? 3 : 6 }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const indexes = Array.from({ length: count }, (_value, index) => index);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[styles.list, pulseStyle]}>
      {shape === 'rows' ? (
        <RowGroup>{indexes.map((index) => <View key={index} style={styles.row}><SkeletonRow leadingSize={36} /></View>)}</RowGroup>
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
