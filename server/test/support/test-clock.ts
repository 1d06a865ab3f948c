import { Clock } from '../../src/common/clock.js';

/** The time at which every test starts. */
export const TEST_START_TIME = new Date('2027-03-01T12:00:00Z');

export class TestClock extends Clock {
  private time = TEST_START_TIME;

  override now() {
    return this.time;
  }

  setTime(time: Date | string) {
    this.time = new Date(time);
  }
}
