import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type GestureResponderHandlers } from 'react-native';
import { animateValue } from '@/lib/animation';

const MIN_CLOSE_DISTANCE = 80;

interface DragToClose {
  translateY: Animated.Value;
  /** Spread on the view that the user drags. */
  dragHandlers: GestureResponderHandlers;
}

/** Follows a downward drag, and calls `onClose` when it ends at least `MIN_CLOSE_DISTANCE` below its start. */
export function useDragToClose(onClose: () => void): DragToClose {
  const [translateY] = useState(() => new Animated.Value(0));
  const startYRef = useRef(0);

  function getDistance({ nativeEvent }: GestureResponderEvent): number {
    return Math.max(0, nativeEvent.pageY - startYRef.current);
  }

  return {
    translateY,
    dragHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: ({ nativeEvent }) => {
        startYRef.current = nativeEvent.pageY;
      },
      onResponderMove: (event) => translateY.setValue(getDistance(event)),
      onResponderRelease: (event) => {
        // Also after a long drag, because `onClose` may ask about unsaved changes and leave the sheet open.
        animateValue(translateY, 0);
        if (getDistance(event) >= MIN_CLOSE_DISTANCE) onClose();
      },
      onResponderTerminate: () => animateValue(translateY, 0),
    },
  };
}
