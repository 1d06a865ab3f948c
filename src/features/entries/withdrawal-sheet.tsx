import { isEntryActive } from '@domain/entry-status';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWithdrawEntriesMutation } from '@/api/generated';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { RowGroup } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { CheckboxRow } from '@/components/toggles';
import { formatTrialName } from '@/features/common/trial-names';
import { useAction } from '@/features/common/use-action';
import { useFormat } from '@/hooks/use-format';
import { showToast } from '@/lib/toast';
import type { ParticipantSheetProps } from './participant-sheet';

export function WithdrawalSheet({ event, participant: { dog, entries }, onClose }: ParticipantSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [withdrawEntries] = useWithdrawEntriesMutation();
  const activeEntries = entries.filter((entry) => isEntryActive(entry.status));
  const [entryIds, setEntryIds] = useState(activeEntries.map((entry) => entry.id));
  const [isClosed, setIsClosed] = useState(event.status !== 'published');
  const title = t('entries.withdrawal.title', { name: dog.name });

  const withdrawal = useAction(
    async () => {
      await withdrawEntries({ id: event.id, entrySelection: { entryIds } }).unwrap();
      onClose();
      showToast({ message: t('entries.withdrawal.done', { count: entryIds.length }) });
    },
    ({ code }) => {
      setIsClosed(code === 'ENTRIES_CLOSED');
      return code === 'ENTRIES_CLOSED';
    },
  );

  function openEvent(): void {
    onClose();
    router.push(`/events/${event.id}`);
  }

  if (isClosed) {
    return (
      <Sheet
        title={title}
        onClose={onClose}
        footer={<Button label={t('entries.withdrawal.seeContact')} variant="secondary" onPress={openEvent} />}
      >
        <Callout
          tone="danger"
          icon="lock-closed"
          title={t('sport.eventStatus.entries_closed')}
          message={t('entries.withdrawal.closed', { name: dog.name })}
        />
      </Sheet>
    );
  }
  const label =
    entryIds.length > 0 ? t('entries.withdrawal.confirm', { count: entryIds.length }) : t('entries.form.tickTrials');
  return (
    <Sheet
      title={title}
      subtitle={t('entries.withdrawal.consequence')}
      onClose={onClose}
      footer={
        <Button
          label={label}
          variant="danger"
          requiresConnection
          isDisabled={entryIds.length === 0}
          isLoading={withdrawal.isRunning}
          onPress={withdrawal.run}
        />
      }
    >
      <RowGroup>
        {activeEntries.map(({ id, trial: { discipline, level, date } }) => (
          <CheckboxRow
            key={id}
            title={formatTrialName(t, { discipline, level })}
            subtitle={format.dateHeading(date, 'shortWeekdayDayMonth')}
            value={entryIds.includes(id)}
            onChange={(isChecked) =>
              setEntryIds(isChecked ? [...entryIds, id] : entryIds.filter((entryId) => entryId !== id))
            }
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
