import { AccessibilityInfo, Animated } from 'react-native';
import { animateValue, loopValue, watchReducedMotion } from './animation';

const animation = { start: jest.fn(), stop: jest.fn(), reset: jest.fn() };

async function launchWithReducedMotion(isReduced: boolean) {
  const setting = Promise.resolve(isReduced);
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockReturnValue(setting);
  watchReducedMotion();
  await setting;
}

function changeReducedMotion(isReduced: boolean) {
  const [, listener] = (AccessibilityInfo.addEventListener as jest.Mock).mock.lastCall;
  listener(isReduced);
}

beforeEach(() => {
  animation.start.mockClear();
  jest.spyOn(Animated, 'spring').mockReturnValue(animation);
  jest.spyOn(Animated, 'loop').mockReturnValue(animation);
});

it('animates a value by default', async () => {
  await launchWithReducedMotion(false);
  animateValue(new Animated.Value(0), 1);

  expect(animation.start).toHaveBeenCalled();
});

it('sets a value at once when motion is reduced', async () => {
  await launchWithReducedMotion(true);
  const value = new Animated.Value(0);
  const listener = jest.fn();
  value.addListener(listener);
  animateValue(value, 1);

  expect(listener.mock.calls).toEqual([[{ value: 1 }]]);
});

it('starts no loop when motion is reduced', async () => {
  await launchWithReducedMotion(true);
  loopValue(new Animated.Value(0), 1000);

  expect(animation.start).not.toHaveBeenCalled();
});

it('follows a change of the setting while the app runs', async () => {
  await launchWithReducedMotion(true);
  changeReducedMotion(false);
  loopValue(new Animated.Value(0), 1000);

  expect(animation.start).toHaveBeenCalled();
});
