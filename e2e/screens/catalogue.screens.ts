import { callApi } from '../support/accounts';
import type { ScreenContext, ScreenDefinition } from './screen-definition';
import { createButtonClick, createEventPath, disconnect } from './screen-steps';

async function getDemoEvent({ findEventId }: ScreenContext) {
  return callApi(null, `GET /events/${await findEventId('Open do Douro')}`);
}

export default [
  { name: 'catalogue', account: 'handler', path: '/events' },
  { name: 'catalogue-visitor-past', path: '/events?period=past' },
  { name: 'catalogue-filtered', account: 'handler', path: '/events?region=PT-13&level=2&entriesOpen=true' },
  { name: 'catalogue-no-match', path: '/events?search=Reykjavik' },
  {
    name: 'catalogue-calendar',
    account: 'handler',
    path: '/events',
    prepare: createButtonClick('events.showCalendar'),
  },
  { name: 'catalogue-dates', path: '/events', prepare: createButtonClick('events.filters.dates') },
  {
    name: 'catalogue-date-range',
    path: '/events',
    async prepare(page, { t }) {
      await page.getByRole('button', { name: t('events.filters.dates'), exact: true }).click();
      await page.getByRole('radio', { name: t('events.dates.custom') }).click();
    },
  },
  { name: 'catalogue-federations', path: '/events', prepare: createButtonClick('sport.federation') },
  { name: 'catalogue-regions', path: '/events', prepare: createButtonClick('common.region') },
  { name: 'event-open', account: 'handler', path: createEventPath('Open do Douro') },
  { name: 'event-open-visitor', path: createEventPath('Trofeo Costa Verde') },
  { name: 'event-closed', account: 'handler', path: createEventPath('Prova dos Rabelos') },
  { name: 'event-running', account: 'handler', path: createEventPath('Taça Cidade do Porto') },
  { name: 'event-finished', path: createEventPath('Troféu da Foz') },
  { name: 'event-unsanctioned', path: createEventPath('Prova das Lagoas') },
  { name: 'event-cancelled', path: createEventPath('Prova de Sagres') },
  { name: 'club-page', path: async (context) => `/clubs/${(await getDemoEvent(context)).clubId}` },
  { name: 'federation-page', path: async (context) => `/federations/${(await getDemoEvent(context)).federationId}` },
  { name: 'catalogue-failed', path: '/events', failingPath: '/events*' },
  { name: 'event-offline', account: 'handler', path: createEventPath('Open do Douro'), prepare: disconnect },
  { name: 'event-not-found', path: '/events/00000000-0000-4000-8000-000000000000' },
] satisfies ScreenDefinition[];
