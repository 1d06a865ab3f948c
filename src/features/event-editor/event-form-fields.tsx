import { isRegionCode, REGION_TIME_ZONES } from '@domain/regions';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { FormProvider, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type EventFields, type EventStatus, useListFederationsQuery } from '@/api/generated';
import { DateField } from '@/components/date-field';
import { FieldPair } from '@/components/field-pair';
import { FormField } from '@/components/form-field';
import { Section } from '@/components/section';
import { SelectField } from '@/components/select-field';
import { TextField } from '@/components/text-field';
import { CountryRegionFields } from '@/features/common/location-fields';
import { NameField } from '@/features/common/name-field';
import { useFieldRules } from '@/features/common/use-field-rules';
import { toCalendarDate } from '@/lib/dates';
import { ClosingTimeField, useClosingTimeRule } from './closing-time-field';
import { TimeZoneField } from './time-zone-field';

interface EventFormFieldsProps {
  form: UseFormReturn<EventFields>;
  status: EventStatus;
}

function ScheduleFields({ form, status }: EventFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const closingTimeRule = useClosingTimeRule();
  const { control } = form;
  const [startDate, timeZone] = useWatch({ control, name: ['startDate', 'timeZone'] });
  const isClosingLocked = status !== 'draft' && status !== 'published';

  /** The last day follows the first, so that the event keeps its length. */
  function changeStartDate(newStartDate: string): void {
    const { endDate } = form.getValues();
    const dayOffset = startDate && endDate ? differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) : 0;
    form.setValue('startDate', newStartDate, { shouldDirty: true, shouldValidate: true });
    if (newStartDate)
      form.setValue('endDate', toCalendarDate(addDays(parseISO(newStartDate), dayOffset)), {
        shouldDirty: true,
        shouldValidate: true,
      });
  }

  return (
    <Section title={t('eventEditor.form.when')}>
      <FieldPair>
        <FormField
          control={control}
          name="startDate"
          rules={rules.required}
          render={(field) => (
            <DateField {...field} onChange={changeStartDate} label={t('eventEditor.fields.startDate')} />
          )}
        />
        <FormField
          control={control}
          name="endDate"
          rules={rules.required}
          render={(field) => (
            <DateField {...field} label={t('eventEditor.fields.endDate')} minimumDate={startDate || undefined} />
          )}
        />
      </FieldPair>
      <FormField
        control={control}
        name="entryCloseLocal"
        rules={closingTimeRule}
        render={(field) => (
          <ClosingTimeField
            {...field}
            timeZone={timeZone}
            maximumDate={startDate || undefined}
            isDisabled={isClosingLocked}
            hint={isClosingLocked ? t('problems.ENTRY_CLOSE_LOCKED') : undefined}
          />
        )}
      />
    </Section>
  );
}

function LocationFields({ form }: Pick<EventFormFieldsProps, 'form'>): ReactNode {
  const { t } = useTranslation();
  const { control } = form;

  function suggestTimeZone(region: string): void {
    if (isRegionCode(region)) form.setValue('timeZone', REGION_TIME_ZONES[region], { shouldDirty: true });
  }

  return (
    <Section title={t('eventEditor.form.where')}>
      <NameField control={control} name="venue" label={t('eventEditor.fields.venue')} icon="location-outline" />
      <FormProvider {...form}>
        <CountryRegionFields onRegionChange={suggestTimeZone} />
      </FormProvider>
      <FormField control={control} name="timeZone" render={(field) => <TimeZoneField {...field} />} />
    </Section>
  );
}

export function EventFormFields({ form, status }: EventFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const { control } = form;
  const federations = useListFederationsQuery().data?.items ?? [];
  const federationOptions = federations.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      <NameField control={control} name="title" label={t('eventEditor.fields.title')} />
      <FormField
        control={control}
        name="federationId"
        rules={rules.required}
        render={(field) => (
          <SelectField
            {...field}
            label={t('sport.federation')}
            options={federationOptions}
            isDisabled={status !== 'draft'}
          />
        )}
      />
      <ScheduleFields form={form} status={status} />
      <LocationFields form={form} />
      <Section title={t('eventEditor.form.forHandlers')}>
        <FormField
          control={control}
          name="description"
          rules={rules.optionalLongText}
          render={(field) => (
            <TextField
              {...field}
              label={t('eventEditor.fields.description')}
              hint={t('eventEditor.form.descriptionHint')}
              multiline
            />
          )}
        />
        <FormField
          control={control}
          name="contact"
          rules={rules.optionalName}
          render={(field) => (
            <TextField
              {...field}
              label={t('eventEditor.fields.contact')}
              hint={t('eventEditor.form.contactHint')}
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="done"
            />
          )}
        />
      </Section>
    </>
  );
}
