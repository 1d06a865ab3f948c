import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from './chip';
import { FieldFrame, type FieldProps } from './field-frame';
import { Row } from './layout';
import type { Option } from './option';

interface ChipFieldProps<Value, Selection> extends Omit<FieldProps, 'isDisabled'> {
  options: Option<Value>[];
  value: Selection | null;
  onChange: (value: Selection) => void;
}

/** Chooses one of a few options, all visible. */
export function RadioChipField<Value>({
  options,
  value,
  onChange,
  label,
  hint,
  error,
}: ChipFieldProps<Value, Value>): ReactNode {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row wrap role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

/** Chooses any number of a few options. The value keeps the order of `options`. */
export function CheckboxChipField<Value>({
  options,
  value,
  onChange,
  label,
  hint,
  error,
}: ChipFieldProps<Value, Value[]>): ReactNode {
  const selection = value ?? [];

  function toggleValue(toggledValue: Value): void {
    const allValues = options.map((option) => option.value);
    onChange(allValues.filter((candidate) => selection.includes(candidate) !== (candidate === toggledValue)));
  }
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row wrap role="group" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="checkbox"
            label={option.label}
            isSelected={selection.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
