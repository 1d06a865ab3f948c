import { expect, it } from 'vitest';
import { incrementLicenseNumber } from './license-numbers.js';

it.each([
  ['0009', '0010'],
  ['9999', '10000'],
  ['FA-2027-0099', 'FA-2027-0100'],
  ['90071992547409930', '90071992547409931'],
])('increments %s to %s', (number, expectedNumber) => {
  expect(incrementLicenseNumber(number)).toBe(expectedNumber);
});
