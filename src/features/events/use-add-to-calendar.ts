import { useTranslation } from 'react-i18next';
import { fetchOnce } from '@/api/fetch-once';
import { type EventDetail, useLazyExportEventCalendarQuery } from '@/api/generated';
import { useAction } from '@/features/common/use-action';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/hooks/use-language';
import { openCalendarDialog } from '@/lib/calendar-dialog';
import { useDependencies } from '@/lib/dependencies';
import { shareFile } from '@/lib/share-file';

/** Returns a function that opens the phone's calendar dialog for `event`, or else exports its iCalendar file. */
export function useAddToCalendar(event: EventDetail): () => Promise<void> {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const { appUrl } = useDependencies();
  const [exportEventCalendar] = useLazyExportEventCalendarQuery();

  return useAction(async () => {
    const { id, title, startDate, endDate, venue, clubName, description } = event;
    const closingTime = format.date(event.entryCloseLocal, 'weekdayDateTime');
    const summary = `${t('events.detail.calendarNotes', { clubName, closingTime })}\n${appUrl}/events/${id}`;
    const notes = [summary, description].filter(Boolean).join('\n\n');

    const isOpened = await openCalendarDialog({ title, startDate, endDate, location: venue, notes });
    if (!isOpened) await shareFile(await fetchOnce(exportEventCalendar({ id, language })));
  }).run;
}
