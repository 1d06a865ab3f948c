import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { FieldFrame, type FieldProps, INPUT_TEXT_STYLE, useFieldBoxStyle } from './field-frame';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'style' | 'onFocus' | 'onBlur'> {
  value: string;
  onChange: (text: string) => void;
  icon?: IconName;
  /** A unit shown after the text, such as "cm". */
  suffix?: string;
  ref?: Ref<TextInput>;
}

/** Renders as `data-autofocus` in a browser, where `ModalWindow` looks for it. */
const AUTOFOCUS_MARKER = { dataSet: { autofocus: true } };

export function TextField({
  label,
  hint,
  error,
  isDisabled,
  onChange,
  icon,
  suffix,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ error, isDisabled }, isFocused);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={boxStyle}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          readOnly={isDisabled}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          // On a phone, blurring hides the keyboard. In a browser it would only lose the focus.
          blurOnSubmit={process.env.EXPO_OS === 'web' ? false : undefined}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={1.6}
          style={[
            INPUT_TEXT_STYLE,
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.textPrimary },
          ]}
          {...(inputProps.autoFocus && AUTOFOCUS_MARKER)}
          {...inputProps}
        />
        {!!suffix && <Text color="textSecondary">{suffix}</Text>}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { paddingVertical: SPACING.md },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
