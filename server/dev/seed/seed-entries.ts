import { min, subHours } from 'date-fns';
import { findVaccinationEndDate } from '../../src/dogs/vaccinations.js';
import { getSeason } from '../../src/domain/seasons.js';
import { Entry, type EntryStatus } from '../../src/entries/entry.entity.js';
import { Participant } from '../../src/entries/participant.entity.js';
import type { Trial } from '../../src/events/trial.entity.js';
import { EVENT_TEXTS } from './data/events.js';
import { CLUBS } from './data/organisations.js';
import type { SeedContext } from './seed-context.js';
import type { Competitor, SeededCompetitors } from './seed-dogs.js';
import type { SeededEvent } from './seed-events.js';
import { createPersonName } from './seed-users.js';

export interface SeededEntry {
  record: Entry;
  participant: Participant;
  competitor: Competitor;
  isDemo: boolean;
}

/** The share of an open event's dogs that the organiser has already reviewed. */
const REVIEWED_SHARE = 0.7;

function canEnterTrial({ dog, level, licenses, vaccinations }: Competitor, trial: Trial, event: SeededEvent): boolean {
  const federation = event.club.federation.record;
  const season = getSeason(trial.date, federation.seasonStartMonth);
  return (
    trial.level === level &&
    trial.sizeCategory === dog.sizeCategory &&
    licenses.some((license) => license.federationId === federation.id && license.season === season) &&
    findVaccinationEndDate(vaccinations, trial.date) !== null
  );
}

/** In an open event, every seventh dog enters one level above its own, which gives the organiser a warning to review. */
function varyLevel(event: SeededEvent, competitor: Competitor, index: number): Competitor {
  if (event.definition.stage !== 'open' || index % 7 !== 1) return competitor;
  return { ...competitor, level: competitor.level === 1 ? 2 : 3 };
}

/** Returns the event's dogs in order of submission. The demo dogs are last, so that they reach a waitlist. */
function selectCompetitors(context: SeedContext, event: SeededEvent, competitors: SeededCompetitors): Competitor[] {
  const isEligible = (competitor: Competitor): boolean =>
    event.trials.some((trial) => canEnterTrial(competitor, trial, event));
  const others = context.random
    .shuffleItems(competitors.others.filter(isEligible))
    .map((competitor, index) => varyLevel(event, competitor, index));
  const demo = event.definition.hasDemoDogs ? competitors.demo.filter(isEligible) : [];
  return [...others.slice(0, event.definition.dogCount), ...demo];
}

function seedParticipant(context: SeedContext, event: SeededEvent, { dog }: Competitor, isDemo: boolean): Participant {
  const { random } = context;
  const { country } = CLUBS[event.definition.club];
  const participant = context.addRecord(Participant, { eventId: event.record.id, dogId: dog.id, isInHeat: false });
  if (isDemo) return participant;
  if (random.nextBoolean(0.03)) participant.handlerName = createPersonName(context, country);
  if (random.nextBoolean(0.06)) participant.note = random.pickItem(EVENT_TEXTS[country].entryNotes);
  if (dog.sex === 'F') participant.isInHeat = random.nextBoolean(0.04);
  return participant;
}

function chooseStatus(context: SeedContext, event: SeededEvent, isReviewed: boolean, isDemo: boolean): EntryStatus {
  const { stage } = event.definition;
  if (stage === 'cancelled') return 'withdrawn';
  if (stage === 'open' && !isReviewed) return 'submitted';
  if (isDemo || context.random.nextBoolean(0.96)) return 'accepted';
  return context.random.pickItem(['rejected', 'withdrawn']);
}

/** Adds the event's participants and entries, and returns the accepted entries. */
export function seedEntries(context: SeedContext, event: SeededEvent, competitors: SeededCompetitors): SeededEntry[] {
  const selectedCompetitors = selectCompetitors(context, event, competitors);
  const lastSubmissionTime = min([context.now, event.record.entryClose]);
  const { rejectionReason } = EVENT_TEXTS[CLUBS[event.definition.club].country];
  const acceptedEntries: SeededEntry[] = [];
  const isFull = (trial: Trial): boolean =>
    acceptedEntries.filter((entry) => entry.record.trialId === trial.id).length === trial.entryLimit;

  for (const [index, competitor] of selectedCompetitors.entries()) {
    const isDemo = competitors.demo.includes(competitor);
    const participant = seedParticipant(context, event, competitor, isDemo);
    const status = chooseStatus(context, event, index < selectedCompetitors.length * REVIEWED_SHARE, isDemo);
    for (const trial of event.trials.filter((candidate) => canEnterTrial(competitor, candidate, event))) {
      const record = context.addRecord(Entry, {
        trialId: trial.id,
        dogId: competitor.dog.id,
        handlerId: competitor.dog.ownerId,
        participantId: participant.id,
        status: status === 'accepted' && isFull(trial) ? 'submitted' : status,
        reason: status === 'rejected' ? rejectionReason : null,
        createdAt: subHours(lastSubmissionTime, 2 * (selectedCompetitors.length - index)),
      });
      if (record.status === 'accepted') acceptedEntries.push({ record, participant, competitor, isDemo });
    }
  }
  return acceptedEntries;
}
