import type { ReactNode } from 'react';
import { FieldFrame, type FieldProps } from './field-frame';
import { Column } from './layout';
import type { Option } from './option';
import { OptionCard } from './option-card';

interface OptionCardFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Chooses one of a few options that each need a description. */
export function OptionCardField<Value extends string>({
  options,
  value,
  onChange,
  label,
  hint,
  error,
  isDisabled,
}: OptionCardFieldProps<Value>): ReactNode {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Column gap="sm" role="radiogroup" aria-label={label}>
        {options.map(({ value: optionValue, ...option }) => (
          <OptionCard
            key={optionValue}
            {...option}
            isSelected={optionValue === value}
            isDisabled={isDisabled}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </Column>
    </FieldFrame>
  );
}
