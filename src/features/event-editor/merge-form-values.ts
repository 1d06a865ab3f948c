export type FormValues = Record<string, string>;

interface MergeResult<Values> {
  values: Values;
  /** The fields that both sides changed, to different values. */
  conflictingNames: (keyof Values)[];
}

/** A three-way merge in which a locally changed field always keeps its local value. */
export function mergeFormValues<Values extends FormValues>(
  base: Values,
  local: Values,
  remote: Values,
): MergeResult<Values> {
  const values = { ...remote };
  const conflictingNames: (keyof Values)[] = [];
  for (const name of Object.keys(base) as (keyof Values)[]) {
    if (local[name] === base[name]) continue;
    values[name] = local[name];
    if (remote[name] !== base[name] && remote[name] !== local[name]) conflictingNames.push(name);
  }
  return { values, conflictingNames };
}
