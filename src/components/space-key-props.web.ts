import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** Makes Space activate a checkbox, radio, switch or tab. react-native-web does so only for a button. */
export function getSpaceKeyProps(role: Role): object {
  return ['checkbox', 'radio', 'switch', 'tab'].includes(role) ? { onKeyDown: clickOnSpace } : {};
}
