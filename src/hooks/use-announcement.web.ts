/** In a browser, the element's `role="alert"` or `aria-live` makes the announcement. */
export function useAnnouncement(_message: string | null): void {}
