import type {
  CatalogueEventPage,
  CodeVerification,
  EntrySubmission,
  EventDetail,
  LiveStartList,
  OwnParticipant,
  Profile,
  ProfileChanges,
  RunUpload,
  SessionGrant,
  SyncAnswer,
  SyncBatch,
  SyncReceipt,
  TrialResults,
} from '@/api/generated';
import { createOwnEntry, createOwnParticipant } from '@/features/entries/entries.fixtures';
import { type ApiStandIn, StandInProblem } from './api-stand-in';

export const STAND_IN_CODE = '123456';
export const STAND_IN_TOKEN = 'stand-in-token';

export interface StandInData {
  profile: Profile;
  events: EventDetail[];
  /** One for each `POST /entries`. */
  participants: OwnParticipant[];
  startListsByTrialId: Record<string, LiveStartList>;
  resultsByTrialId: Record<string, TrialResults>;
  /** Every run that `POST /runs/sync` has received. */
  runs: RunUpload[];
}

export function createProfile(values: Partial<Profile> = {}): Profile {
  return {
    id: 'user-1',
    email: 'ines@salto.example',
    name: 'Inês Carvalho',
    language: 'en',
    theme: 'system',
    country: 'PT',
    mutedNoticeCategories: [],
    memberships: [],
    ...values,
  };
}

export function createStandInData(): StandInData {
  return {
    profile: createProfile(),
    events: [],
    participants: [],
    startListsByTrialId: {},
    resultsByTrialId: {},
    runs: [],
  };
}

/** Gives every upload of `batch` the same answer. */
export function createReceipt(
  batch: SyncBatch,
  status: SyncAnswer['status'] = 'stored',
  code: SyncAnswer['code'] = null,
): SyncReceipt {
  const answerUploads = (uploads: { id: string }[] = []) => uploads.map(({ id }) => ({ id, status, code }));
  return {
    serverTime: new Date().toISOString(),
    runs: answerUploads(batch.runs),
    courseFigures: answerUploads(batch.courseFigures),
  };
}

function requireFound<Item>(item: Item | undefined): Item {
  if (!item) throw new StandInProblem(404, 'NOT_FOUND');
  return item;
}

/** Registers the API's main routes over `data`. They store and return values; a test sets any refusal that it needs. */
export function addDefaultRoutes(standIn: ApiStandIn, data: StandInData) {
  standIn.setRoute('GET /health/ready', {});
  standIn.setRoute('POST /auth/code/request', null);
  standIn.setRoute<SessionGrant>('POST /auth/code/verify', ({ body }) => {
    if ((body as CodeVerification).code !== STAND_IN_CODE) throw new StandInProblem(400, 'SIGN_IN_CODE_INVALID');
    return { token: STAND_IN_TOKEN };
  });
  standIn.setRoute('DELETE /auth/session', null);
  standIn.setRoute<Profile>('GET /me', () => data.profile);
  standIn.setRoute<Profile>('PATCH /me', ({ body }) => Object.assign(data.profile, body as ProfileChanges));
  standIn.setRoute('DELETE /me', null);

  standIn.setRoute<CatalogueEventPage>('GET /events', () => ({
    items: data.events,
    nextCursor: null,
    monthCounts: [],
  }));
  standIn.setRoute('GET /events/:id', ({ params }) => requireFound(data.events.find(({ id }) => id === params.id)));
  standIn.setRoute<OwnParticipant>('POST /entries', ({ body }) => {
    const { dogId, trialIds, ...details } = body as EntrySubmission;
    const participant = createOwnParticipant({
      ...details,
      id: `participant-${data.participants.length + 1}`,
      dog: { ...createOwnParticipant().dog, id: dogId },
      entries: trialIds.map((id) =>
        createOwnEntry({ id: `entry-${dogId}-${id}`, trial: { ...createOwnEntry().trial, id } }),
      ),
    });
    data.participants.push(participant);
    return participant;
  });

  standIn.setRoute('GET /trials/:id/startlist', ({ params }) => requireFound(data.startListsByTrialId[params.id]));
  standIn.setRoute('GET /trials/:id/results', ({ params }) => requireFound(data.resultsByTrialId[params.id]));
  standIn.setRoute<SyncReceipt>('POST /runs/sync', ({ body }) => {
    const batch = body as SyncBatch;
    data.runs.push(...batch.runs);
    return createReceipt(batch);
  });
}
