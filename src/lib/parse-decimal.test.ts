import { parseDecimal } from './parse-decimal';

it.each(['43.2', '43,2', ' 43,20 ', '43,2 s', '43.2S', '43,2\u00a0seg.', '\u200b43,2'])(
  'reads "%s" as 43.2',
  (text) => {
    expect(parseDecimal(text)).toBe(43.2);
  },
);

it.each(['', 'abc', '1,2,3', '1e3', '-1', '4 3', '1:05', '1m20'])('refuses "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
