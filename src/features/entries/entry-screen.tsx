import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type EntryOptions, type OwnParticipant, useGetEntryOptionsQuery } from '@/api/generated';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import type { ScreenFrameProps } from '@/components/screen-frame';
import { QueryScreen } from '@/features/common/query-view';
import { useRetainedState } from '@/hooks/use-retained-input';
import { navigateBack } from '@/lib/navigate-back';
import { rankDogs } from './dog-options';
import { EntryConfirmation } from './entry-confirmation';
import { EntryForm } from './entry-form';

function openDogForm(): void {
  router.push('/dogs/new');
}

interface EntryStepsProps extends ScreenFrameProps {
  options: EntryOptions;
  initialDogId: string | undefined;
  onBack: () => void;
  onRefresh: () => unknown;
}

function EntrySteps({ options, initialDogId, ...frameProps }: EntryStepsProps): ReactNode {
  const { t } = useTranslation();
  const { event, dogs } = options;
  const rankedDogs = rankDogs(dogs).map((summary) => summary.dog);
  // The choice is stored, so that a refetch which changes the ranking does not switch dogs under the handler.
  const [dogId, setDogId] = useRetainedState('dogId', initialDogId ?? rankedDogs.at(0)?.id);
  const [receipt, setReceipt] = useState<OwnParticipant | null>(null);
  const dog = dogs.find(({ id }) => id === dogId) ?? dogs.at(-1);

  function addDog(): void {
    // Without a stored choice the newest dog is selected.
    setDogId(undefined);
    openDogForm();
  }

  function enterAnotherDog(): void {
    const nextDog = rankedDogs.find(({ id }) => id !== dog?.id);
    setReceipt(null);
    if (nextDog) setDogId(nextDog.id);
    else addDog();
  }

  if (receipt)
    return <EntryConfirmation {...frameProps} event={event} receipt={receipt} onEnterAnotherDog={enterAnotherDog} />;
  if (event.status !== 'published') {
    const reason = event.status === 'cancelled' ? 'cancelled' : 'closed';
    return (
      <Screen {...frameProps}>
        <EmptyState
          icon="lock-closed"
          title={t(`entries.form.${reason}.title`)}
          message={t(`entries.form.${reason}.message`)}
          action={{ label: t('entries.form.backToEvent'), variant: 'secondary', onPress: frameProps.onBack }}
        />
      </Screen>
    );
  }
  if (!dog) {
    return (
      <Screen {...frameProps}>
        <EmptyState
          icon="paw"
          title={t('entries.form.noDogsTitle')}
          message={t('entries.form.noDogsMessage')}
          action={{ label: t('entries.form.addDog'), icon: 'add', requiresConnection: true, onPress: addDog }}
        />
      </Screen>
    );
  }
  return (
    <EntryForm
      key={dog.id}
      {...frameProps}
      options={options}
      dog={dog}
      onChangeDog={setDogId}
      onSubmitted={setReceipt}
      actions={<IconButton icon="add" label={t('entries.form.addDog')} requiresConnection onPress={openDogForm} />}
    />
  );
}

export function EntryScreen({ eventId, dogId }: { eventId: string; dogId?: string }): ReactNode {
  const { t } = useTranslation();
  const query = useGetEntryOptionsQuery({ id: eventId });
  const frameProps = {
    title: t('entries.form.title'),
    eyebrow: query.data?.event.title,
    backIcon: 'close' as const,
    onBack: () => navigateBack(`/events/${eventId}`),
    onRefresh: query.refetch,
  };
  return (
    <QueryScreen {...frameProps} query={query} skeleton="rows">
      {(options) => <EntrySteps {...frameProps} options={options} initialDogId={dogId} />}
    </QueryScreen>
  );
}
