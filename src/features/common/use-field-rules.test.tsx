import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '@/i18n/i18n';
import { useFieldRules } from './use-field-rules';

function Providers({ children }: PropsWithChildren) {
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

function getRules() {
  return renderHook(useFieldRules, { wrapper: Providers }).result.current;
}

it('treats a name of invisible characters as missing', () => {
  expect(getRules().name.validate('\u200b\u00a0')).toBe(getRules().name.validate(''));
});

it('measures a name as the server stores it', () => {
  expect(getRules().name.validate('e\u0301'.repeat(120))).toBe(true);
});

it.each(['41 cm', '41,5CM'])('accepts "%s" in a field of centimetres', (text) => {
  expect(getRules().number({ min: 10, max: 120, unit: 'cm' }).validate(text)).toBe(true);
});

it('refuses a number in another unit', () => {
  expect(getRules().number({ min: 10, max: 120, unit: 'cm' }).validate('16 in')).toBe('Enter a number in cm.');
});

it('refuses letters in a field without a unit', () => {
  expect(getRules().number({ min: 1, max: 1000 }).validate('1k')).toBe('Enter a number.');
});

it.each(['1,000', '1.000'])('refuses "%s", which is either one or a thousand', (text) => {
  expect(getRules().number({ min: 1, max: 1000, isInteger: true }).validate(text)).toMatch(/thousands separator/);
});
