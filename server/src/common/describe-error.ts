/** Returns the name and code of `error`. Its message is omitted because an SMTP reply can quote an email address. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  return 'code' in error ? `${error.name} ${String(error.code)}` : error.name;
}
