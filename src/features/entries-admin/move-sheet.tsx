import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ReviewEntry,
  type ReviewParticipant,
  type ReviewTrial,
  type SizeCategory,
  useMoveEntriesMutation,
} from '@/api/generated';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { RadioChipField } from '@/components/chip-fields';
import { RowGroup } from '@/components/list-row';
import { SelectField } from '@/components/select-field';
import { Sheet } from '@/components/sheet';
import { SwitchRow } from '@/components/toggles';
import { formatTrialName, SIZE_CATEGORIES } from '@/features/common/trial-names';
import { useAction } from '@/features/common/use-action';
import { useFormat } from '@/hooks/use-format';
import { showToast } from '@/lib/toast';
import { findAccompanyingMoves, isSameClass, listTargetTrials } from './entry-moves';
import { formatEntryCount } from './review-text';

export interface MovedEntry {
  entry: ReviewEntry;
  trial: ReviewTrial;
}

interface MoveSheetProps extends MovedEntry {
  eventId: string;
  participant: ReviewParticipant;
  trials: ReviewTrial[];
  onClose: () => void;
}

export function MoveSheet({
  eventId,
  participant: { dog, entries },
  entry,
  trial: sourceTrial,
  trials,
  onClose,
}: MoveSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [moveEntries] = useMoveEntriesMutation();
  const [sizeCategory, setSizeCategory] = useState(dog.sizeCategory);
  const [chosenTrialId, setChosenTrialId] = useState<string | null>(null);
  const [movesOtherEntries, setMovesOtherEntries] = useState(true);

  const targetTrials = listTargetTrials(trials, entries);
  const sizeTrials = targetTrials.filter((trial) => trial.sizeCategory === sizeCategory);
  const targetTrial =
    sizeTrials.find(({ id }) => id === chosenTrialId) ?? sizeTrials.find((trial) => isSameClass(trial, sourceTrial));
  const accompanyingMoves = targetTrial ? findAccompanyingMoves(trials, entries, entry, targetTrial) : [];
  const moves = targetTrial
    ? [{ entryId: entry.id, trialId: targetTrial.id }, ...(movesOtherEntries ? accompanyingMoves : [])]
    : [];
  const sizes = SIZE_CATEGORIES.filter(
    (size) => size === dog.sizeCategory || targetTrials.some((trial) => trial.sizeCategory === size),
  );

  const move = useAction(async () => {
    await moveEntries({ id: eventId, entryMoves: { moves } }).unwrap();
    onClose();
    showToast({ message: t('entriesAdmin.move.done', { count: moves.length }) });
  });

  return (
    <Sheet
      title={t('entriesAdmin.move.title', { name: dog.name })}
      subtitle={`${formatTrialName(t, sourceTrial)} · ${format.date(sourceTrial.date, 'dayMonth')}`}
      onClose={onClose}
      footer={
        <Button
          label={t('entriesAdmin.move.confirm', { count: Math.max(1, moves.length) })}
          requiresConnection
          isDisabled={!targetTrial}
          isLoading={move.isRunning}
          onPress={move.run}
        />
      }
    >
      <RadioChipField<SizeCategory>
        label={t('sport.size')}
        options={sizes.map((value) => ({ value, label: value }))}
        value={sizeCategory}
        onChange={setSizeCategory}
      />
      {sizeTrials.length === 0 ? (
        <Callout message={t('entriesAdmin.move.noTrials')} />
      ) : (
        <SelectField
          label={t('entriesAdmin.move.target')}
          options={sizeTrials.map((trial) => ({
            value: trial.id,
            label: `${formatTrialName(t, trial)} · ${format.date(trial.date, 'dayMonth')}`,
            description: t('entriesAdmin.move.entryCount', { entryCount: formatEntryCount(trial) }),
          }))}
          value={targetTrial?.id}
          onChange={setChosenTrialId}
        />
      )}
      {sizeCategory !== dog.sizeCategory && (
        <Callout
          tone="warning"
          message={t('entriesAdmin.move.sizeChange', { name: dog.name, size: t(`sport.sizeCategory.${sizeCategory}`) })}
        />
      )}
      {accompanyingMoves.length > 0 && (
        <RowGroup>
          <SwitchRow
            title={t('entriesAdmin.move.others', { count: accompanyingMoves.length })}
            subtitle={t('entriesAdmin.move.othersHint')}
            value={movesOtherEntries}
            onChange={setMovesOtherEntries}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
