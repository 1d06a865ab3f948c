import type { TextInput } from 'react-native';

/** Makes `inputs[index]` the only one of `inputs` that Tab reaches. Only a browser needs this. */
export function setTabStop(_inputs: TextInput[], _index: number): void {}
