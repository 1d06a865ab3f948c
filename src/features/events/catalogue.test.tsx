import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type {
  CatalogueDayList,
  CatalogueEvent,
  CatalogueEventPage,
  CatalogueRegionList,
  ClubProfile,
  FederationList,
  FederationProfile,
} from '@/api/generated';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp, standIn } from '../../../dev/testing/render-app';
import { createCatalogueEvent } from './events.fixtures';

const FEDERATION: FederationProfile = {
  id: 'federation-1',
  name: 'Liga Ibérica de Agility',
  shortName: 'LIA',
  country: 'ES',
  timeZone: 'Europe/Madrid',
  licenseRegime: 'informative',
  seasonStartMonth: 9,
  currentSeason: 2026,
  description: '',
  contact: '',
};

function setEvents(items: CatalogueEvent[]) {
  const monthCounts = [{ month: '2099-03', eventCount: 7 }];
  standIn.setRoute<CatalogueEventPage>('GET /events', { items, nextCursor: null, monthCounts });
}

async function waitForListQuery(query: Record<string, string>) {
  await waitFor(() => expect(standIn.listRequests('GET /events').at(-1)?.query).toEqual(query));
}

beforeEach(() => {
  setEvents([createCatalogueEvent()]);
  standIn.setRoute<FederationList>('GET /federations', { items: [FEDERATION] });
  standIn.setRoute<CatalogueRegionList>('GET /events/regions', { items: [{ country: 'PT', region: 'PT-08' }] });
  standIn.setRoute<CatalogueDayList>('GET /events/days', { items: [{ date: '2099-03-28', eventCount: 2 }] });
});

describe('event list', () => {
  it('heads each month with the server’s count', async () => {
    await renderApp('/events');

    expect(await screen.findByText('March 2099')).toBeOnTheScreen();
    expect(screen.getByText('7 events')).toBeOnTheScreen();
  });

  it.each<[Partial<CatalogueEvent>, string | RegExp]>([
    [{}, '28–29'],
    [{}, /Closes in/],
    [{ levels: [1, 3] }, 'Levels 1 and 3'],
    [{ isEntered: true }, 'Entered'],
    [{ status: 'running' }, 'Live'],
  ])('shows a card with %j as %s', async (values, text) => {
    setEvents([createCatalogueEvent(values)]);
    await renderApp('/events');

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('offers a retry after a failure', async () => {
    standIn.setProblem('GET /events', 500, 'INTERNAL_ERROR');
    await renderApp('/events');
    await screen.findByText('This didn’t load');
    setEvents([createCatalogueEvent()]);
    await pressButton('Try again');

    expect(await screen.findByText('Open do Douro')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('searches for the typed text', async () => {
    await renderApp('/events');
    fireEvent.changeText(await screen.findByLabelText('Event, club or venue'), 'douro');

    await waitForListQuery({ search: 'douro' });
  });

  it.each([
    ['Federation', /LIA/, { federationId: 'federation-1' }],
    ['Region', /Faro/, { region: 'PT-08' }],
    ['Level', /Level 2/, { level: '2' }],
    ['Dates', /Past events/, { period: 'past' }],
  ])('applies the option chosen for %s', async (chipName, optionName, query) => {
    await renderApp('/events');
    await pressButton(chipName);
    fireEvent.press(await screen.findByRole('radio', { name: optionName }));

    await waitForListQuery(query);
  });

  it('removes one filter of a link and keeps the other', async () => {
    await renderApp('/events?level=2&entriesOpen=true');
    await pressButton('Remove filter: Level 2');

    await waitForListQuery({ entriesOpen: 'true' });
  });

  it('clears every filter when nothing matches', async () => {
    setEvents([]);
    await renderApp('/events?search=missing&period=past');
    await pressButton('Clear filters');

    await waitForListQuery({});
    expect(screen.getByLabelText('Event, club or venue')).toHaveDisplayValue('');
  });

  it('offers "For my dogs" to a signed-in user', async () => {
    await renderApp('/events', { user: {} });
    await pressButton('For my dogs');

    await waitForListQuery({ forMyDogs: 'true' });
  });
});

describe('month calendar', () => {
  it('lists the events of the selected day', async () => {
    await renderApp('/events?month=2099-03');
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Saturday 28 March, 2 events' }));

    await waitForListQuery({ dateFrom: '2099-03-28', dateTo: '2099-03-28' });
  });

  it('lists the whole of the next month after moving to it', async () => {
    await renderApp('/events?month=2099-03&day=2099-03-28');
    await pressButton('Next month');

    await waitForListQuery({ dateFrom: '2099-04-01', dateTo: '2099-04-30' });
  });
});

describe('public pages', () => {
  it('lists a club’s past events', async () => {
    standIn.setRoute<ClubProfile>('GET /clubs/:id', {
      id: 'club-1',
      name: 'Patas do Minho',
      country: 'PT',
      region: 'PT-03',
      description: '',
      contact: '',
      federation: null,
    });
    await renderApp('/clubs/club-1');
    fireEvent.press(await screen.findByRole('tab', { name: 'Past' }));

    await waitForListQuery({ clubId: 'club-1', period: 'past' });
  });

  it('shows a federation’s season and license regime', async () => {
    standIn.setRoute('GET /federations/:id', FEDERATION);
    await renderApp('/federations/federation-1');

    expect(await screen.findByText('Season 2026/27')).toBeOnTheScreen();
    expect(screen.getByText('Its events accept a pending license')).toBeOnTheScreen();
  });
});
