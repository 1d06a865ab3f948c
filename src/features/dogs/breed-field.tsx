import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipScroller } from '@/components/chip';
import { Column } from '@/components/layout';
import { TextField, type TextFieldProps } from '@/components/text-field';
import { matchesSearch } from '@/lib/matches-search';

const MAX_SUGGESTION_COUNT = 4;

/** Free text, with the common agility breeds that match it offered below. */
export function BreedField(field: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useTranslation();
  const commonBreeds = t('dogs.commonBreeds').split(', ');
  const suggestions = commonBreeds.includes(field.value)
    ? []
    : commonBreeds.filter((breed) => matchesSearch(breed, field.value)).slice(0, MAX_SUGGESTION_COUNT);
  return (
    <Column gap="xs">
      <TextField
        {...field}
        label={t('dogs.fields.breed')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
      />
      {suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map((breed) => (
            <Chip key={breed} label={breed} onPress={() => field.onChange(breed)} />
          ))}
        </ChipScroller>
      )}
    </Column>
  );
}
