import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrialOverview, TrialResult } from '@/api/generated';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { StatTile } from '@/components/stat-tile';
import { Text } from '@/components/text';
import { formatHandlerName } from '@/features/common/handler-name';
import { RunResultBadge } from '@/features/common/status-badges';
import { RunCorrectionSheet } from '@/features/judging/run-correction-sheet';
import { PositionMarker } from './position-marker';
import { listResultFigures, type ResultFigure } from './trial-tables';

/** The two figures that decide the rank. */
function isRankingFigure({ column }: ResultFigure): boolean {
  return column === 'total' || column === 'time';
}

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
  const rankingFigures = figures.filter(isRankingFigure);
  const otherFigures = figures.filter((figure) => !isRankingFigure(figure));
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
      <Row wrap>
        {result.rank !== null && <PositionMarker position={result.rank} isRanked />}
        <RunResultBadge result={result} />
        {result.eliminationReason && (
          <Text color="textSecondary">{t(`sport.eliminationReason.${result.eliminationReason}`)}</Text>
        )}
      </Row>
      {rankingFigures.length > 0 && (
        <Row gap="md" align="stretch">
          {rankingFigures.map(({ column, label, text }) => (
            <StatTile key={column} caption={label} value={text} />
          ))}
        </Row>
      )}
      {otherFigures.length > 0 && (
        <RowGroup>
          {otherFigures.map(({ column, label, text }) => (
            <ListRow key={column} title={label} value={text} />
          ))}
        </RowGroup>
      )}
      {isCorrecting && (
        <RunCorrectionSheet trialId={trial.id} entryId={result.entryId} onClose={() => setIsCorrecting(false)} />
      )}
    </Sheet>
  );
}
