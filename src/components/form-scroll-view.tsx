import { type ReactNode, useEffect, useRef } from 'react';
import { type HostInstance, Keyboard, ScrollView, type ScrollViewProps } from 'react-native';

/** The space kept visible below the focused input, for its hint or error. */
const INPUT_MARGIN = 48;

type FormScrollViewProps = Pick<ScrollViewProps, 'children' | 'contentContainerStyle' | 'refreshControl'>;

/**
 * Scrolls the focused input into view once the keyboard is open. `KeyboardAvoidingView` only shortens the viewport,
 * which on iOS leaves an input in the lower half hidden behind the footer or the keyboard.
 */
export function FormScrollView(props: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const focusedInputRef = useRef<HostInstance | null>(null);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    function revealFocusedInput(): void {
      scrollViewRef.current?.getNativeScrollRef()?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
        focusedInputRef.current?.measureInWindow((_x, inputTop, _width, inputHeight) => {
          const hiddenHeight = inputTop + inputHeight + INPUT_MARGIN - (viewportTop + viewportHeight);
          // An input taller than the viewport keeps its top visible.
          const distance = Math.min(hiddenHeight, inputTop - viewportTop);
          if (distance > 0) scrollViewRef.current?.scrollTo({ y: scrollOffsetRef.current + distance });
        });
      });
    }
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onFocus={(event) => (focusedInputRef.current = event.target)}
      onBlur={() => (focusedInputRef.current = null)}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      {...props}
    />
  );
}
