export function setTabStop(inputs: HTMLInputElement[], index: number): void {
  inputs.forEach((input, inputIndex) => (input.tabIndex = inputIndex === index ? 0 : -1));
}
