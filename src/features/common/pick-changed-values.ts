/** Omits the unchanged fields from a PATCH, so that it does not overwrite a change made on another device. */
export function pickChangedValues<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, boolean>>,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(([name]) => dirtyFields[name as keyof Values]);
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
