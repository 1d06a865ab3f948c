import { isRegionCode, REGION_TIME_ZONES } from '@domain/regions';
import { getCalendars } from 'expo-localization';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  type ClubWorkspace,
  type EventFields,
  useCreateEventMutation,
  useGetClubWorkspaceQuery,
  useListFederationsQuery,
} from '@/api/generated';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { QueryScreen } from '@/features/common/query-view';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { navigateBack } from '@/lib/navigate-back';
import { showToast } from '@/lib/toast';
import { EMPTY_CLOSING_TIME } from './closing-time-field';
import { EventFormFields } from './event-form-fields';

function getDefaultFields({ federation, country, region, contact }: ClubWorkspace): EventFields {
  return {
    federationId: federation?.id ?? '',
    title: '',
    startDate: '',
    endDate: '',
    entryCloseLocal: EMPTY_CLOSING_TIME,
    venue: '',
    country,
    region,
    timeZone: isRegionCode(region) ? REGION_TIME_ZONES[region] : (getCalendars()[0].timeZone ?? 'UTC'),
    description: '',
    contact,
  };
}

function NewEventForm({ club }: { club: ClubWorkspace }): ReactNode {
  const { t } = useTranslation();
  const [createEvent] = useCreateEventMutation();
  const form = useForm({ defaultValues: getDefaultFields(club) });
  const { isDirty } = useFormState({ control: form.control });
  const disableDiscardGuard = useDiscardGuard(isDirty);
  const { submit, isSubmitting } = useFormSubmit(form, async (eventFields) => {
    const event = await createEvent({ id: club.id, eventFields }).unwrap();
    disableDiscardGuard();
    showToast({ message: t('eventEditor.form.created') });
    router.replace(`/events/${event.id}/manage`);
  });

  return (
    <Screen
      eyebrow={club.name}
      title={t('eventEditor.newEvent')}
      backIcon="close"
      onBack={() => navigateBack('/club')}
      footer={
        <Button label={t('eventEditor.form.create')} requiresConnection isLoading={isSubmitting} onPress={submit} />
      }
    >
      {club.affiliationStatus !== 'affiliated' && <Callout message={t('eventEditor.form.notAffiliated')} />}
      <EventFormFields form={form} status="draft" />
    </Screen>
  );
}

export function NewEventScreen({ clubId }: { clubId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useGetClubWorkspaceQuery({ id: clubId });
  const federations = useListFederationsQuery().data?.items;

  // An event belongs to a federation, and a new deployment has none.
  if (federations?.length === 0) {
    return (
      <Screen title={t('eventEditor.newEvent')} backIcon="close">
        <EmptyState
          icon="ribbon"
          title={t('licenses.request.noFederationsTitle')}
          message={t('clubs.affiliation.noFederations')}
          action={{ label: t('common.goBack'), onPress: () => navigateBack('/club') }}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen query={query} title={t('eventEditor.newEvent')} backIcon="close" skeleton="rows">
      {(club) => <NewEventForm club={club} />}
    </QueryScreen>
  );
}
