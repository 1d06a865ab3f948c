import { useEffect, useEffectEvent, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, useFormState, type UseFormReturn } from 'react-hook-form';
import type { ApiError } from '@/api/api-error';
import { mergeFormValues } from './merge-form-values';

interface RecordForm<StoredRecord, Values extends FieldValues> {
  form: UseFormReturn<Values>;
  isDirty: boolean;
  /** The state of the record that the form's values are based on. Send it, or its `version`, with the save. */
  baseRecord: StoredRecord;
  /** Null until a save is refused as stale; then the fields that both editors changed. */
  conflictingNames: (keyof Values)[] | null;
  handleStaleError: (error: ApiError) => boolean;
}

/**
 * A form over a stored record that others can change. `record` must come from a mounted query.
 * An untouched form follows the record, since its first state may be cached. When a save is refused as stale, the
 * current record is merged under the typed values, for the user to check and save again.
 */
export function useRecordForm<StoredRecord, Values extends FieldValues>(
  record: StoredRecord,
  toValues: (record: StoredRecord) => Values,
): RecordForm<StoredRecord, Values> {
  const [baseRecord, setBaseRecord] = useState(record);
  const [isStale, setIsStale] = useState(false);
  const [conflictingNames, setConflictingNames] = useState<(keyof Values)[] | null>(null);
  const form = useForm<Values>({ defaultValues: toValues(baseRecord) as DefaultValues<Values> });
  const { isDirty } = useFormState({ control: form.control });

  const mergeRecord = useEffectEvent(() => {
    if (record === baseRecord || (isDirty && !isStale)) return;
    const remoteValues = toValues(record);
    const merge = mergeFormValues(toValues(baseRecord), form.getValues(), remoteValues);
    form.reset(remoteValues);
    form.reset(merge.values, { keepDefaultValues: true });
    setBaseRecord(record);
    setConflictingNames(isStale ? merge.conflictingNames : null);
    setIsStale(false);
  });
  // eslint-disable-next-line react-hooks/set-state-in-effect -- baseRecord must change together with the form's store.
  useEffect(() => mergeRecord(), [record, isStale]);

  function handleStaleError({ code }: ApiError): boolean {
    // The store's listener refetches `record` after the 409.
    if (code === 'BASE_VALUES_STALE' || code === 'EVENT_VERSION_STALE') setIsStale(true);
    // The default toast reports the refusal, also when the refetch fails.
    return false;
  }

  return { form, isDirty, baseRecord, conflictingNames, handleStaleError };
}
