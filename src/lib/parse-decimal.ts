import { normalizeLine } from '@domain/user-text';

interface Quantity {
  value: number;
  fractionDigitCount: number;
  /** The letters after the number, in lower case. Empty when there are none. */
  unit: string;
}

/** Parses a non-negative number with a decimal comma or point, and an optional unit. Returns null for any other `text`. */
export function parseQuantity(text: string): Quantity | null {
  const match = /^(\d+\.?\d*|\.\d+) ?(?:([a-z/]+)\.?)?$/.exec(normalizeLine(text).toLowerCase().replace(',', '.'));
  if (!match) return null;
  const [, digits = '', unit = ''] = match;
  return { value: Number(digits), fractionDigitCount: digits.split('.')[1]?.length ?? 0, unit };
}

/** Returns the value of `parseQuantity`. The field's `number` rule checks the unit. */
export function parseDecimal(text: string): number | null {
  return parseQuantity(text)?.value ?? null;
}
