import { groupEventsByMonth } from './event-rows';
import { createCatalogueEvent } from './events.fixtures';

it('puts one month row before the events of each month', () => {
  const events = ['2027-03-06', '2027-03-13', '2028-03-04'].map((startDate) =>
    createCatalogueEvent({ id: startDate, startDate }),
  );

  const rowKeys = groupEventsByMonth(events, [], 1).map((row) => row.key);

  expect(rowKeys).toEqual(['2027-03', '2027-03-06', '2027-03-13', '2028-03', '2028-03-04']);
});

it('starts a new row of two columns with each month', () => {
  const events = ['2027-03-06', '2027-03-13', '2027-03-20', '2027-04-03'].map((startDate) =>
    createCatalogueEvent({ id: startDate, startDate }),
  );

  const rows = groupEventsByMonth(events, [], 2).map((row) =>
    row.type === 'month' ? row.month : row.events.map((event) => event.id),
  );

  expect(rows).toEqual(['2027-03', ['2027-03-06', '2027-03-13'], ['2027-03-20'], '2027-04', ['2027-04-03']]);
});
