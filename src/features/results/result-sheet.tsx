import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TrialOverview, TrialResult } from '@/api/generated';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/theme';
import { formatHandlerName } from '@/features/common/handler-name';
import { RunResultBadge } from '@/features/common/status-badges';
import { RunCorrectionSheet } from '@/features/judging/run-correction-sheet';
import { PositionMarker } from './position-marker';
import { listResultFigures } from './trial-tables';

interface ResultSheetProps {
  trial: TrialOverview;
  result: TrialResult;
  onClose: () => void;
}

/** Every figure of one run. A club admin corrects the run from here. */
export function ResultSheet({ trial, result, onClose }: ResultSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const subtitle = [
    t('results.bibNumber', { bib: result.bib }),
    formatHandlerName(t, result.handlerName),
    result.breed,
  ];
  const figures = listResultFigures(t, result).filter((figure) => figure.text !== '');
  return (
    <Sheet
      title={result.dogName}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      onClose={onClose}
      footer={
        trial.canCorrectRuns && (
          <Button
            label={t('results.correctRun')}
            icon="create-outline"
            variant="secondary"
            requiresConnection
            onPress={() => setIsCorrecting(true)}
          />
        )
      }
    >
      <Card>
        <Row wrap>
          {result.rank !== null && <PositionMarker position={result.rank} isRanked />}
          <RunResultBadge result={result} />
          {result.eliminationReason && (
            <Text color="textSecondary">{t(`sport.eliminationReason.${result.eliminationReason}`)}</Text>
          )}
        </Row>
        {figures.length > 0 && (
          <Row wrap gap="none" align="flex-start">
            {figures.map(({ label, text }) => (
              <Column key={label} accessible gap="none" style={styles.figure}>
                <Text variant="headline">{text}</Text>
                <Text variant="caption">{label}</Text>
              </Column>
            ))}
          </Row>
        )}
      </Card>
      {isCorrecting && (
        <RunCorrectionSheet trialId={trial.id} entryId={result.entryId} onClose={() => setIsCorrecting(false)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ figure: { width: '50%', paddingRight: SPACING.sm, paddingVertical: 6 } });
