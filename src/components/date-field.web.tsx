import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import type { DateFieldProps } from './date-field-props';
import { FieldFrame, INPUT_TEXT_STYLE, useFieldBoxStyle } from './field-frame';

export function DateField({
  mode = 'date',
  value,
  onChange,
  minimumDate,
  maximumDate = '2100-01-01',
  label,
  hint,
  error,
  isDisabled,
}: DateFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ error, isDisabled }, isFocused);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={boxStyle}>
        <input
          type={mode}
          aria-label={label}
          value={value}
          min={minimumDate}
          max={maximumDate}
          disabled={isDisabled}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{
            ...INPUT_TEXT_STYLE,
            height: 48,
            padding: 0,
            border: 0,
            background: 'none',
            color: colors.textPrimary,
            colorScheme: scheme,
          }}
        />
      </View>
    </FieldFrame>
  );
}
