/** Groups the digits in threes, which is easier to read and keeps Excel from showing scientific notation. */
export function formatMicrochip(microchip: string): string {
  return microchip.replace(/(\d{3})(?=\d)/g, '$1 ');
}
