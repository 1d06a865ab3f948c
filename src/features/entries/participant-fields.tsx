import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { OwnParticipant } from '@/api/generated';
import { FormField } from '@/components/form-field';
import { RowGroup } from '@/components/list-row';
import { TextField } from '@/components/text-field';
import { SwitchRow } from '@/components/toggles';
import { useFieldRules } from '@/features/common/use-field-rules';

export interface ParticipantValues {
  handlerName: string;
  note: string;
  isInHeat: boolean;
}

export function toParticipantValues({
  handlerName,
  note,
  isInHeat,
}: Pick<OwnParticipant, keyof ParticipantValues>): ParticipantValues {
  return { handlerName: handlerName ?? '', note, isInHeat };
}

interface ParticipantFieldsProps {
  control: Control<ParticipantValues>;
  dog: Pick<OwnParticipant['dog'], 'name' | 'sex'>;
}

/** The details that all of a dog's entries in one event share. */
export function ParticipantFields({ control, dog }: ParticipantFieldsProps): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  return (
    <>
      {dog.sex === 'F' && (
        <RowGroup>
          <FormField
            control={control}
            name="isInHeat"
            render={({ value, onChange }) => (
              <SwitchRow
                title={t('entries.details.inHeat')}
                subtitle={t('entries.details.inHeatHint')}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </RowGroup>
      )}
      <FormField
        control={control}
        name="handlerName"
        rules={rules.optionalName}
        render={(field) => (
          <TextField
            {...field}
            label={t('entries.details.handlerName')}
            hint={t('entries.details.handlerNameHint', { name: dog.name })}
            icon="person-outline"
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
        )}
      />
      <FormField
        control={control}
        name="note"
        rules={rules.optionalLongText}
        render={(field) => <TextField {...field} label={t('entries.details.note')} multiline />}
      />
    </>
  );
}
