import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventDetail, EventStatus } from '@/api/generated';
import { ListRow, RowGroup } from '@/components/list-row';
import { useFormat } from '@/hooks/use-format';
import { FollowRow } from './follow-row';

interface EventFactsProps {
  event: EventDetail;
  status: EventStatus;
  now: Date;
}

/** When and where the event is and, until it starts, when entries close. */
export function EventFacts({ event, status, now }: EventFactsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const activeTrials = event.trials.filter((trial) => trial.cancellationReason === null);
  const entryCount = activeTrials.reduce((total, trial) => total + trial.entryCount, 0);
  const year = event.endDate.slice(0, 4);
  const dates = format
    .dateRange(event.startDate, event.endDate, 'long')
    .replace(/^./, (letter) => letter.toUpperCase());
  const closingTime = t('events.detail.closingTime', {
    dateTime: format.dateHeading(event.entryCloseLocal, 'weekdayDateTime'),
  });
  const isClosingDatePast = new Date(event.entryClose) <= now;
  return (
    <RowGroup>
      <ListRow
        icon="calendar"
        title={Number(year) === now.getFullYear() ? dates : t('events.detail.datesWithYear', { dates, year })}
        subtitle={
          status === 'cancelled'
            ? undefined
            : `${t('sport.trialCount', { count: activeTrials.length })} · ${t('sport.entryCount', { count: entryCount })}`
        }
      />
      <ListRow
        icon="location"
        title={event.venue}
        subtitle={`${format.region(event.region)}, ${format.country(event.country)}`}
      />
      {status === 'published' && (
        <ListRow
          icon="time"
          title={t('events.detail.entriesClose', { relativeTime: format.relativeTime(event.entryClose, now) })}
          subtitle={closingTime}
        />
      )}
      {status === 'entries_closed' && (
        <ListRow
          icon="lock-closed"
          title={t('sport.eventStatus.entries_closed')}
          subtitle={isClosingDatePast ? closingTime : t('events.detail.closedEarly')}
        />
      )}
      {(status === 'published' || event.isFollowed) && <FollowRow event={event} />}
    </RowGroup>
  );
}
