import { removeDigitSeparators } from '@domain/user-text';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputChangeEvent } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';
import { setTabStop } from '@/components/set-tab-stop';
import { FONTS, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const CODE_LENGTH = 6;
const MAX_PASTE_LENGTH = 500;

interface CodeInputProps {
  hasError: boolean;
  onComplete: (code: string) => void;
}

export function CodeInput({ hasError, onComplete }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef<OtpTextInput>(null);
  const [code, setCode] = useState('');

  // The library throws on Backspace after a cell that was never filled, so focus stays on the first empty cell.
  function focusNextCell(): void {
    const cells = inputRef.current?.inputs ?? [];
    const index = Math.min(code.length, CODE_LENGTH - 1);
    // Otherwise Tab would reach another cell, which returns the focus, and could never leave the code.
    setTabStop(cells, index);
    cells[index]?.focus();
  }
  useEffect(focusNextCell, [code]);

  function changeCode(text: string): void {
    setCode(text);
    if (text.length === CODE_LENGTH && text !== code) onComplete(text);
  }

  // A paste or an autofill arrives in one cell, and is spread over all of them.
  function spreadPastedText(cellText: string): void {
    if (cellText.length > 1)
      inputRef.current?.setValue(cellText.length >= CODE_LENGTH ? cellText.slice(-CODE_LENGTH) : code + cellText);
  }

  // The library ignores a paste that has spaces or punctuation, such as "123 456".
  function extractPastedCode({ nativeEvent: { text } }: TextInputChangeEvent): void {
    const pastedCode = /\d{6}/.exec(removeDigitSeparators(text))?.[0];
    if (pastedCode && /\W/.test(text)) inputRef.current?.setValue(pastedCode);
  }

  const cellStyle = { ...styles.cell, color: colors.textPrimary, backgroundColor: colors.surface };
  return (
    <OtpTextInput
      ref={inputRef}
      inputCount={CODE_LENGTH}
      maxLength={MAX_PASTE_LENGTH}
      autoFocus
      maxFontSizeMultiplier={1.4}
      autoComplete="one-time-code"
      keyboardType="number-pad"
      aria-label={t('auth.codeDigit')}
      tintColor={colors.primary}
      offTintColor={hasError ? colors.danger : colors.inputBorder}
      containerStyle={styles.container}
      textInputStyle={cellStyle}
      handleTextChange={changeCode}
      handleCellTextChange={spreadPastedText}
      onChange={extractPastedCode}
      onFocus={focusNextCell}
    />
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  cell: {
    flex: 1,
    width: 0,
    height: 58,
    margin: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: RADII.sm,
    fontFamily: FONTS.bold,
    fontWeight: 'normal',
    fontSize: 24,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
