import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns/clamp';
import { format as formatDate } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { LOCALE_TAGS } from '@/i18n/languages';
import { Button } from './button';
import { type DateFieldProps, getDateFieldText, MODE_ICONS } from './date-field-shared';
import { PickerBox } from './field-frame';
import { Sheet } from './sheet';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateField({
  mode = 'date',
  value,
  onChange,
  minimumDate = '1990-01-01',
  maximumDate = '2100-01-01',
  isClearable,
  label,
  hint,
  error,
  isDisabled,
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const { colors, scheme } = useTheme();
  // The date shown in the iOS sheet; null while the sheet is closed.
  const [draftDate, setDraftDate] = useState<Date | null>(null);
  const bounds = { minimumDate: parseISO(minimumDate), maximumDate: parseISO(maximumDate) };

  function commitDate(date: Date | null): void {
    setDraftDate(null);
    onChange(date ? formatDate(date, VALUE_PATTERNS[mode]) : '');
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const initialDate = value
      ? parse(value, VALUE_PATTERNS[mode], new Date())
      : clamp(new Date(), { start: bounds.minimumDate, end: bounds.maximumDate });
    if (Platform.OS === 'ios') return setDraftDate(initialDate);
    DateTimePickerAndroid.open({
      ...bounds,
      mode,
      value: initialDate,
      is24Hour: true,
      neutralButton: isClearable ? { label: t('common.clear') } : undefined,
      onValueChange: (_event, date) => commitDate(date),
      onNeutralButtonPress: () => commitDate(null),
    });
  }

  return (
    <>
      <PickerBox
        label={label}
        hint={hint}
        error={error}
        isDisabled={isDisabled}
        text={getDateFieldText(format, mode, value)}
        placeholder={t('common.choose')}
        icon={MODE_ICONS[mode]}
        onPress={openPicker}
      />
      {draftDate && (
        <Sheet
          title={label}
          onClose={() => setDraftDate(null)}
          footer={
            <>
              <Button label={t('common.done')} onPress={() => commitDate(draftDate)} />
              {isClearable && <Button label={t('common.clear')} variant="quiet" onPress={() => commitDate(null)} />}
            </>
          }
        >
          <DateTimePicker
            {...bounds}
            testID="date-picker"
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draftDate}
            locale={LOCALE_TAGS[language]}
            themeVariant={scheme}
            accentColor={colors.primary}
            onValueChange={(_event, date) => setDraftDate(date)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
