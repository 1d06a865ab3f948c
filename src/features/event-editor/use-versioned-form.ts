import { useState } from 'react';
import { type DefaultValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { ApiError } from '@/api/api-error';
import { type ManagedEvent, useLazyGetManagedEventQuery } from '@/api/generated';
import { useAction } from '@/features/common/use-action';
import { type FormValues, mergeFormValues } from './merge-form-values';

interface VersionedForm<Values extends FormValues> {
  form: UseFormReturn<Values>;
  /** The state of the event that the form's values are based on. Send its `version` with the save. */
  baseEvent: ManagedEvent;
  /** Null until a save is refused as stale; then the fields that both editors changed. */
  conflictingNames: (keyof Values)[] | null;
  handleStaleVersion: (error: ApiError) => boolean;
}

/**
 * A form over one version of an event. When a save is refused as stale, it loads the current version and merges it
 * under the typed values, for the user to check and save again.
 */
export function useVersionedForm<Values extends FormValues>(
  event: ManagedEvent,
  toValues: (event: ManagedEvent) => Values,
): VersionedForm<Values> {
  const [baseEvent, setBaseEvent] = useState(event);
  const [conflictingNames, setConflictingNames] = useState<(keyof Values)[] | null>(null);
  const [fetchEvent] = useLazyGetManagedEventQuery();
  const form = useForm<Values>({ defaultValues: toValues(baseEvent) as DefaultValues<Values> });

  const { run: mergeCurrentVersion } = useAction(async () => {
    const currentEvent = await fetchEvent({ id: event.id }).unwrap();
    const remoteValues = toValues(currentEvent);
    const merge = mergeFormValues(toValues(baseEvent), form.getValues(), remoteValues);
    form.reset(remoteValues);
    form.reset(merge.values, { keepDefaultValues: true });
    setBaseEvent(currentEvent);
    setConflictingNames(merge.conflictingNames);
  });

  function handleStaleVersion(error: ApiError): boolean {
    if (error.code !== 'EVENT_VERSION_STALE') return false;
    void mergeCurrentVersion();
    return true;
  }

  return { form, baseEvent, conflictingNames, handleStaleVersion };
}
