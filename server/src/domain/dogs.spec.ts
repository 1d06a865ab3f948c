import { expect, it } from 'vitest';
import { suggestSizeCategory } from './dogs.js';

it.each([
  [34.9, 'S'],
  [35, 'M'],
  [42.9, 'M'],
  [43, 'I'],
  [47.9, 'I'],
  [48, 'L'],
])('suggests for a height of %d cm the size category %s', (heightCm, expectedSizeCategory) => {
  expect(suggestSizeCategory(heightCm)).toBe(expectedSizeCategory);
});
