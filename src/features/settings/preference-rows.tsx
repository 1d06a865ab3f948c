import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ThemePreference } from '@/api/generated';
import type { IconName } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import type { Option } from '@/components/option';
import { OptionSheet } from '@/components/option-sheet';
import { usePreferences } from '@/hooks/use-preferences';
import { LANGUAGE_OPTIONS } from '@/i18n/languages';

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function OptionRow<Value>({ icon, ...sheetProps }: OptionRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find((option) => option.value === sheetProps.value);
  return (
    <>
      <ListRow icon={icon} title={sheetProps.title} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const { language, changePreferences } = usePreferences();
  return (
    <OptionRow
      icon="language"
      title={t('common.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={(value) => changePreferences({ language: value })}
    />
  );
}

const THEME_CHOICES: { value: ThemePreference; icon: IconName }[] = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
];

export function ThemeRow(): ReactNode {
  const { t } = useTranslation();
  const { theme, changePreferences } = usePreferences();
  const options = THEME_CHOICES.map(({ value, icon }) => ({
    value,
    icon,
    label: t(`settings.theme.${value}.label`),
    description: t(`settings.theme.${value}.description`),
  }));
  return (
    <OptionRow
      icon="contrast-outline"
      title={t('settings.theme.title')}
      options={options}
      value={theme}
      onChange={(value) => changePreferences({ theme: value })}
    />
  );
}
