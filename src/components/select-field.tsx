import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { type FieldProps, PickerBox } from './field-frame';
import type { Option } from './option';
import { OptionSheet } from './option-sheet';

export interface SelectFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder,
  label,
  hint,
  error,
  isDisabled,
}: SelectFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }
  return (
    <>
      <PickerBox
        label={label}
        hint={hint}
        error={error}
        isDisabled={isDisabled}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('common.choose')}
        icon="chevron-down"
        onPress={openSheet}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
