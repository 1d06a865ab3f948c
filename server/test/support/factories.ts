import { randomInt, randomUUID } from 'node:crypto';
import type { DeepPartial } from 'typeorm';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { Club } from '../../src/clubs/club.entity.js';
import { Dog } from '../../src/dogs/dog.entity.js';
import { HealthRecord } from '../../src/dogs/health-record.entity.js';
import { Entry } from '../../src/entries/entry.entity.js';
import { Participant } from '../../src/entries/participant.entity.js';
import { Event } from '../../src/events/event.entity.js';
import { Trial } from '../../src/events/trial.entity.js';
import { CompetitionModel } from '../../src/federations/competition-model.entity.js';
import { Federation } from '../../src/federations/federation.entity.js';
import { RankingDefinition } from '../../src/federations/ranking-definition.entity.js';
import { License } from '../../src/licenses/license.entity.js';
import { Membership, type MembershipRole } from '../../src/memberships/membership.entity.js';
import { RunConfirmation } from '../../src/runs/run-confirmation.entity.js';
import { Run } from '../../src/runs/run.entity.js';
import { StartPosition } from '../../src/start-lists/start-position.entity.js';
import { User } from '../../src/users/user.entity.js';
import type { TestServer } from './test-server.js';

export function createEmailAddress() {
  return `${randomUUID()}@salto.example`;
}

export function createMicrochip() {
  return `941${randomInt(1e11, 1e12)}`;
}

