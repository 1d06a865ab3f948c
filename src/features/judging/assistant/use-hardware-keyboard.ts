import type { HardwareKeyboardOptions } from './hardware-keyboard-options';

/** React Native reports key presses only inside a text input, so the shortcuts exist on the web alone. */
export function useHardwareKeyboard(_options: HardwareKeyboardOptions): void {}
