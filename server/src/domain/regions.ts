/**
 * Region codes (ISO 3166-2) of the countries that have a fixed list, with each region's time zone.
 * In any other country a region is free text.
 */
export const REGION_TIME_ZONES = {
  'PT-01': 'Europe/Lisbon',
  'PT-02': 'Europe/Lisbon',
  'PT-03': 'Europe/Lisbon',
  'PT-04': 'Europe/Lisbon',
  'PT-05': 'Europe/Lisbon',
  'PT-06': 'Europe/Lisbon',
  'PT-07': 'Europe/Lisbon',
  'PT-08': 'Europe/Lisbon',
  'PT-09': 'Europe/Lisbon',
  'PT-10': 'Europe/Lisbon',
  'PT-11': 'Europe/Lisbon',
  'PT-12': 'Europe/Lisbon',
  'PT-13': 'Europe/Lisbon',
  'PT-14': 'Europe/Lisbon',
  'PT-15': 'Europe/Lisbon',
  'PT-16': 'Europe/Lisbon',
  'PT-17': 'Europe/Lisbon',
  'PT-18': 'Europe/Lisbon',
  'PT-20': 'Atlantic/Azores',
  'PT-30': 'Atlantic/Madeira',
  'ES-AN': 'Europe/Madrid',
  'ES-AR': 'Europe/Madrid',
  'ES-AS': 'Europe/Madrid',
  'ES-CB': 'Europe/Madrid',
  'ES-CE': 'Europe/Madrid',
  'ES-CL': 'Europe/Madrid',
  'ES-CM': 'Europe/Madrid',
  'ES-CN': 'Atlantic/Canary',
  'ES-CT': 'Europe/Madrid',
  'ES-EX': 'Europe/Madrid',
  'ES-GA': 'Europe/Madrid',
  'ES-IB': 'Europe/Madrid',
  'ES-MC': 'Europe/Madrid',
  'ES-MD': 'Europe/Madrid',
  'ES-ML': 'Europe/Madrid',
  'ES-NC': 'Europe/Madrid',
  'ES-PV': 'Europe/Madrid',
  'ES-RI': 'Europe/Madrid',
  'ES-VC': 'Europe/Madrid',
} as const;

export type RegionCode = keyof typeof REGION_TIME_ZONES;

export function isRegionCode(region: string): region is RegionCode {
  return Object.hasOwn(REGION_TIME_ZONES, region);
}

/** Returns the region codes of `country`, or an empty list when its regions are free text. */
export function getRegionCodes(country: string): RegionCode[] {
  return Object.keys(REGION_TIME_ZONES)
    .filter(isRegionCode)
    .filter((code) => code.startsWith(`${country}-`));
}

export function isValidRegion(country: string, region: string): boolean {
  const codes: string[] = getRegionCodes(country);
  return codes.length === 0 || codes.includes(region);
}
