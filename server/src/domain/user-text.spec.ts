import { expect, it } from 'vitest';
import { normalizeEmail, normalizeLine, normalizeLongText, removeDigitSeparators } from './user-text.js';

it.each([
  ['surrounding and doubled spaces', '  Inês   Sá\t'],
  ['a non-breaking space', 'Inês\u00a0Sá'],
  ['decomposed accents', 'Ine\u0302s Sa\u0301'],
  ['zero-width characters', '\ufeffIn\u200bês \u200d Sá\u200c'],
  ['direction marks', '\u202aInês Sá\u202c'],
])('normalizes a line with %s', (_name, text) => {
  expect(normalizeLine(text)).toBe('Inês Sá');
});

it.each([
  ['Persian', 'علی\u200cرضا'],
  ['emoji', '🐕\u200d🦺'],
])('keeps the joiner in %s', (_name, text) => {
  expect(normalizeLine(text)).toBe(text);
});

it('keeps the line breaks of a long text', () => {
  expect(normalizeLongText(' Ring 1\r\n\r\nRing\u00a02\u200b\n')).toBe('Ring 1\n\nRing 2');
});

it.each([' Ana@Club.PT\u200b', 'Sá, Ana <ana@club.pt>', '<ana@club.pt>;', 'mailto:ana@club.pt', 'ana@club.pt. '])(
  'extracts the address from "%s"',
  (text) => {
    expect(normalizeEmail(text)).toBe('ana@club.pt');
  },
);

it.each(['ana <ana@club.pt>, rui <rui@club.pt>', 'ana@club.pt; rui <rui@club.pt>'])(
  'selects no address from the list "%s"',
  (text) => {
    expect(normalizeEmail(text)).toBe(text);
  },
);

it.each(['941 000 012', '941.000.012', '941-000\u2013012', '\u202a941\u00a0000\u2011012\u202c'])(
  'removes the separators from "%s"',
  (text) => {
    expect(removeDigitSeparators(text)).toBe('941000012');
  },
);
