import { expect, it } from 'vitest';
import { LANGUAGES } from '../common/common.schemas.js';
import { NOTICE_DEFINITIONS } from './notice-definitions.js';
import type { NoticeParams, NoticeType } from './notice-types.js';
import { renderNotice } from './render-notice.js';

/** Has every parameter of every notice type. */
const params = {
  eventId: 'event-id',
  eventTitle: 'Open do Douro',
  trialId: 'trial-id',
  trial: { discipline: 'agility', level: 2, sizeCategory: 'M' },
  dogId: 'dog-id',
  dogName: 'Faísca',
  dogNames: ['Faísca', 'Bóris'],
  dogs: [{ dogId: 'dog-id', dogName: 'Faísca' }],
  clubId: 'club-id',
  clubName: 'Clube do Douro',
  federationId: 'federation-id',
  federationName: 'Liga Ibérica',
  orgName: 'Clube do Douro',
  role: 'judge',
  trialCount: 1,
  entryCount: 3,
  waitlistedCount: 0,
  isSizeChanged: false,
  areResultsAmended: true,
  date: '2027-03-28',
  reason: 'Storm',
  message: 'Gates open at 8',
  venue: 'Parque Oriental',
  startDate: '2027-03-27',
  endDate: '2027-03-28',
  validUntil: '2027-03-31',
  seasonEndDate: '2027-12-31',
  entryCloseLocal: '2027-03-20T23:59',
} satisfies NoticeParams[NoticeType];

it.each(LANGUAGES)('leaves no key, placeholder or ISO date in any %s notice', (language) => {
  const texts = (Object.keys(NOTICE_DEFINITIONS) as NoticeType[]).flatMap((type) => {
    const { title, body } = renderNotice({ type, params }, language);
    return [title, body];
  });

  expect(texts.filter((text) => /notices\.|\{\{|\[object|\d{4}-\d{2}/.test(text))).toEqual([]);
});

it("joins dog names with the language's conjunction", () => {
  expect(renderNotice({ type: 'entries_accepted', params }, 'pt').body).toBe(
    'A organização aceitou 3 inscrições de Faísca e Bóris.',
  );
});

it('mentions the waitlist when an entry is on it', () => {
  const notice = renderNotice({ type: 'entry_submitted', params: { ...params, waitlistedCount: 1 } }, 'en');

  expect(notice.body).toBe('You entered Faísca in 1 trial. It is full, so the entry is on the waitlist.');
});

it("does not interpolate i18next syntax in users' text", () => {
  const message = '{{clubName}} $t(auth.subject)';

  expect(renderNotice({ type: 'organiser_message', params: { ...params, message } }, 'en').body).toContain(message);
});
