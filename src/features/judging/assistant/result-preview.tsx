import { isRunComplete, type RunScore } from '@scoring/score-run';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { RADII, SPACING } from '@/constants/theme';
import { RunResultBadge } from '@/features/common/status-badges';
import { useFormat } from '@/hooks/use-format';
import { createFormatter } from '@/i18n/formatter';
import { formatSeconds } from '../run-text';
import { PadText, usePadMetrics } from './pad-button';

function formatExplanation(t: TFunction, score: RunScore): string | null {
  if (score.eliminationReason) return t(`sport.eliminationReason.${score.eliminationReason}`);
  if (score.courseFaults === null) return null;
  if (score.timeSeconds === null) return t('judging.pad.enterTime');
  if (!score.timeFaults) return null;
  const format = createFormatter(t);
  return t('judging.pad.breakdown', {
    courseFaults: format.number(score.courseFaults),
    timeFaults: format.number(score.timeFaults, 2),
  });
}

/** The typed time, and the result that Confirm would record. */
export function ResultPreview({ timeSeconds, score }: { timeSeconds: number | null; score: RunScore }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCompact } = usePadMetrics();
  const explanation = formatExplanation(t, score);
  const isFinal = score.totalFaults === null || score.timeFaults !== null;
  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <Column gap="none">
        <PadText variant="caption" maxFontSizeMultiplier={1}>
          {t('judging.pad.time')}
        </PadText>
        <PadText
          variant="headline"
          color={timeSeconds === null ? 'textSecondary' : 'textPrimary'}
          maxFontSizeMultiplier={1}
          style={styles.time}
        >
          {formatSeconds(t, timeSeconds ?? 0)}
        </PadText>
      </Column>
      <Column fill gap="none" align="flex-end" aria-live="polite">
        {isFinal && <RunResultBadge result={score} />}
        {!isFinal && isRunComplete(score) && <Badge label={t('judging.pad.timeFaultsPending')} />}
        <Row gap="xs" align="baseline" style={styles.total}>
          {isRunComplete(score) && score.totalFaults !== null && (
            <PadText variant="headline" maxFontSizeMultiplier={1} style={styles.totalFaults}>
              {format.number(score.totalFaults, 2)}
            </PadText>
          )}
          {!!explanation && (
            <PadText
              variant="caption"
              align="right"
              numberOfLines={isFinal ? 1 : 2}
              maxFontSizeMultiplier={1}
              style={styles.explanation}
            >
              {explanation}
            </PadText>
          )}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  compactCard: { paddingVertical: 1, paddingHorizontal: SPACING.md, borderRadius: RADII.md },
  time: { fontSize: 30, lineHeight: 34 },
  total: { maxWidth: '100%' },
  totalFaults: { fontSize: 20, lineHeight: 26 },
  explanation: { flexShrink: 1 },
});
