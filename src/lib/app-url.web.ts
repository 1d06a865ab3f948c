/** The server serves the web export, so the page's origin is also the API's. */
export function getAppUrl(): string {
  return window.location.origin;
}
