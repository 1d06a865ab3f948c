import { isSanctioned } from '@domain/sanction';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type SanctionedEvent, useRestoreSanctionMutation, useRevokeSanctionMutation } from '@/api/generated';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { ListRow, RowGroup } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { ReasonSheet } from '@/features/common/reason-sheet';
import { useAction } from '@/features/common/use-action';
import { useFormat } from '@/hooks/use-format';
import { showToast } from '@/lib/toast';

export function SanctionSheet({ event, onClose }: { event: SanctionedEvent; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [revokeSanction] = useRevokeSanctionMutation();
  const [restoreSanction] = useRestoreSanctionMutation();
  const [isRevoking, setIsRevoking] = useState(false);
  const { id, sanctionRevocationReason } = event;

  const restoration = useAction(async () => {
    await restoreSanction({ id }).unwrap();
    onClose();
    showToast({ message: t('federations.calendar.restored') });
  });

  async function submitRevocation(reason: string): Promise<void> {
    await revokeSanction({ id, officerReason: { reason } }).unwrap();
    onClose();
    showToast({ message: t('federations.calendar.revoked') });
  }

  function openEvent(): void {
    onClose();
    router.push(`/events/${id}`);
  }

  const footer = (
    <>
      <Button label={t('federations.calendar.openEvent')} variant="secondary" onPress={openEvent} />
      {sanctionRevocationReason === null ? (
        <Button
          label={t('federations.calendar.revoke')}
          variant="danger"
          requiresConnection
          onPress={() => setIsRevoking(true)}
        />
      ) : (
        <Button
          label={t('federations.calendar.restore')}
          requiresConnection
          isLoading={restoration.isRunning}
          onPress={restoration.run}
        />
      )}
    </>
  );
  return (
    <Sheet title={event.title} subtitle={event.clubName} onClose={onClose} footer={footer}>
      <RowGroup>
        <ListRow icon="calendar" title={format.dateRange(event.startDate, event.endDate, 'long')} />
        <ListRow icon="location" title={event.venue} subtitle={format.region(event.region)} />
      </RowGroup>
      {event.clashes.length > 0 && (
        <Callout
          tone="warning"
          icon="warning"
          title={t('federations.calendar.clashTitle')}
          message={event.clashes
            .map((clash) => `${clash.title} · ${format.dateRange(clash.startDate, clash.endDate)}`)
            .join('\n')}
        />
      )}
      {isSanctioned(event) && <Callout tone="success" icon="ribbon" message={t('federations.calendar.sanctioned')} />}
      {event.isCancelled && <Callout tone="neutral" message={t('federations.calendar.cancelled')} />}
      {sanctionRevocationReason !== null && (
        <Callout tone="danger" title={t('federations.calendar.revoked')} message={sanctionRevocationReason} />
      )}
      {isRevoking && (
        <ReasonSheet
          title={t('federations.calendar.revoke')}
          message={t('federations.calendar.revokeMessage')}
          confirmLabel={t('federations.calendar.confirmRevocation')}
          onConfirm={submitRevocation}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </Sheet>
  );
}
