import { LICENSE_NUMBER_MAX_LENGTH } from '@domain/licenses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Level } from '@/api/generated';
import { RadioChipField } from '@/components/chip-fields';
import { TextField, type TextFieldProps } from '@/components/text-field';
import { LEVELS } from '@/features/common/trial-names';

export function LicenseNumberField(field: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      label={t('licenses.numberLabel')}
      maxLength={LICENSE_NUMBER_MAX_LENGTH}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="done"
    />
  );
}

interface LevelFieldProps {
  value: Level | null;
  onChange: (level: Level | null) => void;
  /** The label of the null option. */
  emptyLabel?: string;
  hint?: string;
}

export function LevelField({ value, onChange, emptyLabel, hint }: LevelFieldProps): ReactNode {
  const { t } = useTranslation();
  const options = [
    { value: null, label: emptyLabel ?? t('licenses.noLevel') },
    ...LEVELS.map((level) => ({ value: level, label: String(level) })),
  ];
  return <RadioChipField label={t('sport.level')} hint={hint} options={options} value={value} onChange={onChange} />;
}
