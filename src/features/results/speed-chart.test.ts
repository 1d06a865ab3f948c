import { getAxisTicks } from './speed-chart';

it('spans the slowest and the fastest speed', () => {
  expect(getAxisTicks([3.55, 4.02, 4.61])).toEqual([3.5, 4.1, 4.7]);
});

it('has a range when every speed is equal', () => {
  expect(getAxisTicks([4, 4])).toEqual([4, 4.1, 4.2]);
});
