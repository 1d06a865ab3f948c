import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type EventFields, type ManagedEvent, useGetManagedEventQuery, useUpdateEventMutation } from '@/api/generated';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Screen } from '@/components/screen';
import { ConflictCallout, type FieldDescription } from '@/features/common/conflict-callout';
import { QueryScreen } from '@/features/common/query-view';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { useRecordForm } from '@/features/common/use-record-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { createFormatter } from '@/i18n/formatter';
import { requestConfirmation } from '@/lib/confirmation';
import { navigateBack } from '@/lib/navigate-back';
import { showToast } from '@/lib/toast';
import { EventFormFields } from './event-form-fields';
import { formatTimeZone } from './time-zone-field';

function toEventFields(event: ManagedEvent): EventFields {
  return {
    federationId: event.federationId,
    title: event.title,
    startDate: event.startDate,
    endDate: event.endDate,
    entryCloseLocal: event.entryCloseLocal,
    venue: event.venue,
    country: event.country,
    region: event.region,
    timeZone: event.timeZone,
    description: event.description,
    contact: event.contact,
  };
}

function describeFields(t: TFunction, event: ManagedEvent): Record<keyof EventFields, FieldDescription> {
  const format = createFormatter(t);
  return {
    federationId: { label: t('sport.federation'), text: event.federationName },
    title: { label: t('eventEditor.fields.title'), text: event.title },
    startDate: { label: t('eventEditor.fields.startDate'), text: format.date(event.startDate) },
    endDate: { label: t('eventEditor.fields.endDate'), text: format.date(event.endDate) },
    entryCloseLocal: {
      label: t('eventEditor.fields.closingDate'),
      text: format.date(event.entryCloseLocal, 'dateTime'),
    },
    venue: { label: t('eventEditor.fields.venue'), text: event.venue },
    country: { label: t('common.country'), text: format.country(event.country) },
    region: { label: t('common.region'), text: format.region(event.region) },
    timeZone: { label: t('eventEditor.fields.timeZone'), text: formatTimeZone(t, event.timeZone) },
    description: { label: t('eventEditor.fields.description'), text: event.description },
    contact: { label: t('eventEditor.fields.contact'), text: event.contact },
  };
}

function EditEventForm({ event }: { event: ManagedEvent }): ReactNode {
  const { t } = useTranslation();
  const [updateEvent] = useUpdateEventMutation();
  const { form, isDirty, baseRecord, conflictingNames, handleStaleError } = useRecordForm(event, toEventFields);
  const disableDiscardGuard = useDiscardGuard(isDirty);

  function closeScreen(): void {
    navigateBack(`/events/${event.id}/manage`);
  }

  async function confirmHandlerNotice(fields: EventFields): Promise<boolean> {
    const isNoticeSent =
      event.handlerCount > 0 &&
      (['startDate', 'endDate', 'venue'] as const).some((name) => fields[name] !== baseRecord[name]);
    if (!isNoticeSent) return true;
    return requestConfirmation({
      title: t('eventEditor.form.noticeTitle'),
      message: t('eventEditor.form.noticeMessage', { count: event.handlerCount }),
      confirmLabel: t('eventEditor.saveAndNotify'),
    });
  }

  async function saveEvent(fields: EventFields): Promise<void> {
    if (!(await confirmHandlerNotice(fields))) return;
    await updateEvent({ id: event.id, eventUpdate: { ...fields, version: baseRecord.version } }).unwrap();
    disableDiscardGuard();
    showToast({ message: t('common.saved') });
    closeScreen();
  }

  const { submit, isSubmitting } = useFormSubmit(form, saveEvent, handleStaleError);
  const isEditable = event.allowedActions.includes('edit');

  return (
    <Screen
      eyebrow={event.title}
      title={t('eventEditor.editEvent')}
      backIcon="close"
      onBack={closeScreen}
      footer={
        <>
          <ConflictCallout names={conflictingNames} describeField={(name) => describeFields(t, baseRecord)[name]} />
          <Button
            label={t('common.save')}
            requiresConnection
            isDisabled={!isEditable}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {!isEditable && <Callout tone="warning" message={t('eventEditor.form.notEditable')} />}
      <EventFormFields form={form} status={baseRecord.status} />
    </Screen>
  );
}

export function EditEventScreen({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useGetManagedEventQuery({ id: eventId });

  return (
    <QueryScreen query={query} title={t('eventEditor.editEvent')} backIcon="close" skeleton="rows">
      {(event) => <EditEventForm event={event} />}
    </QueryScreen>
  );
}
