import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  type DogOption,
  type EntryOptions,
  type Level,
  type OwnParticipant,
  useSubmitEntriesMutation,
} from '@/api/generated';
import { Button } from '@/components/button';
import { RadioChipField } from '@/components/chip-fields';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import type { ScreenFrameProps } from '@/components/screen-frame';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDiscardConfirmation, useDiscardGuard } from '@/hooks/use-discard-guard';
import { useRetainedState } from '@/hooks/use-retained-input';
import { playSuccessHaptic } from '@/lib/haptics';
import { openTab } from '@/lib/open-tab';
import {
  findRemediableBlocker,
  getDefaultLevel,
  isTrialSelectable,
  listOfferedLevels,
  summarizeDog,
} from './dog-options';
import { DogPicker } from './dog-picker';
import { EligibilityCard } from './eligibility-card';
import { ParticipantFields, toParticipantValues } from './participant-fields';
import { TrialPicker } from './trial-picker';

interface EntryFormProps extends ScreenFrameProps {
  options: EntryOptions;
  dog: DogOption;
  onChangeDog: (dogId: string) => void;
  onSubmitted: (receipt: OwnParticipant) => void;
  /** Called after a failed submission, because `options` may be out of date. */
  onRefresh: () => unknown;
}

/** The form for one dog. Give it the dog's id as its key. */
export function EntryForm({ options, dog, onChangeDog, onSubmitted, ...frameProps }: EntryFormProps): ReactNode {
  const { t } = useTranslation();
  const [submitEntries] = useSubmitEntriesMutation();
  const [tickedIds, setTickedIds] = useRetainedState<string[]>('tickedIds', []);
  const [chosenLevel, setChosenLevel] = useRetainedState<Level | null>('chosenLevel', null);
  const form = useForm({ defaultValues: toParticipantValues(dog) });
  const { isDirty } = useFormState({ control: form.control });
  const confirmDiscard = useDiscardConfirmation();
  useDiscardGuard(isDirty);

  const level = chosenLevel ?? getDefaultLevel(dog);
  const hasNoDefaultLevel = getDefaultLevel(dog) === null;
  const levels = listOfferedLevels(dog);
  // Ticked trials of another level stay visible, so that nothing hidden is submitted.
  const visibleTrials = dog.trials.filter(
    (trial) => trial.level === level || tickedIds.includes(trial.id) || trial.blockers.includes('already_entered'),
  );
  const selectedTrials = dog.trials.filter((trial) => tickedIds.includes(trial.id) && isTrialSelectable(trial));
  const selectedIds = selectedTrials.map((trial) => trial.id);
  const candidateTrials = (level === null ? dog.trials : visibleTrials).filter(isTrialSelectable);
  const checkedTrials = selectedTrials.length > 0 ? selectedTrials : candidateTrials;
  // A dog that is blocked in every trial is told so before anything is ticked.
  const isBlockerRelevant = selectedTrials.length > 0 || checkedTrials.every((trial) => trial.blockers.length > 0);
  const blocker = isBlockerRelevant ? findRemediableBlocker(checkedTrials) : undefined;
  const blockerText = blocker ? t(`entries.readiness.detail.${blocker}`) : null;
  useAnnouncement(blockerText);

  const { submit, isSubmitting } = useFormSubmit(
    form,
    async (values) => {
      const receipt = await submitEntries({
        entrySubmission: { ...values, dogId: dog.id, trialIds: selectedIds },
      }).unwrap();
      playSuccessHaptic();
      onSubmitted(receipt);
    },
    () => {
      frameProps.onRefresh();
      return false;
    },
  );

  async function changeDog(dogId: string): Promise<void> {
    if (dogId !== dog.id && (!isDirty || (await confirmDiscard()))) onChangeDog(dogId);
  }

  const levelField = levels.length > 1 && (
    <RadioChipField
      label={hasNoDefaultLevel ? t('entries.form.levelQuestion', { name: dog.name }) : t('sport.level')}
      hint={hasNoDefaultLevel ? t('entries.form.levelHint') : undefined}
      options={levels.map((value) => ({ value, label: t('sport.levelNumber', { level: value }) }))}
      value={level}
      onChange={setChosenLevel}
    />
  );
  const missingInputLabel = t(level === null ? 'entries.form.chooseLevel' : 'entries.form.tickTrials');
  const isFullyEntered = candidateTrials.length === 0 && summarizeDog(dog).readiness === 'entered';
  const submissionFooter = dog.trials.length > 0 && (
    <>
      {!!blockerText && (
        <Text variant="captionStrong" color="danger" align="center" aria-live="polite">
          {blockerText}
        </Text>
      )}
      <Button
        label={
          selectedIds.length > 0
            ? t('entries.form.submit', { name: dog.name, count: selectedIds.length })
            : missingInputLabel
        }
        isDisabled={selectedIds.length === 0 || blocker !== undefined}
        isLoading={isSubmitting}
        requiresConnection
        onPress={submit}
      />
    </>
  );

  const footer = isFullyEntered ? (
    <Button label={t('entries.confirmation.seeEntries')} onPress={() => openTab('/entries')} />
  ) : (
    submissionFooter
  );

  return (
    <Screen {...frameProps} footer={footer}>
      <DogPicker dogs={options.dogs} value={dog.id} onChange={changeDog} />
      {dog.trials.length === 0 && (
        <EmptyState
          icon="resize"
          title={t('entries.form.noTrialsTitle', { name: dog.name })}
          message={t('entries.form.noTrialsMessage', { size: t(`sport.sizeCategory.${dog.sizeCategory}`) })}
        />
      )}
      {hasNoDefaultLevel && levelField}
      <EligibilityCard dog={dog} federation={options.event.federation} trials={checkedTrials} />
      {!hasNoDefaultLevel && levelField}
      <TrialPicker trials={visibleTrials} value={selectedIds} onChange={setTickedIds} />
      {level !== null && checkedTrials.length > 0 && (
        <Section title={t('entries.details.title')} detail={t('entries.details.optional')}>
          <ParticipantFields control={form.control} dog={dog} />
        </Section>
      )}
    </Screen>
  );
}