/** Returns functions that insert valid records, dated around the test clock's start time. */
export function createFactories(server: TestServer) {
  function insertRecord<Entity extends object>(
    entity: new () => Entity,
    values: NoInfer<DeepPartial<Entity>>,
  ): Promise<Entity> {
    return server.manager.save<Entity>(server.manager.create(entity, values));
  }

  /** Creates a user with a session. */
  async function createUser(values: Partial<User> = {}) {
    const defaults = { email: createEmailAddress(), name: 'Inês Carvalho', language: 'en', country: 'PT' } as const;
    const user = await insertRecord(User, { ...defaults, createdAt: server.clock.now(), ...values });
    return Object.assign(user, { token: await server.application.get(SessionsService).createSession(user.id) });
  }

  async function createMember(organisation: Club | Federation, role: MembershipRole) {
    const user = await createUser();
    const orgType = role === 'officer' ? 'federation' : 'club';
    const membership = await insertRecord(Membership, {
      userId: user.id,
      orgId: organisation.id,
      orgType,
      role,
      status: 'active',
      createdAt: server.clock.now(),
    });
    return Object.assign(user, { membershipId: membership.id });
  }

  /** Creates a federation with the default competition model and ranking definition. */
  async function createFederation(values: Partial<Federation> = {}) {
    const federation = await insertRecord(Federation, {
      name: 'Federação de Agility',
      shortName: 'FA',
      country: 'PT',
      timeZone: 'Europe/Lisbon',
      licenseRegime: 'official',
      ...values,
    });
    await insertRecord(CompetitionModel, {
      federationId: federation.id,
      name: 'Standard',
      createdAt: server.clock.now(),
    });
    await insertRecord(RankingDefinition, { federationId: federation.id, season: 2026 });
    return federation;
  }

  function createClub(federation: Federation, values: Partial<Club> = {}) {
    return insertRecord(Club, {
      name: 'Clube do Douro',
      country: 'PT',
      region: 'PT-13',
      federationId: federation.id,
      affiliationStatus: 'affiliated',
      ...values,
    });
  }

  /** Creates a published event whose entries are open. */
  function createEvent(club: Club, values: Partial<Event> = {}) {
    return insertRecord(Event, {
      clubId: club.id,
      federationId: club.federationId!,
      title: 'Open do Douro',
      startDate: '2027-03-27',
      endDate: '2027-03-28',
      venue: 'Parque Oriental',
      country: 'PT',
      region: 'PT-13',
      timeZone: 'Europe/Lisbon',
      entryClose: new Date('2027-03-20T23:59:00Z'),
      status: 'published',
      ...values,
    });
  }

  async function createTrial(event: Event, values: Partial<Trial> = {}) {
    const model = await server.manager.findOneByOrFail(CompetitionModel, { federationId: event.federationId });
    return insertRecord(Trial, {
      eventId: event.id,
      modelId: model.id,
      date: event.startDate,
      discipline: 'agility',
      level: 1,
      sizeCategory: 'M',
      ...values,
    });
  }

  function createDog(owner: User, values: Partial<Dog> = {}) {
    return insertRecord(Dog, {
      ownerId: owner.id,
      name: 'Faísca',
      breed: 'Shetland Sheepdog',
      sex: 'F',
      birthDate: '2022-05-01',
      microchip: createMicrochip(),
      heightCm: 41,
      sizeCategory: 'M',
      createdAt: server.clock.now(),
      ...values,
    });
  }

  function createVaccination(dog: Dog, values: Partial<HealthRecord> = {}) {
    return insertRecord(HealthRecord, {
      dogId: dog.id,
      type: 'vaccination',
      date: '2027-01-10',
      validUntil: '2028-01-09',
      ...values,
    });
  }

  function createLicense(dog: Dog, federation: Federation, values: Partial<License> = {}) {
    return insertRecord(License, {
      dogId: dog.id,
      handlerId: dog.ownerId,
      federationId: federation.id,
      season: 2027,
      status: 'approved',
      regime: federation.licenseRegime,
      createdAt: server.clock.now(),
      ...values,
    });
  }

  async function createEntry(trial: Trial, dog: Dog, values: Partial<Entry> = {}) {
    const participantKey = { eventId: trial.eventId, dogId: dog.id };
    const participant =
      (await server.manager.findOneBy(Participant, participantKey)) ??
      (await insertRecord(Participant, participantKey));
    return insertRecord(Entry, {
      trialId: trial.id,
      dogId: dog.id,
      handlerId: dog.ownerId,
      participantId: participant.id,
      status: 'accepted',
      createdAt: server.clock.now(),
      ...values,
    });
  }

  /** Publishes a start list in the order of `entries`, and assigns the missing bibs. */
  async function createStartList(trial: Trial, entries: Entry[]) {
    for (const [index, entry] of entries.entries()) {
      await insertRecord(StartPosition, { trialId: trial.id, entryId: entry.id, order: index + 1 });
      await server.manager.sql`
        UPDATE participants SET bib = (SELECT coalesce(max(bib), 0) + 1 FROM participants WHERE event_id = ${trial.eventId})
        WHERE id = ${entry.participantId} AND bib IS NULL`;
    }
    await server.manager.update(Trial, trial.id, { startListPublished: true, startListVersion: 1 });
  }

  /** Creates a run together with the confirmation that it results from. */
  async function createRun(entry: Entry, values: Partial<Run> = {}) {
    const { recordedBy = entry.handlerId, recordedAt = server.clock.now(), ...rawValues } = values;
    const run = { trialId: entry.trialId, entryId: entry.id, faults: 0, refusals: 0, timeSeconds: 38, ...rawValues };
    const confirmation = await insertRecord(RunConfirmation, {
      ...run,
      id: randomUUID(),
      isVoid: false,
      status: 'counted',
      confirmedBy: recordedBy,
      confirmedAt: recordedAt,
    });
    return insertRecord(Run, { ...run, confirmationId: confirmation.id, recordedBy, recordedAt });
  }

  return {
    insertRecord,
    createUser,
    createMember,
    createFederation,
    createClub,
    createEvent,
    createTrial,
    createDog,
    createVaccination,
    createLicense,
    createEntry,
    createStartList,
    createRun,
  };
}

export type Factories = ReturnType<typeof createFactories>;
