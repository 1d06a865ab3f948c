import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/chip';
import { OptionSheet } from '@/components/option-sheet';
import { usePreferences } from '@/hooks/use-preferences';
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from '@/i18n/languages';

export function LanguageChip(): ReactNode {
  const { t } = useTranslation();
  const { language, changePreferences } = usePreferences();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip icon="language" label={LANGUAGE_NAMES[language]} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={t('common.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(value) => changePreferences({ language: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
