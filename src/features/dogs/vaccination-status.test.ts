import { getVaccinationStatus } from './vaccination-status';

it.each([
  [null, 'missing'],
  ['2027-02-28', 'expired'],
  ['2027-03-01', 'expiring'],
  ['2027-03-31', 'expiring'],
  ['2027-04-01', 'valid'],
])('reads an end date of %s as %s late on 1 March', (endDate, expectedStatus) => {
  expect(getVaccinationStatus(endDate, new Date(2027, 2, 1, 23, 30))).toBe(expectedStatus);
});
