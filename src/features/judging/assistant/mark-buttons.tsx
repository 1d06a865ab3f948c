import type { ManualOutcome, RawRun } from '@scoring/score-run';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { RADII, TONES } from '@/constants/theme';
import { PAD_TOUCH_SIZE, PadButton, PadText, usePadMetrics } from './pad-button';
import type { DraftAction } from './run-draft';

interface MarkButtonsProps {
  run: RawRun;
  canUndo: boolean;
  onAction: (action: DraftAction) => void;
}

function Counter({
  mark,
  count,
  onAction,
}: { mark: 'fault' | 'refusal'; count: number } & Pick<MarkButtonsProps, 'onAction'>): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = usePadMetrics();
  const { foreground, background } = TONES[mark === 'fault' ? 'warning' : 'info'];
  return (
    <PadButton
      aria-label={t(`judging.pad.add.${mark}`, { total: count })}
      background={background}
      border={foreground}
      onPress={() => onAction({ type: 'mark', mark })}
      style={styles.counter}
    >
      <PadText
        variant="display"
        color={foreground}
        maxFontSizeMultiplier={1}
        style={isCompact ? styles.compactCount : styles.count}
      >
        {count}
      </PadText>
      <PadText variant="headline" color={foreground}>
        {t(`judging.pad.${mark}`)}
      </PadText>
    </PadButton>
  );
}

function OutcomeToggle({
  outcome,
  run,
  onAction,
}: { outcome: ManualOutcome } & Omit<MarkButtonsProps, 'canUndo'>): ReactNode {
  const { t } = useTranslation();
  const isChecked = run.manualOutcome === outcome;
  const color = outcome === 'eliminated' ? 'danger' : 'textSecondary';
  return (
    <PadButton
      role="checkbox"
      aria-checked={isChecked}
      background={isChecked ? color : 'background'}
      border={color}
      onPress={() => onAction({ type: 'mark', mark: outcome })}
    >
      <PadText
        variant="bodyStrong"
        color={isChecked ? 'background' : color}
        align="center"
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {t(`sport.runResult.${outcome}`)}
      </PadText>
    </PadButton>
  );
}

export function MarkButtons({ run, canUndo, onAction }: MarkButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact, gap } = usePadMetrics();
  return (
    <>
      <View style={[styles.row, isCompact ? styles.compactCounters : styles.counters, { gap }]}>
        <Counter mark="fault" count={run.faults} onAction={onAction} />
        <Counter mark="refusal" count={run.refusals} onAction={onAction} />
      </View>
      <View style={[styles.row, { gap }]}>
        <OutcomeToggle outcome="eliminated" run={run} onAction={onAction} />
        <OutcomeToggle outcome="dns" run={run} onAction={onAction} />
        <PadButton
          aria-label={t('judging.pad.undo')}
          background="background"
          border="inputBorder"
          disabled={!canUndo}
          onPress={() => onAction({ type: 'undo' })}
        >
          <Icon name="arrow-undo" size={16} />
          <PadText variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.label}>
            {t('judging.pad.undo')}
          </PadText>
        </PadButton>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: PAD_TOUCH_SIZE },
  counters: { flexGrow: 2, minHeight: 100 },
  compactCounters: { flexGrow: 1, minHeight: 68 },
  counter: { flexDirection: 'column', gap: 0, borderRadius: RADII.lg, borderWidth: 2 },
  count: { fontSize: 60, lineHeight: 64 },
  compactCount: { fontSize: 36, lineHeight: 38 },
  label: { flexShrink: 1, lineHeight: 18 },
});
