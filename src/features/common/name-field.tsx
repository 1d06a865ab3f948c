import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { FormField } from '@/components/form-field';
import { TextField, type TextFieldProps } from '@/components/text-field';
import { useFieldRules } from './use-field-rules';

interface NameFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'error' | 'ref'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A required name or title, with the server's length limit. */
export function NameField<Values extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: NameFieldProps<Values>): ReactNode {
  const rules = useFieldRules();
  return (
    <FormField
      control={control}
      name={name}
      rules={rules.name}
      render={({ onChange, ...field }) => (
        <TextField
          autoCapitalize="words"
          enterKeyHint="done"
          {...textFieldProps}
          {...field}
          onChange={onChange as (text: string) => void}
        />
      )}
    />
  );
}
