import { getCalendarRange, parseCatalogueParams } from './catalogue-params';
import { getContactUrl } from './contact-url';
import { listDatePresets } from './date-presets';
import { getDisplayStatus } from './display-status';
import { createCatalogueEvent, createCatalogueTrial } from './events.fixtures';
import { groupTrials } from './trial-groups';

describe('parseCatalogueParams', () => {
  it('drops malformed values', () => {
    const params = parseCatalogueParams(
      { level: '7', dateFrom: '2027-02-30', month: '2027-13', entriesOpen: 'yes' },
      true,
    );

    expect(params).toEqual({ filters: {}, dateFilter: {} });
  });

  it('drops the end of a reversed range', () => {
    const { dateFilter } = parseCatalogueParams({ dateFrom: '2027-03-02', dateTo: '2027-03-01' }, true);

    expect(dateFilter).toEqual({ dateFrom: '2027-03-02' });
  });

  it('drops a day outside the month', () => {
    expect(parseCatalogueParams({ month: '2027-03', day: '2027-04-01' }, true).day).toBeUndefined();
  });

  it('drops the personal filters for a visitor', () => {
    expect(parseCatalogueParams({ forMyDogs: 'true', following: 'true', level: '2' }, false).filters).toEqual({
      level: 2,
    });
  });
});

it('covers the whole month while no day is selected', () => {
  expect(getCalendarRange('2028-02', undefined)).toEqual({ dateFrom: '2028-02-01', dateTo: '2028-02-29' });
});

it.each([8, 13, 14])('gives 13–14 March as this weekend on %i March 2027', (day) => {
  const preset = listDatePresets(new Date(2027, 2, day)).find(({ name }) => name === 'thisWeekend');

  expect(preset?.filter).toEqual({ dateFrom: '2027-03-13', dateTo: '2027-03-14' });
});

describe('getDisplayStatus', () => {
  it('closes a cached open event at its closing time', () => {
    const event = createCatalogueEvent();

    expect(getDisplayStatus(event, new Date(event.entryClose))).toBe('entries_closed');
  });

  it('does not show an event as live after its last day', () => {
    expect(getDisplayStatus(createCatalogueEvent({ status: 'running', isUpcoming: false }), new Date())).toBe(
      'finished',
    );
  });
});

describe('groupTrials', () => {
  it('joins the sizes of one class, smallest first, from the earliest start time', () => {
    const groups = groupTrials([
      createCatalogueTrial({ sizeCategory: 'L', startTime: '09:00' }),
      createCatalogueTrial({ sizeCategory: 'S', startTime: '10:00' }),
    ]);

    expect(groups).toMatchObject([{ startTime: '09:00', trials: [{ sizeCategory: 'S' }, { sizeCategory: 'L' }] }]);
  });

  it('separates the sizes that have different judges', () => {
    const groups = groupTrials([
      createCatalogueTrial(),
      createCatalogueTrial({ sizeCategory: 'L', judgeName: 'Ana Vidal' }),
    ]);

    expect(groups.map((group) => group.judgeName)).toEqual(['Ana Vidal', 'Rui Matos']);
  });
});

it.each([
  ['info@douro.example', 'mailto:info@douro.example'],
  ['+351 912 345 678', 'tel:+351912345678'],
  ['https://douro.example/provas', 'https://douro.example/provas'],
  ['Marta <Info@Douro.example>', 'mailto:info@douro.example'],
  ['(+351) 912.345.678', 'tel:+351912345678'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['912 345 678 - 220 000 000', null],
  ['www.douro.example/provas', 'https://www.douro.example/provas'],
  ['Https://douro.example', 'https://douro.example'],
  ['Ask for Marta at the bar', null],
  ['file:///rules.pdf', null],
])('converts the contact "%s" to %s', (contact, url) => {
  expect(getContactUrl(contact)).toBe(url);
});
