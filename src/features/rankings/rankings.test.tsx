import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FederationList, RankingClassList, RankingPage, RankingResultList } from '@/api/generated';
import { FEDERATION as LICENSING_FEDERATION } from '@/features/licenses/licenses.fixtures';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp, standIn } from '../../../dev/testing/render-app';

const RANKING_ROUTE = 'GET /federations/:id/ranking';
const FEDERATION = { ...LICENSING_FEDERATION, seasonStartMonth: 9, currentSeason: 2026 };

beforeEach(() => {
  standIn.setRoute<FederationList>('GET /federations', { items: [FEDERATION] });
  standIn.setRoute<RankingClassList>('GET /federations/:id/ranking-classes', {
    items: [{ season: 2025, level: 2, sizeCategory: 'L' }],
  });
  standIn.setRoute<RankingPage>(RANKING_ROUTE, ({ query }) => {
    const standing = {
      dogId: 'dog-1',
      dogName: 'Kira',
      handlerName: 'Tiago Nunes',
      rank: 1,
      points: 18,
      countedResultCount: 2,
      isOwnDog: false,
    };
    const items = query.sizeCategory === 'L' ? [standing] : [];
    return { items, nextCursor: null, dogCount: items.length, bestResultCount: 2 };
  });
});

it('opens on a season, level and size that have results', async () => {
  await renderApp('/rankings');

  expect(await screen.findByText('Level 2 · Large')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Season 2025/26' })).toBeOnTheScreen();
});

describe('when the first federation has no results', () => {
  beforeEach(() => {
    standIn.setRoute<FederationList>('GET /federations', {
      items: [{ ...FEDERATION, id: 'empty', shortName: 'NEW' }, FEDERATION],
    });
    standIn.setRoute<RankingClassList>('GET /federations/:id/ranking-classes', ({ params }) => ({
      items: params.id === 'empty' ? [] : [{ season: 2025, level: 2, sizeCategory: 'L' }],
    }));
  });

  it('opens on the next one', async () => {
    await renderApp('/rankings');

    expect(await screen.findByText('Level 2 · Large')).toBeOnTheScreen();
  });

  it('stays on it when a link names it', async () => {
    await renderApp('/rankings?federationId=empty');

    expect(await screen.findByRole('button', { name: 'Federation: NEW' })).toBeOnTheScreen();
  });
});

it('leads from a class without points to one with results', async () => {
  await renderApp('/rankings?level=1&sizeCategory=S');
  await pressButton('See Level 2 · Large');

  expect(await screen.findByText('Tiago Nunes')).toBeOnTheScreen();
});

it('opens the ranking that a link names', async () => {
  await renderApp('/rankings?season=2026&level=3&sizeCategory=M');

  await waitFor(() =>
    expect(standIn.listRequests(RANKING_ROUTE)[0]?.query).toEqual({ season: '2026', level: '3', sizeCategory: 'M' }),
  );
});

it('ignores malformed values in a link', async () => {
  await renderApp('/rankings?federationId=missing&season=soon&level=9&sizeCategory=XL');

  expect(await screen.findByText('Level 2 · Large')).toBeOnTheScreen();
});

it('gives a handler, who has no Rankings tab, a way back', async () => {
  const app = await renderApp('/rankings', { user: {} });
  await screen.findByText('Level 2 · Large');
  await pressButton('Back');

  await waitFor(() => expect(app.getPathname()).toBe('/events'));
});

it('explains a size without points', async () => {
  await renderApp('/rankings');

  fireEvent.press(await screen.findByRole('tab', { name: 'S' }));

  expect(await screen.findByText('No points yet')).toBeOnTheScreen();
});

it('separates a dog’s counted results from the others', async () => {
  const result = { date: '2026-02-20', discipline: 'agility', rank: 1, points: 10 } as const;
  standIn.setRoute<RankingResultList>('GET /federations/:id/ranking/dogs/:dogId', {
    items: [
      { ...result, trialId: 'trial-1', eventTitle: 'Troféu de Inverno', isCounted: true },
      { ...result, trialId: 'trial-2', eventTitle: 'Prova de Reis', isCounted: false },
    ],
  });
  await renderApp('/rankings');

  fireEvent.press(await screen.findByText('Tiago Nunes'));

  const texts = await screen.findAllByText(/Results that count|Other results|Troféu|Prova/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'Results that count',
    'Troféu de Inverno',
    'Other results',
    'Prova de Reis',
  ]);
});
