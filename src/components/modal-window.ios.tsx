import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Modal, TextInput } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { ModalWindowProps } from './modal-window-props';

/**
 * A `Modal` is a presented view controller. UIKit ignores a presentation during another's transition, and dismissing
 * two at once can leave the lower one covering the app. So the first window has no native transition, and a stacked
 * window is an overlay, which presents nothing. An overlay also covers the share sheet and the print dialog: open
 * those from a screen or from the first window.
 */
export function ModalWindow({ isStacked, onClose, children }: ModalWindowProps): ReactNode {
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => Animated.timing(opacity, { toValue: 1, duration: 180, useNativeDriver: true }).start(), [opacity]);

  // The keyboard of a covered input would hide this window's buttons.
  const [coveredInput] = useState(() => TextInput.State.currentlyFocusedInput());
  useEffect(() => coveredInput?.blur(), [coveredInput]);

  const content = (
    <Animated.View
      onAccessibilityEscape={onClose}
      // Touches bubble through the React tree, and must not reach the controls beneath the window.
      onStartShouldSetResponder={() => true}
      style={{ flex: 1, opacity }}
    >
      {children}
    </Animated.View>
  );
  if (isStacked) return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal transparent animationType="none" onRequestClose={onClose}>
      {content}
    </Modal>
  );
}
