import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import { type DateFieldProps, getDateFieldText, MODE_ICONS } from './date-field-shared';
import { FieldFrame, INPUT_TEXT_STYLE, useFieldBoxStyle } from './field-frame';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

/**
 * The browser formats its date input in its own language, in which 01/11 may be January or November. The input is
 * therefore visible only while it has the focus; otherwise the field spells the value out in the app's language.
 */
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
  const { t } = useTranslation();
  const format = useFormat();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ error, isDisabled }, isFocused);
  const text = getDateFieldText(format, mode, value);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={boxStyle}>
        <Row fill aria-hidden style={isFocused && styles.hidden}>
          <Text color={text ? 'textPrimary' : 'textSecondary'} style={styles.text}>
            {text ?? t('common.choose')}
          </Text>
          <Icon name={MODE_ICONS[mode]} size={18} color="textSecondary" />
        </Row>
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
            position: 'absolute',
            inset: 0,
            boxSizing: 'border-box',
            width: '100%',
            height: '100%',
            padding: '0 14px',
            border: 0,
            background: 'none',
            color: colors.textPrimary,
            colorScheme: scheme,
            opacity: isFocused ? 1 : 0,
          }}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, fontSize: INPUT_TEXT_STYLE.fontSize }, hidden: { opacity: 0 } });
