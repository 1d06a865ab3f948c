/** A phone has no document title; the web implementation sets it. */
export function useDocumentTitle(_title: string | undefined): void {}
