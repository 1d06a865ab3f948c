import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrialOverview, TrialResult } from '@/api/generated';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { formatHandlerName } from '@/features/common/handler-name';
import { RunCorrectionSheet } from '@/features/judging/run-correction-sheet';
import { RunFigures } from './run-figures';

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
      <RunFigures trial={trial} result={result} />
      {isCorrecting && (
        <RunCorrectionSheet trialId={trial.id} entryId={result.entryId} onClose={() => setIsCorrecting(false)} />
      )}
    </Sheet>
  );
}
