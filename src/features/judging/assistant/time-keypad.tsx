import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { PadButton, PadText, usePadMetrics } from './pad-button';
import type { DraftAction } from './run-draft';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export function TimeKeypad({ onAction }: { onAction: (action: DraftAction) => void }): ReactNode {
  const { t } = useTranslation();
  const { gap } = usePadMetrics();

  function renderDigit(digit: string): ReactNode {
    return (
      <PadButton key={digit} onPress={() => onAction({ type: 'digit', digit })}>
        <PadText variant="headline" style={styles.digit}>
          {digit}
        </PadText>
      </PadButton>
    );
  }

  return (
    <>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={[styles.row, { gap }]}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={[styles.row, { gap }]}>
        <PadButton onPress={() => onAction({ type: 'clear' })}>
          <PadText variant="bodyStrong">{t('common.clear')}</PadText>
        </PadButton>
        {renderDigit('0')}
        <PadButton aria-label={t('judging.pad.backspace')} onPress={() => onAction({ type: 'backspace' })}>
          <Icon name="backspace-outline" size={26} />
        </PadButton>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The rows share the spare height, which takes them above 56 on a 640-point screen.
  row: { flexDirection: 'row', flexGrow: 1, minHeight: 47 },
  digit: { fontSize: 26, lineHeight: 32 },
});
