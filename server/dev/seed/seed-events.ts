import { getISODay, parseISO } from 'date-fns';
import { type Level, SIZE_CATEGORIES } from '../../src/common/common.schemas.js';
import { addCalendarDays, toInstant } from '../../src/common/time-zones.js';
import { REGION_TIME_ZONES } from '../../src/domain/regions.js';
import { Event, type EventStatus } from '../../src/events/event.entity.js';
import { Trial } from '../../src/events/trial.entity.js';
import { EVENT_TEXTS, type EventDefinition, type EventStage } from './data/events.js';
import { GUEST_JUDGE_NAMES } from './data/names.js';
import { CLUBS } from './data/organisations.js';
import type { SeededClub } from './seed-clubs.js';
import type { SeedContext } from './seed-context.js';

export interface SeededEvent {
  definition: EventDefinition;
  record: Event;
  club: SeededClub;
  trials: Trial[];
}

const STATUS_BY_STAGE: Record<EventStage, EventStatus> = {
  draft: 'draft',
  open: 'published',
  closed: 'entries_closed',
  listed: 'entries_closed',
  running: 'running',
  finished: 'finished',
  cancelled: 'cancelled',
};

/** The rings start with different levels, so that no dog is due in both at once. */
const RINGS = [
  { ring: 1, discipline: 'agility', levels: [1, 2, 3] },
  { ring: 2, discipline: 'jumping', levels: [2, 1, 3] },
] as const;

const FIRST_START_MINUTES = 9 * 60;
const TRIAL_DURATION_MINUTES = 40;
const ISO_SATURDAY = 6;

function getStartDate(context: SeedContext, week: number): string {
  if (week === 0) return context.today;
  const weekday = getISODay(parseISO(context.today));
  const saturdayOffset = ISO_SATURDAY - weekday;
  if (week < 0) return context.getDate(saturdayOffset + 7 * week);
  const firstWeekendOffset = saturdayOffset >= 3 ? saturdayOffset : saturdayOffset + 7;
  return context.getDate(firstWeekendOffset + 7 * (week - 1));
}

function getEntryCloseDate(context: SeedContext, definition: EventDefinition, startDate: string): string {
  if (definition.entryCloseDayOffset !== undefined) return context.getDate(definition.entryCloseDayOffset);
  if (STATUS_BY_STAGE[definition.stage] === 'entries_closed') return context.getDate(-2);
  return addCalendarDays(startDate, -6);
}

function formatStartTime(sequenceIndex: number): string {
  const minutes = FIRST_START_MINUTES + sequenceIndex * TRIAL_DURATION_MINUTES;
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

function seedTrials(context: SeedContext, event: Event, club: SeededClub, definition: EventDefinition): Trial[] {
  const guestJudgeName = context.random.pickItem(GUEST_JUDGE_NAMES);
  const isOffered = (level: Level): boolean => level > 1 || !definition.isAdvanced;
  return [...new Set([event.startDate, event.endDate])].flatMap((date) =>
    RINGS.flatMap(({ ring, discipline, levels }) =>
      levels
        .filter(isOffered)
        .flatMap((level) => SIZE_CATEGORIES.map((sizeCategory) => ({ level, sizeCategory })))
        .map((trialClass, sequenceIndex) =>
          context.addRecord(Trial, {
            ...trialClass,
            ...(ring === 1 ? { judgeUserId: club.judge.id } : { judgeName: guestJudgeName }),
            eventId: event.id,
            modelId: club.federation.model.id,
            date,
            discipline,
            ring,
            sequenceIndex,
            startTime: formatStartTime(sequenceIndex),
            entryLimit: definition.entryLimit ?? null,
          }),
        ),
    ),
  );
}

export function seedEvent(context: SeedContext, definition: EventDefinition, club: SeededClub): SeededEvent {
  const { country, region, venue } = { ...CLUBS[definition.club], ...definition.location };
  const timeZone = REGION_TIME_ZONES[region];
  const startDate = getStartDate(context, definition.week);
  const record = context.addRecord(Event, {
    clubId: club.record.id,
    federationId: club.federation.record.id,
    title: definition.title,
    startDate,
    endDate: definition.isSingleDay ? startDate : addCalendarDays(startDate, 1),
    venue,
    country,
    region,
    timeZone,
    description: EVENT_TEXTS[country].description,
    contact: club.record.contact,
    entryClose: toInstant(`${getEntryCloseDate(context, definition, startDate)}T23:59`, timeZone),
    status: STATUS_BY_STAGE[definition.stage],
    cancellationReason: definition.stage === 'cancelled' ? EVENT_TEXTS[country].cancellationReason : null,
    sanctionRevocationReason: definition.sanctionRevocationReason ?? null,
  });
  return { definition, record, club, trials: seedTrials(context, record, club, definition) };
}
