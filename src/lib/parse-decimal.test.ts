import { parseDecimal } from './parse-decimal';

it.each(['43.2', '43,2', ' 43,20 '])('reads "%s" as 43.2', (text) => {
  expect(parseDecimal(text)).toBe(43.2);
});

it.each(['', 'abc', '1,2,3', '1e3', '-1'])('refuses "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
