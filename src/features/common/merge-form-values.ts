interface MergeResult<Values> {
  values: Values;
  /** The fields that both sides changed, to different values. */
  conflictingNames: (keyof Values)[];
}

/** Compares by content, because a field can hold a list. */
function isEqual(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** A three-way merge in which a locally changed field always keeps its local value. */
export function mergeFormValues<Values extends object>(
  base: Values,
  local: Values,
  remote: Values,
): MergeResult<Values> {
  const values = { ...remote };
  const conflictingNames: (keyof Values)[] = [];
  for (const name of Object.keys(base) as (keyof Values)[]) {
    if (isEqual(local[name], base[name])) continue;
    values[name] = local[name];
    if (!isEqual(remote[name], base[name]) && !isEqual(remote[name], local[name])) conflictingNames.push(name);
  }
  return { values, conflictingNames };
}
