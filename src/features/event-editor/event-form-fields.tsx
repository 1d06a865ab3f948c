import { isRegionCode, REGION_TIME_ZONES } from '@domain/regions';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type EventFields, type EventStatus, useListFederationsQuery } from '@/api/generated';
import { DateField } from '@/components/date-field';
import { FormField } from '@/components/form-field';
import { Section } from '@/components/section';
import { SelectField } from '@/components/select-field';
import { TextField } from '@/components/text-field';
import { CountryField, RegionField } from '@/features/common/location-fields';
import { useFieldRules } from '@/features/common/use-field-rules';
import { toCalendarDate } from '@/lib/dates';
import { ClosingTimeField, useClosingTimeRule } from './closing-time-field';
import { FieldPair } from './field-pair';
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
  const rules = useFieldRules();
  const { control } = form;
  const country = useWatch({ control, name: 'country' });

  function changeCountry(newCountry: string): void {
    if (newCountry !== country) form.setValue('region', '', { shouldDirty: true });
    form.setValue('country', newCountry, { shouldDirty: true });
  }

  function changeRegion(region: string): void {
    form.setValue('region', region, { shouldDirty: true, shouldValidate: true });
    if (isRegionCode(region)) form.setValue('timeZone', REGION_TIME_ZONES[region], { shouldDirty: true });
  }

  return (
    <Section title={t('eventEditor.form.where')}>
      <FormField
        control={control}
        name="venue"
        rules={rules.name}
        render={(field) => (
          <TextField
            {...field}
            label={t('eventEditor.fields.venue')}
            icon="location-outline"
            autoCapitalize="words"
            enterKeyHint="done"
          />
        )}
      />
      <FieldPair>
        <FormField
          control={control}
          name="country"
          rules={rules.required}
          render={(field) => <CountryField {...field} onChange={changeCountry} />}
        />
        <FormField
          control={control}
          name="region"
          rules={rules.name}
          render={(field) => <RegionField {...field} country={country} onChange={changeRegion} />}
        />
      </FieldPair>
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
      <FormField
        control={control}
        name="title"
        rules={rules.name}
        render={(field) => (
          <TextField {...field} label={t('eventEditor.fields.title')} autoCapitalize="words" enterKeyHint="done" />
        )}
      />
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
