export const MICROCHIP_PATTERN = /^[0-9]{15}$/;

export const HEIGHT_RANGE_CM = { min: 10, max: 120 } as const;

/** The height at the withers at which each size category after S starts. */
export const SIZE_THRESHOLDS_CM = { M: 35, I: 43, L: 48 } as const;

export function suggestSizeCategory(heightCm: number): 'S' | 'M' | 'I' | 'L' {
  if (heightCm < SIZE_THRESHOLDS_CM.M) return 'S';
  if (heightCm < SIZE_THRESHOLDS_CM.I) return 'M';
  if (heightCm < SIZE_THRESHOLDS_CM.L) return 'I';
  return 'L';
}
