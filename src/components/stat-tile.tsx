import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, type Tone, TONES } from '@/constants/theme';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';

interface StatTileProps {
  value: string;
  caption: string;
  label?: string;
  icon?: IconName;
  tone?: Tone;
  /** The tile's share of the row's width. */
  flex?: number;
  onPress?: () => void;
}

/** A card with one large figure. Put tiles in a `Row` with `align="stretch"`. */
export function StatTile({ value, caption, label, icon, tone = 'plain', flex = 1, onPress }: StatTileProps): ReactNode {
  const { foreground } = TONES[tone];
  const secondaryColor = tone === 'plain' ? 'textSecondary' : foreground;
  return (
    <Card tone={tone} onPress={onPress} style={[styles.tile, { flex }]}>
      {!!label && (
        <Row gap="xs">
          {icon && <Icon name={icon} size={16} color={tone === 'plain' ? 'primary' : foreground} />}
          <Text variant="captionStrong" color={secondaryColor} style={styles.label}>
            {label}
          </Text>
        </Row>
      )}
      <Text variant={label ? 'largeTitle' : 'title'} color={foreground}>
        {value}
      </Text>
      <Text variant="caption" color={secondaryColor} maxFontSizeMultiplier={1.15}>
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { gap: 2, paddingHorizontal: SPACING.md }, label: { flexShrink: 1 } });
