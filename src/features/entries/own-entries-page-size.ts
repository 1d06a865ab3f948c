/** Part of the response cache's key, so every request for the user's entries must use it. */
export const OWN_ENTRIES_PAGE_SIZE = 10;
