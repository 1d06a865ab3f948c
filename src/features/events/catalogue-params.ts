import { endOfMonth } from 'date-fns/endOfMonth';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { ListEventDaysApiArg, ListEventsApiArg } from '@/api/generated';
import { LEVELS } from '@/features/common/trial-names';
import { toCalendarDate } from '@/lib/dates';

/** The filters that apply to both the list and the calendar. */
export type EventFilters = Omit<ListEventDaysApiArg, 'month' | 'clubId'>;

export type DateFilter = Pick<ListEventsApiArg, 'period' | 'dateFrom' | 'dateTo'>;

interface CalendarSelection {
  /** `yyyy-MM`. The calendar replaces the date filter while it is set. */
  month?: string;
  day?: string;
}

/** The catalogue's state, all of which is in its link. */
export type CatalogueParams = EventFilters & DateFilter & CalendarSelection;

export type LinkParams = Partial<Record<keyof CatalogueParams, string | string[]>>;

export const NO_DATE_FILTER = { period: undefined, dateFrom: undefined, dateTo: undefined } satisfies Record<
  keyof DateFilter,
  undefined
>;

export const NO_EVENT_FILTERS = {
  search: undefined,
  federationId: undefined,
  region: undefined,
  level: undefined,
  entriesOpen: undefined,
  forMyDogs: undefined,
  following: undefined,
} satisfies Record<keyof EventFilters, undefined>;

function parseText(value: LinkParams['search']): string | undefined {
  return (Array.isArray(value) ? value[0] : value) || undefined;
}

function parseDate(value: string | undefined): string | undefined {
  return value && /^(19|20)\d\d-\d\d-\d\d$/.test(value) && isValid(parseISO(value)) ? value : undefined;
}

function parseSwitch(value: LinkParams['search']): 'true' | undefined {
  return value === 'true' ? value : undefined;
}

/** Reads the link's parameters. It drops malformed values, and the personal filters of a link opened by a visitor. */
export function parseCatalogueParams(
  linkParams: LinkParams,
  isSignedIn: boolean,
): { filters: EventFilters; dateFilter: DateFilter } & CalendarSelection {
  const dateFrom = parseDate(parseText(linkParams.dateFrom));
  const dateTo = parseDate(parseText(linkParams.dateTo));
  const month = parseDate(`${parseText(linkParams.month)}-01`)?.slice(0, 7);
  const day = parseDate(parseText(linkParams.day));
  return {
    filters: {
      search: parseText(linkParams.search),
      federationId: parseText(linkParams.federationId),
      region: parseText(linkParams.region),
      level: LEVELS.find((level) => level === Number(linkParams.level)),
      entriesOpen: parseSwitch(linkParams.entriesOpen),
      forMyDogs: isSignedIn ? parseSwitch(linkParams.forMyDogs) : undefined,
      following: isSignedIn ? parseSwitch(linkParams.following) : undefined,
    },
    dateFilter: {
      period: linkParams.period === 'past' ? 'past' : undefined,
      dateFrom,
      dateTo: dateFrom && dateTo && dateTo < dateFrom ? undefined : dateTo,
    },
    month,
    day: month && day?.startsWith(month) ? day : undefined,
  };
}

export function hasAnyValue(filters: EventFilters | DateFilter): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

/** Returns the dates listed beneath the calendar: the selected `day`, or the whole `month`. */
export function getCalendarRange(month: string, day: string | undefined): DateFilter {
  return { dateFrom: day ?? `${month}-01`, dateTo: day ?? toCalendarDate(endOfMonth(parseISO(month))) };
}
