import { ICalCalendar, ICalEventStatus } from 'ical-generator';
import type { ExportedFile, Language } from '../common/common.schemas.js';
import { createFileName } from '../common/file-name.js';
import { addCalendarDays } from '../common/time-zones.js';
import { getTranslator, LOCALE_TAGS } from '../i18n/translator.js';
import type { EventDetail } from './catalogue.schemas.js';

function formatDescription(event: EventDetail, eventUrl: string, language: Language): string {
  const t = getTranslator(language);
  const closingTime = event.entryClose.toLocaleString(LOCALE_TAGS[language], {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: event.timeZone,
  });
  const summary = [
    t('catalogue.organiser', { clubName: event.clubName }),
    t('catalogue.entryClose', { closingTime }),
    eventUrl,
  ].join('\n');
  return [summary, event.description].filter(Boolean).join('\n\n');
}

/** Creates an all-day iCalendar event. Its UID is the event's id, so importing it again updates the earlier copy. */
export function createICalendarFile(event: EventDetail, eventUrl: string, language: Language, now: Date): ExportedFile {
  const calendar = new ICalCalendar({ prodId: { company: 'Salto', product: 'Salto', language } });
  calendar.createEvent({
    id: event.id,
    stamp: now,
    allDay: true,
    // ical-generator writes the UTC date of an all-day value, and RFC 5545 makes the end date exclusive.
    start: new Date(`${event.startDate}T00:00Z`),
    end: new Date(`${addCalendarDays(event.endDate, 1)}T00:00Z`),
    summary: event.title,
    location: event.venue,
    description: formatDescription(event, eventUrl, language),
    url: eventUrl,
    status: event.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return { fileName: createFileName(event.title, 'ics'), mimeType: 'text/calendar', content: calendar.toString() };
}
