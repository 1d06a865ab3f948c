import type { Role } from 'react-native';

/** iOS and Android activate a focused control from a hardware keyboard themselves. */
export function getSpaceKeyProps(_role: Role): object {
  return {};
}
