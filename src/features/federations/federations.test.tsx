import { fireEvent, screen } from '@testing-library/react-native';
import type {
  ClubAffiliation,
  CompetitionModelDetails,
  FederationSetup,
  RankingDefinitionList,
  SanctionedEvent,
} from '@/api/generated';
import { toCalendarDate } from '@/lib/dates';
import { pressButton, waitForRequest } from '../../../dev/testing/interactions';
import { renderApp, standIn } from '../../../dev/testing/render-app';
import {
  createClubAffiliation,
  createFederationSetup,
  createModel,
  createSanctionedEvent,
  OFFICER_MEMBERSHIP,
  RANKING_DEFINITION,
} from './federations.fixtures';

const FEDERATION_PATH = '/federations/federation-1';
const UPDATE_ROUTE = 'PATCH /federations/:id';

function renderAsOfficer(path: string, setup: Partial<FederationSetup> = {}) {
  standIn.setRoute('GET /federations/:id/setup', createFederationSetup(setup));
  standIn.setRoute(UPDATE_ROUTE, createFederationSetup(setup));
  return renderApp(path, { user: { memberships: [OFFICER_MEMBERSHIP] } });
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function pressRadio(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

describe('setup', () => {
  it('is refused to a user who is not an officer', async () => {
    await renderApp('/federation', { user: {} });

    expect(await screen.findByText('This isn’t open to you')).toBeOnTheScreen();
  });

  it('states how many pending requests a regime change affects', async () => {
    await renderAsOfficer('/federation');
    await pressRadio(/^Informative/);

    expect(await screen.findByText(/applies at once to 3 pending requests/)).toBeOnTheScreen();
  });

  it('changes the regime after the confirmation', async () => {
    await renderAsOfficer('/federation');
    await pressRadio(/^Informative/);
    await pressButton('Switch regime');

    expect((await waitForRequest(UPDATE_ROUTE)).body).toEqual({ licenseRegime: 'informative' });
  });

  it('changes the season start', async () => {
    await renderAsOfficer('/federation');
    await pressButton('The season starts in, January');
    await pressRadio('September');

    expect((await waitForRequest(UPDATE_ROUTE)).body).toEqual({ seasonStartMonth: 9 });
  });

  it('offers no season start field once it is locked', async () => {
    await renderAsOfficer('/federation', { isSeasonStartLocked: true });
    await screen.findByText(/has been locked/);

    expect(screen.queryByRole('button', { name: /The season starts in/ })).toBeNull();
  });

  it('saves the profile', async () => {
    await renderAsOfficer(`${FEDERATION_PATH}/profile`);
    await typeText('Short name', 'FPA');
    await pressButton('Save');

    expect((await waitForRequest(UPDATE_ROUTE)).body).toMatchObject({ shortName: 'FPA', timeZone: 'Europe/Lisbon' });
  });

  it('invites an officer', async () => {
    standIn.setRoute('GET /federations/:id/officers', { items: [] });
    standIn.setRoute('POST /federations/:id/invitations', null);
    await renderAsOfficer(`${FEDERATION_PATH}/officers`);
    await pressButton('Invite an officer');
    await typeText('Email', 'ana@salto.example');
    await pressButton('Send invitation');

    expect((await waitForRequest('POST /federations/:id/invitations')).body).toEqual({ email: 'ana@salto.example' });
  });
});

describe('clubs', () => {
  function renderClubs(clubsByStatus: Record<string, ClubAffiliation[]>) {
    standIn.setRoute('GET /federations/:id/affiliations', ({ query }) => ({
      items: clubsByStatus[query.status] ?? [],
    }));
    return renderAsOfficer(`${FEDERATION_PATH}/clubs`);
  }

  it('rejects a request with the typed reason', async () => {
    const route = 'POST /federations/:id/affiliations/:clubId/reject';
    standIn.setRoute(route, null);
    await renderClubs({ pending: [createClubAffiliation()] });
    await pressButton('Reject Clube do Douro');
    await typeText('Reason', 'No insurance.');
    await pressButton('Reject request');

    expect(await waitForRequest(route)).toMatchObject({
      params: { clubId: 'club-1' },
      body: { reason: 'No insurance.' },
    });
  });

  it('explains a request that another officer has decided', async () => {
    standIn.setProblem('POST /federations/:id/affiliations/:clubId/approve', 409, 'AFFILIATION_ALREADY_DECIDED');
    await renderClubs({ pending: [createClubAffiliation()] });
    await pressButton('Approve Clube do Douro');

    expect(await screen.findByText(/Another officer has already decided/)).toBeOnTheScreen();
  });

  it('finds an affiliated club by its region, ignoring accents', async () => {
    await renderClubs({
      affiliated: [
        createClubAffiliation(),
        createClubAffiliation({ id: 'club-2', name: 'Saltos do Sado', region: 'PT-15' }),
      ],
    });
    await typeText('Club or region', 'setubal');

    expect(await screen.findByText('1 affiliated club')).toBeOnTheScreen();
  });
});

describe('competition models', () => {
  function renderModels(subpath: string, values: Partial<CompetitionModelDetails> = {}) {
    standIn.setRoute('GET /federations/:id/competition-models', { items: [createModel(values)] });
    return renderAsOfficer(`${FEDERATION_PATH}/models${subpath}`);
  }

  it('marks a locked model in the list', async () => {
    await renderModels('', { isLocked: true, isInUse: true });

    expect(await screen.findByRole('button', { name: 'Standard' })).toHaveTextContent(/Locked/);
  });

  it('recomputes the worked example from a value typed with a decimal comma', async () => {
    await renderModels('/model-1');
    await screen.findByText('8.20');
    await typeText('Each refusal', '2,5');

    expect(await screen.findByText('5.70')).toBeOnTheScreen();
  });

  it('hides the worked example while a value is empty', async () => {
    await renderModels('/model-1');
    await typeText('Each fault', '');

    expect(await screen.findByText('Fill in all four values to see the example.')).toBeOnTheScreen();
  });

  it('makes the values of a locked model read-only', async () => {
    await renderModels('/model-1', { isLocked: true, isInUse: true });

    expect(await screen.findByLabelText('Each fault')).toHaveProp('readOnly', true);
  });

  it('creates an edited copy of a locked model', async () => {
    standIn.setRoute('POST /federations/:id/competition-models', null);
    await renderModels('/model-1', { isLocked: true, isInUse: true, faultPoints: 10 });
    await pressButton('Edit a copy');
    await screen.findByDisplayValue('Standard (copy)');
    await typeText('Eliminated at', '4');
    await pressButton('Save model');

    expect((await waitForRequest('POST /federations/:id/competition-models')).body).toMatchObject({
      name: 'Standard (copy)',
      faultPoints: 10,
      maxRefusals: 4,
    });
  });
});

describe('ranking rules', () => {
  function renderRankingRules(subpath: string) {
    standIn.setRoute<RankingDefinitionList>('GET /federations/:id/ranking-definitions', {
      items: [
        { season: 2028, inheritedFromSeason: 2027, definition: RANKING_DEFINITION },
        { season: 2027, inheritedFromSeason: null, definition: RANKING_DEFINITION },
      ],
    });
    return renderAsOfficer(`${FEDERATION_PATH}/ranking-rules${subpath}`);
  }

  it('names the season that another inherits from', async () => {
    await renderRankingRules('');

    expect(await screen.findByRole('button', { name: 'Season 2028' })).toHaveTextContent(/Same rules as 2027/);
  });

  it('adds a bonus to the worked example', async () => {
    await renderRankingRules('/2028');
    await typeText('Clean run bonus', '3');

    expect(await screen.findByText('13 points')).toBeOnTheScreen();
  });

  it('saves an added rank', async () => {
    const route = 'PUT /federations/:id/ranking-definitions/:season';
    standIn.setRoute(route, null);
    await renderRankingRules('/2028');
    await pressButton('Add 4th');
    await typeText('4th', '2');
    await pressButton('Save rules');

    expect(await waitForRequest(route)).toMatchObject({
      params: { season: '2028' },
      body: { ...RANKING_DEFINITION, pointsByRank: [10, 8, 6, 2] },
    });
  });

  it('offers no inheritance for the first season', async () => {
    await renderRankingRules('/2027');
    await screen.findByRole('button', { name: 'Save rules' });

    expect(screen.queryByRole('button', { name: /Use the rules of/ })).toBeNull();
  });
});

describe('calendar', () => {
  const currentMonth = toCalendarDate(new Date()).slice(0, 7);
  const firstDate = `${currentMonth}-10`;
  const secondDate = `${currentMonth}-11`;

  function renderCalendar(events: SanctionedEvent[]) {
    standIn.setRoute('GET /federations/:id/calendar', ({ query }) => ({
      items: query.month === currentMonth ? events : [],
    }));
    return renderAsOfficer('/calendar');
  }

  it('marks only the day of an event that clashes', async () => {
    const clashes = [{ title: 'Taça do Porto', startDate: secondDate, endDate: secondDate }];
    await renderCalendar([createSanctionedEvent(firstDate, { endDate: secondDate, clashes })]);

    expect(await screen.findByRole('button', { name: /, Clash$/ })).toHaveAccessibleName(/ 11 /);
  });

  it('narrows the list to the selected day', async () => {
    await renderCalendar([
      createSanctionedEvent(firstDate),
      createSanctionedEvent(secondDate, { id: 'event-2', title: 'Taça do Tejo' }),
    ]);
    await pressButton(/ 10 \w+, 1 event$/);

    expect(screen.queryByText('Taça do Tejo')).toBeNull();
  });

  it('shows the empty state of the next month', async () => {
    await renderCalendar([createSanctionedEvent(firstDate)]);
    await pressButton('Next month');

    expect(await screen.findByText('No events this month')).toBeOnTheScreen();
  });

  it('revokes a sanction with the typed reason', async () => {
    standIn.setRoute('POST /events/:id/sanction/revoke', null);
    await renderCalendar([createSanctionedEvent(firstDate)]);
    await pressButton(/Open do Douro/);
    await pressButton('Revoke sanction');
    await typeText('Reason', 'Unlicensed judge.');
    await pressButton('Revoke and notify');

    expect((await waitForRequest('POST /events/:id/sanction/revoke')).body).toEqual({ reason: 'Unlicensed judge.' });
  });

  it('restores a revoked sanction', async () => {
    standIn.setRoute('POST /events/:id/sanction/restore', null);
    await renderCalendar([createSanctionedEvent(firstDate, { sanctionRevocationReason: 'Unlicensed judge.' })]);
    await pressButton(/Open do Douro/);
    await pressButton('Restore sanction');

    expect((await waitForRequest('POST /events/:id/sanction/restore')).params).toEqual({ id: 'event-1' });
  });
});
