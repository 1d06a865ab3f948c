import { signOut, startSession } from '@/store/session-thunks';
import { launchStore, standIn } from '../../dev/testing/render-app';
import { STAND_IN_TOKEN } from '../../dev/testing/stand-in-routes';
import { api } from './generated';

const DOGS = { items: [{ id: 'dog-1', name: 'Faísca' }] };

async function launchSignedInStore() {
  const store = await launchStore();
  await store.dispatch(startSession(STAND_IN_TOKEN));
  const fetchDogs = () =>
    store.dispatch(api.endpoints.listDogs.initiate(undefined, { forceRefetch: true, subscribe: false }));
  return { store, fetchDogs };
}

beforeEach(() => standIn.setRoute('GET /dogs', DOGS));

it('sends the session token as a bearer header', async () => {
  const { fetchDogs } = await launchSignedInStore();
  await fetchDogs();

  expect(standIn.listRequests('GET /dogs')[0].authorization).toBe(`Bearer ${STAND_IN_TOKEN}`);
});

it('serves a cached read when the server is unreachable', async () => {
  const { fetchDogs } = await launchSignedInStore();
  await fetchDogs();
  standIn.isReachable = false;

  expect(await fetchDogs()).toMatchObject({ isSuccess: true, data: DOGS });
});

it('enters the offline state when the server is unreachable', async () => {
  const { store, fetchDogs } = await launchSignedInStore();
  standIn.isReachable = false;
  await fetchDogs();

  expect(store.getState().connection.isOffline).toBe(true);
});

it('serves a cached read while the API is unavailable', async () => {
  const { fetchDogs } = await launchSignedInStore();
  await fetchDogs();
  standIn.setProblem('GET /dogs', 503, 'SERVICE_UNAVAILABLE');

  expect(await fetchDogs()).toMatchObject({ isSuccess: true, data: DOGS });
});

it('stays online when one cached read fails with a 500', async () => {
  const { store, fetchDogs } = await launchSignedInStore();
  await fetchDogs();
  standIn.setProblem('GET /dogs', 500, 'INTERNAL_ERROR');
  await fetchDogs();

  expect(store.getState().connection.isOffline).toBe(false);
});

it('evicts a cached read after a 403', async () => {
  const { store, fetchDogs } = await launchSignedInStore();
  await fetchDogs();
  standIn.setProblem('GET /dogs', 403, 'FORBIDDEN');
  await fetchDogs();

  expect(store.getState().responseCache.responses).toEqual([]);
});

it('clears the token and the cache after a 401', async () => {
  const { store, fetchDogs } = await launchSignedInStore();
  await fetchDogs();
  standIn.setProblem('GET /dogs', 401, 'UNAUTHENTICATED');
  await fetchDogs();

  expect(store.getState()).toMatchObject({ session: { token: null }, responseCache: { responses: [] } });
});

it('does not cache a search', async () => {
  const { store } = await launchSignedInStore();
  await store.dispatch(api.endpoints.listEvents.initiate({ search: 'douro' }, { subscribe: false }));

  expect(store.getState().responseCache.responses).toEqual([]);
});

it('drops a response that arrives after sign-out', async () => {
  const { store, fetchDogs } = await launchSignedInStore();
  standIn.setRoute('GET /dogs', () => {
    store.dispatch(signOut());
    return DOGS;
  });
  await fetchDogs();

  expect(JSON.stringify(store.getState())).not.toContain('Faísca');
});

it('revokes the token on the server at sign-out', async () => {
  const { store } = await launchSignedInStore();
  const revocation = new Promise((resolve) =>
    standIn.setRoute('DELETE /auth/session', ({ authorization }) => resolve(authorization)),
  );
  store.dispatch(signOut());

  expect(await revocation).toBe(`Bearer ${STAND_IN_TOKEN}`);
});
