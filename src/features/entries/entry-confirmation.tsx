import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EnteredEvent, OwnParticipant } from '@/api/generated';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { MetadataStrip } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { RowGroup } from '@/components/list-row';
import { Screen } from '@/components/screen';
import type { ScreenFrameProps } from '@/components/screen-frame';
import { useFormat } from '@/hooks/use-format';
import { EntryRow } from './entry-row';
import { WarningCallouts } from './warning-callouts';

interface EntryConfirmationProps extends ScreenFrameProps {
  event: EnteredEvent;
  receipt: OwnParticipant;
  onEnterAnotherDog: () => void;
}

export function EntryConfirmation({
  event,
  receipt: { dog, entries },
  onEnterAnotherDog,
  ...frameProps
}: EntryConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const waitlistedCount = entries.filter((entry) => entry.waitlistPosition !== null).length;
  const footer = (
    <>
      <Button label={t('entries.confirmation.seeEntries')} onPress={() => router.dismissTo('/entries')} />
      <Button
        label={t('entries.confirmation.enterAnotherDog')}
        variant="text"
        size="small"
        icon="add"
        onPress={onEnterAnotherDog}
      />
    </>
  );
  return (
    <Screen {...frameProps} footer={footer}>
      <EmptyState
        icon="checkmark"
        title={t('entries.confirmation.title', { name: dog.name })}
        message={t('entries.confirmation.message')}
      />
      <WarningCallouts dog={dog} federation={event.federation} entries={entries} />
      {waitlistedCount > 0 && (
        <Callout
          tone="warning"
          icon="hourglass"
          message={t('entries.confirmation.waitlisted', { count: waitlistedCount })}
        />
      )}
      <RowGroup>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
      <MetadataStrip
        icon="time-outline"
        label={t('entries.list.withdrawUntil', { time: format.date(event.entryCloseLocal, 'dateTime') })}
      />
    </Screen>
  );
}
