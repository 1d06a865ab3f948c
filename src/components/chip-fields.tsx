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

interface ChipGroupProps<Value> extends Omit<FieldProps, 'isDisabled'> {
  chipRole: 'radio' | 'checkbox';
  options: Option<Value>[];
  selectedValues: (Value | null)[];
  onPress: (value: Value) => void;
}

function ChipGroup<Value>({
  chipRole,
  options,
  selectedValues,
  onPress,
  label,
  hint,
  error,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row wrap role={chipRole === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role={chipRole}
            label={option.label}
            icon={option.icon}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => onPress(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

/** Chooses one of a few options, all visible. */
export function RadioChipField<Value>({ value, onChange, ...groupProps }: ChipFieldProps<Value, Value>): ReactNode {
  return <ChipGroup {...groupProps} chipRole="radio" selectedValues={[value]} onPress={onChange} />;
}

/** Chooses any number of a few options. The value keeps the order of `options`. */
export function CheckboxChipField<Value>({
  value,
  onChange,
  ...groupProps
}: ChipFieldProps<Value, Value[]>): ReactNode {
  const selection = value ?? [];

  function toggleValue(toggledValue: Value): void {
    const allValues = groupProps.options.map((option) => option.value);
    onChange(allValues.filter((candidate) => selection.includes(candidate) !== (candidate === toggledValue)));
  }
  return <ChipGroup {...groupProps} chipRole="checkbox" selectedValues={selection} onPress={toggleValue} />;
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
