/**
 * The queries whose responses are kept on the device for offline reading.
 * Office lists and exports are left out: they are large and hold other people's data.
 */
export const CACHED_ENDPOINTS: readonly string[] = [];
