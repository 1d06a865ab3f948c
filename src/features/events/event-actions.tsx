import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventDetail } from '@/api/generated';
import { IconButton } from '@/components/icon-button';
import { useShareLink } from '@/features/common/use-share-link';
import { useOrganisationRole } from '@/hooks/use-roles';
import { openTab } from '@/lib/open-tab';
import { useAddToCalendar } from './use-add-to-calendar';

/** The header buttons of the event detail. */
export function EventActions({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const clubRole = useOrganisationRole(event.clubId);
  const addToCalendar = useAddToCalendar(event);
  const isPublic = event.status !== 'draft';
  return (
    <>
      {(clubRole === 'admin' || clubRole === 'staff') && (
        <IconButton
          icon="briefcase-outline"
          label={t('events.detail.manage')}
          onPress={() => router.push(`/events/${event.id}/manage`)}
        />
      )}
      {clubRole === 'judge' && isPublic && event.isUpcoming && (
        <IconButton icon="stopwatch-outline" label={t('events.detail.judge')} onPress={() => openTab('/judging')} />
      )}
      {isPublic && event.isUpcoming && event.status !== 'cancelled' && (
        <IconButton
          icon="calendar-outline"
          label={t('events.detail.addToCalendar')}
          requiresConnection
          onPress={addToCalendar}
        />
      )}
      {isPublic && (
        <IconButton
          icon="share-outline"
          label={t('common.share')}
          onPress={() => shareLink(event.title, `/events/${event.id}`)}
        />
      )}
    </>
  );
}
