import { expect, it } from 'vitest';
import { countDogsBefore, estimateWaitMinutes, findRunningEntry, getSecondsPerDog } from './running-order.js';

function createOrder(entryIds: string, scoredIds = '') {
  return entryIds.split('').map((entryId) => ({ entryId, hasRun: scoredIds.includes(entryId) }));
}

function createTimes(...seconds: number[]) {
  return seconds.map((second) => new Date(second * 1000));
}

it('has no running dog before the trial starts', () => {
  expect(findRunningEntry(createOrder('ABC'), null)).toBeUndefined();
});

it('ignores an open entry that already has a run', () => {
  expect(findRunningEntry(createOrder('ABC', 'A'), 'A')?.entryId).toBe('B');
});

it('counts only the dogs without a run', () => {
  expect(countDogsBefore(createOrder('ABCDE', 'AC'), 'E', 'B')).toBe(2);
});

it('counts a running dog that was called out of order', () => {
  expect(countDogsBefore(createOrder('ABCD', 'A'), 'B', 'D')).toBe(1);
});

it('counts no dog before the running dog', () => {
  expect(countDogsBefore(createOrder('ABCD', 'A'), 'D', 'D')).toBe(0);
});

it('leaves a break out of the pace', () => {
  expect(getSecondsPerDog(createTimes(0, 60, 1260, 2460, 3660, 3720))).toBe(60);
});

it('has no pace after a single interval', () => {
  expect(getSecondsPerDog(createTimes(0, 60))).toBeNull();
});

it('rounds the wait to whole minutes', () => {
  expect(estimateWaitMinutes(4, 70)).toBe(5);
});
