import { useLocalSearchParams } from 'expo-router';
import { NavigationRouteContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { SheetContext } from '@/components/sheet-context';
import { inputRetention } from '@/lib/input-retention';

interface RetainedInput<Value> {
  /** Unique within its screen or sheet. */
  name: string;
  value: Value;
  isDirty: boolean;
  restoreValue: (value: Value) => void;
}

/** Identifies an input across remounts, by its route, the route's parameters, its sheet's titles and its name. */
function useInputKey(name: string): string {
  const routeName = use(NavigationRouteContext)?.name;
  const params = Object.entries(useLocalSearchParams()).sort();
  return JSON.stringify([routeName, params, use(SheetContext), name]);
}

/** Restores, on mount, the unsaved value that this input had when the user's previous session expired. */
export function useRetainedInput<Value>({ name, value, isDirty, restoreValue }: RetainedInput<Value>): void {
  const key = useInputKey(name);
  const sheetTitle = use(SheetContext)?.title ?? null;

  useEffect(
    () => (isDirty ? inputRetention.track(key, { value, sheetTitle }) : undefined),
    [isDirty, key, sheetTitle, value],
  );

  const restoreInput = useEffectEvent(() => {
    const input = inputRetention.take(key);
    if (input) restoreValue(input.value as Value);
  });
  useEffect(() => restoreInput(), []);
}

/** `useState` for unsaved input that is not a `FormField`. */
export function useRetainedState<Value>(name: string, initialValue: Value): [Value, (value: Value) => void] {
  const [mountValue] = useState(initialValue);
  const key = useInputKey(name);
  // Restored in the first render: a child that is keyed by this value would otherwise take its own input and remount.
  const [value, setValue] = useState(() => {
    const input = inputRetention.peek(key);
    return input ? (input.value as Value) : initialValue;
  });
  useRetainedInput({ name, value, isDirty: value !== mountValue, restoreValue: setValue });
  return [value, setValue];
}
