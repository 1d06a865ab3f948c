import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { RADII, SPACING } from '@/constants/theme';
import { PAD_TOUCH_SIZE, PadButton, PadText } from './pad-button';

interface ConfirmBarProps {
  canConfirm: boolean;
  onConfirm: () => void;
  /** Null before the first run. */
  onOpenLastDog: (() => void) | null;
}

export function ConfirmBar({ canConfirm, onConfirm, onOpenLastDog }: ConfirmBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <PadButton
        aria-label={t('judging.pad.lastDog')}
        background="background"
        border="primary"
        disabled={!onOpenLastDog}
        onPress={onOpenLastDog}
        style={styles.lastDog}
      >
        <Icon name="chevron-back" size={18} color="primary" />
        <PadText variant="bodyStrong" color="primary">
          {t('judging.pad.lastDog')}
        </PadText>
      </PadButton>
      <PadButton
        aria-label={t('judging.pad.confirm')}
        background="primary"
        border="primary"
        disabled={!canConfirm}
        onPress={onConfirm}
        style={styles.confirm}
      >
        <PadText variant="headline" color="onPrimary" style={styles.confirmLabel}>
          {t('judging.pad.confirm')}
        </PadText>
        <Icon name="arrow-forward" size={22} color="onPrimary" />
      </PadButton>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.sm, minHeight: PAD_TOUCH_SIZE },
  lastDog: { flex: 2, borderRadius: RADII.full },
  confirm: { flex: 3, gap: SPACING.sm, borderRadius: RADII.full },
  confirmLabel: { fontSize: 20, lineHeight: 26 },
});
