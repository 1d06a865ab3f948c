import type { CompetitionModelList, FederationProfile } from '../../src/api/generated';
import { callApi } from '../support/accounts';
import type { ScreenContext, ScreenDefinition } from './screen-definition';
import { createButtonClick, createFederationPath, disconnect, findOrganisationId } from './screen-steps';

function createClubPath(subpath: string) {
  return async (context: ScreenContext) => `/clubs/${await findOrganisationId(context)}/${subpath}`;
}

async function findModelPath(context: ScreenContext) {
  const federationPath = `/federations/${await findOrganisationId(context)}`;
  const { items }: CompetitionModelList = await callApi(null, `GET ${federationPath}/competition-models`);
  return `${federationPath}/models/${items[0].id}`;
}

async function findRankingRulesPath(context: ScreenContext) {
  const federationPath = `/federations/${await findOrganisationId(context)}`;
  const { currentSeason }: FederationProfile = await callApi(null, `GET ${federationPath}`);
  return `${federationPath}/ranking-rules/${currentSeason}`;
}

export default [
  { name: 'club', account: 'admin', path: '/club' },
  { name: 'club-without-membership', account: 'newcomer', path: '/club' },
  { name: 'club-new', account: 'newcomer', path: '/clubs/new' },
  { name: 'club-profile', account: 'admin', path: createClubPath('profile') },
  {
    name: 'club-profile-conflict',
    account: 'admin',
    path: createClubPath('profile'),
    // The other admin's change is simulated in the browser, so that the demo data stays untouched.
    async prepare(page, { t }) {
      await page.getByLabel(t('clubs.form.contact')).fill('220 000 000');
      await page.route('**/api/clubs/*/workspace', async (route) => {
        const club = await (await route.fetch()).json();
        await route.fulfill({ json: { ...club, contact: 'secretaria@douro.example' } });
      });
      await page.route('**/api/clubs/*', (route) =>
        route.fulfill({ status: 409, json: { status: 409, code: 'BASE_VALUES_STALE', params: {}, errors: [] } }),
      );
      await page.getByRole('button', { name: t('common.save') }).click();
      await page.getByText(t('common.conflict.title')).waitFor();
    },
  },
  { name: 'club-affiliation', account: 'admin', path: createClubPath('affiliation') },
  { name: 'club-staff', account: 'admin', path: createClubPath('staff') },
  {
    name: 'club-staff-invite',
    account: 'admin',
    path: createClubPath('staff'),
    prepare: createButtonClick('clubs.members.invite.club'),
  },
  {
    name: 'club-staff-member',
    account: 'admin',
    path: createClubPath('staff'),
    prepare: (page) => page.getByRole('button', { name: 'Rui Matos' }).click(),
  },
  { name: 'club-as-staff', account: 'staff', path: '/club' },
  {
    name: 'club-no-cancelled-events',
    account: 'admin',
    path: '/club',
    prepare: (page, { t }) => page.getByRole('radio', { name: t('eventEditor.list.groups.cancelled') }).click(),
  },
  { name: 'queue-offline', account: 'officer', path: '/queue', prepare: disconnect },
  {
    name: 'queue-no-matches',
    account: 'officer',
    path: '/queue',
    async prepare(page, { t }) {
      await page.getByLabel(t('licenses.searchLabel')).fill('Xyz');
      await page.getByText(t('licenses.noMatchesTitle')).waitFor();
    },
  },
  { name: 'queue-refused', account: 'newcomer', path: '/queue' },
  {
    name: 'federation-officers-invite',
    account: 'officer',
    path: createFederationPath('officers'),
    prepare: createButtonClick('clubs.members.invite.federation'),
  },
  { name: 'federation', account: 'officer', path: '/federation' },
  {
    name: 'federation-regime-change',
    account: 'officer',
    path: '/federation',
    prepare: (page, { t }) => page.getByRole('radio', { name: t('federations.regime.informative.label') }).click(),
  },
  { name: 'federation-profile', account: 'officer', path: createFederationPath('profile') },
  { name: 'federation-officers', account: 'officer', path: createFederationPath('officers') },
  { name: 'federation-clubs', account: 'officer', path: createFederationPath('clubs') },
  {
    name: 'federation-clubs-reject',
    account: 'officer',
    path: createFederationPath('clubs'),
    prepare: createButtonClick('federations.requests.rejectClub', { name: 'Saltos do Sado' }),
  },
  {
    name: 'federation-clubs-club',
    account: 'officer',
    path: createFederationPath('clubs'),
    prepare: (page) => page.getByRole('button', { name: 'do Douro' }).last().click(),
  },
  { name: 'federation-models', account: 'officer', path: createFederationPath('models') },
  { name: 'federation-model-new', account: 'officer', path: createFederationPath('models/new') },
  { name: 'federation-model-locked', account: 'officer', path: findModelPath },
  { name: 'federation-ranking-rules', account: 'officer', path: createFederationPath('ranking-rules') },
  { name: 'federation-ranking-editor', account: 'officer', path: findRankingRulesPath },
  { name: 'federation-calendar', account: 'officer', path: '/calendar' },
  {
    name: 'federation-calendar-event',
    account: 'officer',
    path: '/calendar',
    prepare: (page) => page.getByRole('button', { name: 'Taça Cidade do Porto' }).first().click(),
  },
] satisfies ScreenDefinition[];
