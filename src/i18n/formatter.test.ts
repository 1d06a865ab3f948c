import { createFormatter } from './formatter';
import { i18n } from './i18n';
import { LOCALE_TAGS } from './languages';

const [en, pt, es] = [LOCALE_TAGS.en, LOCALE_TAGS.pt, LOCALE_TAGS.es].map((tag) =>
  createFormatter(i18n.getFixedT(tag)),
);

it('uses a decimal comma in Portuguese and Spanish', () => {
  expect([en, pt, es].map((format) => format.number(8.2, 2))).toEqual(['8.20', '8,20', '8,20']);
});

it('writes ordinals', () => {
  expect([en.ordinal(1), en.ordinal(22), en.ordinal(13), pt.ordinal(3)]).toEqual(['1st', '22nd', '13th', '3.º']);
});

it('names the month once in a range within it', () => {
  expect(en.dateRange('2027-03-13', '2027-03-14')).toBe('13–14 Mar');
});

it('names both months in a range across two', () => {
  expect(es.dateRange('2027-01-31', '2027-02-01')).toBe('31 ene – 1 feb');
});

it('shows a venue’s wall-clock time unchanged', () => {
  expect(en.date('2027-03-15T23:59', 'dateTime')).toBe('15 Mar, 23:59');
});

it('sorts an accented letter with its base letter', () => {
  expect(['Faro', 'Évora', 'Beja'].sort(pt.compare)).toEqual(['Beja', 'Évora', 'Faro']);
});

it('treats zero as plural in European Portuguese', () => {
  expect(i18n.getFixedT(LOCALE_TAGS.pt)('sport.dogCount', { count: 0 })).toBe('0 cães');
});
