import type {
  CatalogueEvent,
  CodeVerification,
  ListEventsApiResponse,
  Profile,
  ProfileChanges,
  SessionGrant,
} from '@/api/generated';
import { type ApiStandIn, StandInProblem } from './api-stand-in';

export const STAND_IN_CODE = '123456';
export const STAND_IN_TOKEN = 'stand-in-token';

export interface StandInData {
  profile: Profile;
  events: CatalogueEvent[];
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

/** Registers the routes that every test needs, over `data`. */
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
  standIn.setRoute<Partial<ListEventsApiResponse>>('GET /events', () => ({ items: data.events, nextCursor: null }));
}
