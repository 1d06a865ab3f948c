import type { ReactNode, RefCallback } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';
import { useRetainedInput } from '@/hooks/use-retained-input';

interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  /** Lets the form focus a text field that has an error. */
  ref: RefCallback<unknown>;
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values>;
  name: Name;
  rules?: UseControllerProps<Values, Name>['rules'];
  render: (field: BoundField<FieldPathValue<Values, Name>>) => ReactNode;
}

/** Binds a react-hook-form field to any control: `render={(field) => <TextField {...field} label={…} />}`. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  render,
}: FormFieldProps<Values, Name>): ReactNode {
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ control, name, rules });
  useRetainedInput({ name, value, isDirty: fieldState.isDirty, restoreValue: onChange });
  return render({ value, onChange, ref, error: fieldState.error?.message });
}
