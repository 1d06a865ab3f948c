import { execFile } from 'node:child_process';
import { randomInt, randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { addDays, format } from 'date-fns';
import type { EventFields, ManagedEvent, ManagedStartList, NewDog, OwnDog, TrialBatch } from '../../src/api/generated';
import { callApi, createUser, type TestUser } from './accounts';
import { SERVER_ENVIRONMENT } from './environment';

export function getDateFromToday(dayCount: number) {
  return format(addDays(new Date(), dayCount), 'yyyy-MM-dd');
}

/** Runs `scriptPath`, relative to the server's dev build, and returns its output. */
export async function runServerScript(scriptPath: string, ...scriptArguments: string[]) {
  const options = { cwd: 'server', env: SERVER_ENVIRONMENT as NodeJS.ProcessEnv };
  const { stdout } = await promisify(execFile)('node', [`.build/${scriptPath}`, ...scriptArguments], options);
  return stdout.trim();
}

export function runOperatorCommand(...commandArguments: string[]) {
  return runServerScript('src/operator/main.js', ...commandArguments);
}

async function acceptInvitation(user: TestUser) {
  const { items } = await callApi(user, 'GET /me/invitations');
  await callApi(user, `POST /me/invitations/${items[0].id}/accept`);
}

export async function createFederation(regime: 'official' | 'informative' = 'official') {
  const shortName = `F${randomInt(1e5, 1e6)}`;
  const name = `Federation ${shortName}`;
  const officer = await createUser('Helena Duarte');
  // A season that started last month contains every date that the tests use.
  const seasonStartMonth = format(addDays(new Date(), -32), 'M');
  const id = await runOperatorCommand(
    'create-federation',
    `--name=${name}`,
    `--short-name=${shortName}`,
    '--country=PT',
    '--time-zone=Europe/Lisbon',
    `--regime=${regime}`,
    `--season-start-month=${seasonStartMonth}`,
  );
  await runOperatorCommand('invite-officer', `--federation=${id}`, `--email=${officer.email}`);
  await acceptInvitation(officer);
  const { currentSeason } = await callApi(null, `GET /federations/${id}`);
  return { id, name, shortName, officer, season: currentSeason as number };
}

export type TestFederation = Awaited<ReturnType<typeof createFederation>>;

/** Creates a club that is affiliated to `federation`. */
export async function createClub(federation: TestFederation) {
  const admin = await createUser('Miguel Sousa');
  const { id } = await callApi(admin, 'POST /clubs', { name: 'Clube do Vouga', country: 'PT', region: 'PT-01' });
  await callApi(admin, `POST /clubs/${id}/affiliation`, { federationId: federation.id });
  await callApi(federation.officer, `POST /federations/${federation.id}/affiliations/${id}/approve`);
  return { id: id as string, admin, federation };
}

export type TestClub = Awaited<ReturnType<typeof createClub>>;

export async function createClubMember(club: TestClub, role: 'staff' | 'judge') {
  const member = await createUser('Rui Matos');
  await callApi(club.admin, `POST /clubs/${club.id}/invitations`, { email: member.email, role });
  await acceptInvitation(member);
  return member;
}

/** Publishes an event two days from now, by default with level 1 agility and jumping for size M. */
export async function createEvent(
  club: TestClub,
  fields: Partial<EventFields> = {},
  trialBatch: Partial<TrialBatch> = {},
): Promise<ManagedEvent> {
  const startDate = fields.startDate ?? getDateFromToday(2);
  const { id, version } = await callApi(club.admin, `POST /clubs/${club.id}/managed-events`, {
    federationId: club.federation.id,
    title: 'Open do Vouga',
    startDate,
    endDate: startDate,
    venue: 'Parque da Cidade',
    country: 'PT',
    region: 'PT-01',
    timeZone: 'Europe/Lisbon',
    entryCloseLocal: `${startDate}T08:00`,
    description: '',
    contact: '',
    ...fields,
  });
  const event = await callApi(club.admin, `POST /events/${id}/trials`, {
    version,
    dates: [startDate],
    disciplines: ['agility', 'jumping'],
    levels: [1],
    sizeCategories: ['M'],
    courseLengthM: 180,
    sctSeconds: 40,
    mctSeconds: 72,
    ...trialBatch,
  });
  await callApi(club.admin, `POST /events/${id}/publish`);
  return event;
}

export function createMicrochip() {
  return `900${randomInt(1e11, 1e12)}`;
}

export function createDog(owner: TestUser, fields: Partial<NewDog> = {}): Promise<OwnDog> {
  return callApi(owner, 'POST /dogs', {
    name: 'Faísca',
    breed: 'Shetland Sheepdog',
    sex: 'F',
    birthDate: '2022-05-01',
    microchip: createMicrochip(),
    heightCm: 41,
    sizeCategory: 'M',
    ...fields,
  });
}

export function createVaccination(owner: TestUser, dog: OwnDog) {
  return callApi(owner, `POST /dogs/${dog.id}/health-records`, { type: 'vaccination', date: getDateFromToday(-30) });
}

export async function createLicense(
  owner: TestUser,
  dog: OwnDog,
  federation: TestFederation,
  status: 'pending' | 'approved' = 'approved',
) {
  const { id } = await callApi(owner, 'POST /licenses', {
    dogId: dog.id,
    federationId: federation.id,
    season: federation.season,
  });
  if (status === 'approved') {
    await callApi(federation.officer, `POST /federations/${federation.id}/license-approvals`, {
      licenseIds: [id],
      level: 1,
    });
  }
}

/** Creates a vaccinated dog with an approved level 1 license. */
export async function createEligibleDog(owner: TestUser, federation: TestFederation, fields: Partial<NewDog> = {}) {
  const dog = await createDog(owner, fields);
  await createVaccination(owner, dog);
  await createLicense(owner, dog, federation);
  return dog;
}

/** Enters one dog per name, owned by `handler`, in every trial of `event`; then accepts them and closes entries. */
export async function enterDogsAndClose(club: TestClub, event: ManagedEvent, handler: TestUser, dogNames: string[]) {
  const trialIds = event.trials.map((trial) => trial.id);
  for (const name of dogNames) {
    const dog = await createEligibleDog(handler, club.federation, { name });
    const { entries } = await callApi(handler, 'POST /entries', { dogId: dog.id, trialIds });
    await callApi(club.admin, `POST /events/${event.id}/entries/accept`, {
      entryIds: entries.map(({ id }: { id: string }) => id),
    });
  }
  await callApi(club.admin, `POST /events/${event.id}/close-entries`);
}

/** Generates and publishes the start list of every trial of `event`, in random order. */
export async function publishStartLists(club: TestClub, event: ManagedEvent) {
  const trialIds = event.trials.map((trial) => trial.id);
  await callApi(club.admin, `POST /events/${event.id}/start-lists/generate`, {
    startLists: trialIds.map((trialId) => ({ trialId, version: 0 })),
  });
  await callApi(club.admin, `POST /events/${event.id}/start-lists/publish`, { trialIds });
}

async function listStarters(club: TestClub, trialId: string) {
  const { starters }: ManagedStartList = await callApi(club.admin, `GET /trials/${trialId}/start-order`);
  return starters;
}

/** Returns the names of the trial's dogs, in the saved start order. */
export async function listDogNames(club: TestClub, trialId: string) {
  return (await listStarters(club, trialId)).map((starter) => starter.dogName);
}

/** Uploads, as the club's admin, a run without faults for the dog called `dogName`. */
export async function confirmRun(
  club: TestClub,
  trialId: string,
  dogName: string,
  figures: { refusals: number; timeSeconds: number },
) {
  const entryId = (await listStarters(club, trialId)).find((starter) => starter.dogName === dogName)?.entryId;
  const run = { id: randomUUID(), trialId, entryId, faults: 0, manualOutcome: null, ...figures };
  await callApi(club.admin, 'POST /runs/sync', { runs: [{ ...run, confirmedAt: new Date().toISOString() }] });
}
