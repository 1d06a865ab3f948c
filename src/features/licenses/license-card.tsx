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
import { type ColorName, RADII, SPACING } from '@/constants/theme';
import { DogAvatar } from '@/features/common/dog-avatar';
import { useTheme } from '@/hooks/use-theme';

const RING_RADII = [70, 96, 122, 148, 174];

const APPROVED_COLORS = { foreground: 'onPrimary', background: 'primary', footer: 'primaryContainer' } as const;
const PREVIEW_COLORS = { foreground: 'primary', background: 'primaryContainer', footer: 'surface' } as const;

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

function CardValue({ label, value, color }: { label: string; value: string | number; color: ColorName }): ReactNode {
  return (
    <Column gap="none" style={styles.value}>
      <Text variant="label" color={color}>
        {label}
      </Text>
      <Text variant="title" color={color}>
        {value}
      </Text>
    </Column>
  );
}

interface LicenseCardProps {
  license: Pick<OwnLicense, 'season' | 'number' | 'level'> & {
    federation: Pick<OwnLicense['federation'], 'name' | 'shortName' | 'seasonStartMonth'>;
  };
  dog: OwnDog;
  /** The text at the foot of the card. */
  note: string;
  /** Draws the license that a request would give, in pale colours and without the approval badge. */
  isPreview?: boolean;
}

/** A license, as the handler shows it at an event. */
export function LicenseCard({ license, dog, note, isPreview = false }: LicenseCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const { federation } = license;
  const { foreground, background, footer } = isPreview ? PREVIEW_COLORS : APPROVED_COLORS;
  return (
    <View style={[styles.card, { backgroundColor: colors[background], boxShadow: shadows.card }]}>
      <Watermark color={colors[foreground]} />
      <Column gap="lg" style={styles.body}>
        <Column gap="xs">
          <Row justify="space-between">
            <Text variant="eyebrow" color={foreground} style={styles.value}>
              {t('licenses.card.title', { federation: federation.shortName })}
            </Text>
            {!isPreview && <Badge label={t('licenses.status.approved')} tone="plain" icon="checkmark-circle" />}
          </Row>
          <Text variant="caption" color={foreground}>
            {federation.name}
          </Text>
        </Column>
        <Row gap="md">
          <View style={[styles.portrait, { borderColor: colors[foreground] }]}>
            <DogAvatar name={dog.name} photoUrl={dog.photoUrl} size={48} />
          </View>
          <Column fill gap="none">
            <Text variant="heading" color={foreground}>
              {dog.name}
            </Text>
            <Text variant="caption" color={foreground}>
              {formatMicrochip(dog.microchip)}
            </Text>
          </Column>
        </Row>
        <Row wrap gap={isPreview ? 'xxl' : 'md'} justify={isPreview ? 'flex-start' : 'space-between'} align="flex-end">
          {!!license.number && <CardValue color={foreground} label={t('licenses.number')} value={license.number} />}
          <CardValue
            color={foreground}
            label={t('sport.season')}
            value={formatSeason(license.season, federation.seasonStartMonth)}
          />
          {license.level && <CardValue color={foreground} label={t('sport.level')} value={license.level} />}
          <CardValue color={foreground} label={t('sport.size')} value={dog.sizeCategory} />
        </Row>
      </Column>
      <View style={[styles.footer, { backgroundColor: colors[footer] }]}>
        <Text variant="captionStrong" color="primary">
          {note}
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
