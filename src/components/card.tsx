import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { RADII, SPACING, type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  tone?: Tone;
  /** Makes the whole card one button; it must then contain no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, tone = 'plain', onPress, style }: CardProps): ReactNode {
  const { colors, shadows } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors[TONES[tone].background], boxShadow: shadows.card }, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

interface MetadataStripProps {
  icon?: IconName;
  label: string;
  value?: string;
}

/** The tinted strip at the foot of a card. */
export function MetadataStrip({ icon, label, value }: MetadataStripProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row style={[styles.strip, { backgroundColor: colors.surfaceMuted }]}>
      {icon && <Icon name={icon} size={15} color="textSecondary" />}
      <Text variant="caption" style={styles.stripLabel}>
        {label}
      </Text>
      {!!value && (
        <Text variant="captionStrong" align="right" style={styles.stripValue}>
          {value}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.lg, padding: SPACING.lg, gap: SPACING.md },
  strip: { borderRadius: RADII.sm, paddingHorizontal: SPACING.md, paddingVertical: 9 },
  stripLabel: { flexGrow: 1, flexShrink: 1 },
  stripValue: { flexShrink: 0, maxWidth: '55%' },
});
