import { formatMicrochip } from '@domain/format-microchip';
import { formatSeason } from '@domain/seasons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import type { OwnDog, OwnLicense } from '@/api/generated';
import { Badge } from '@/components/badge';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { RADII, SPACING } from '@/constants/theme';
import { DogAvatar } from '@/features/common/dog-avatar';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';

const RING_RADII = [70, 96, 122, 148, 174];

/** A paw print inside rings, like the security print of an identity card. */
function Watermark({ color }: { color: string }): ReactNode {
  return (
    <View aria-hidden style={styles.watermark}>
      <Svg width={240} height={300} viewBox="-180 -130 240 300">
        <G stroke={color} strokeOpacity={0.1} strokeWidth={1.5} fill="none">
          {RING_RADII.map((radius) => (
            <Circle key={radius} r={radius} />
          ))}
        </G>
        <G fill={color} fillOpacity={0.09} transform="rotate(-18)">
          <Path d="M0-2c-14 0-30 20-30 32 0 16 18 10 30 10s30 6 30-10C30 18 14-2 0-2z" />
          <Ellipse cx={-37} cy={-6} rx={10} ry={14} />
          <Ellipse cx={-14} cy={-29} rx={11} ry={16} />
          <Ellipse cx={14} cy={-29} rx={11} ry={16} />
          <Ellipse cx={37} cy={-6} rx={10} ry={14} />
        </G>
      </Svg>
    </View>
  );
}

function CardValue({ label, value }: { label: string; value: string | number }): ReactNode {
  return (
    <Column gap="none" style={styles.value}>
      <Text variant="label" color="onPrimary">
        {label}
      </Text>
      <Text variant="title" color="onPrimary">
        {value}
      </Text>
    </Column>
  );
}

/** An approved license, as the handler shows it at an event. */
export function LicenseCard({ license, dog }: { license: OwnLicense; dog: OwnDog }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors, shadows } = useTheme();
  const { federation } = license;
  return (
    <View style={[styles.card, { backgroundColor: colors.primary, boxShadow: shadows.card }]}>
      <Watermark color={colors.onPrimary} />
      <Column gap="lg" style={styles.body}>
        <Column gap="xs">
          <Row justify="space-between">
            <Text variant="eyebrow" color="onPrimary" style={styles.value}>
              {t('licenses.card.title', { federation: federation.shortName })}
            </Text>
            <Badge label={t('licenses.status.approved')} tone="plain" icon="checkmark-circle" />
          </Row>
          <Text variant="caption" color="onPrimary">
            {federation.name}
          </Text>
        </Column>
        <Row gap="md">
          <View style={[styles.portrait, { borderColor: colors.onPrimary }]}>
            <DogAvatar name={dog.name} photoUrl={dog.photoUrl} size={48} />
          </View>
          <Column fill gap="none">
            <Text variant="heading" color="onPrimary">
              {dog.name}
            </Text>
            <Text variant="caption" color="onPrimary">
              {formatMicrochip(dog.microchip)}
            </Text>
          </Column>
        </Row>
        <Row wrap gap="md" justify="space-between" align="flex-end">
          {!!license.number && <CardValue label={t('licenses.number')} value={license.number} />}
          <CardValue label={t('sport.season')} value={formatSeason(license.season, federation.seasonStartMonth)} />
          {license.level && <CardValue label={t('sport.level')} value={license.level} />}
          <CardValue label={t('sport.size')} value={dog.sizeCategory} />
        </Row>
      </Column>
      <View style={[styles.footer, { backgroundColor: colors.primaryContainer }]}>
        <Text variant="captionStrong" color="primary">
          {t('licenses.card.validUntil', { date: format.date(license.seasonEndDate, 'long') })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.lg, overflow: 'hidden' },
  watermark: { position: 'absolute', top: 0, right: 0 },
  body: { padding: SPACING.xl, paddingBottom: SPACING.lg },
  portrait: { borderWidth: 2, borderRadius: RADII.full },
  value: { flexShrink: 1 },
  footer: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
});
