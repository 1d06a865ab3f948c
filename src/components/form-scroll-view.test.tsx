import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from './form-scroll-view';

const SCROLL_OFFSET = 30;

function createMeasurableView(top: number, height: number) {
  return { measureInWindow: (onMeasure: (...frame: number[]) => void) => onMeasure(0, top, 360, height) };
}

/** Opens the keyboard for an input at `inputTop`, in a viewport from 100 to 400. Returns the `scrollTo` mock. */
function openKeyboard(inputTop: number, inputHeight = 50) {
  render(
    <FormScrollView>
      <TextInput aria-label="Notes" />
    </FormScrollView>,
  );
  const scrollTo = jest.fn();
  Object.assign(screen.UNSAFE_getByType(ScrollView).instance, {
    scrollTo,
    getNativeScrollRef: () => createMeasurableView(100, 300),
  });
  const input = screen.getByLabelText('Notes');
  fireEvent.scroll(input, { nativeEvent: { contentOffset: { y: SCROLL_OFFSET } } });
  fireEvent(input, 'focus', { target: createMeasurableView(inputTop, inputHeight) });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

it('scrolls a hidden input and its hint into view', () => {
  expect(openKeyboard(502)).toHaveBeenCalledWith({ y: SCROLL_OFFSET + 200 });
});

it('does not scroll for a visible input', () => {
  expect(openKeyboard(200)).not.toHaveBeenCalled();
});

it('keeps the top of a tall input visible', () => {
  expect(openKeyboard(250, 600)).toHaveBeenCalledWith({ y: SCROLL_OFFSET + 150 });
});
