import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type ManagedEvent, useDuplicateEventMutation } from '@/api/generated';
import { Button } from '@/components/button';
import { DateField } from '@/components/date-field';
import { FormField } from '@/components/form-field';
import { Sheet } from '@/components/sheet';
import { NameField } from '@/features/common/name-field';
import { useFieldRules } from '@/features/common/use-field-rules';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { toCalendarDate } from '@/lib/dates';
import { showToast } from '@/lib/toast';

export function DuplicateEventSheet({ event, onClose }: { event: ManagedEvent; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const [duplicateEvent] = useDuplicateEventMutation();
  const form = useForm({ defaultValues: { title: event.title, startDate: '' } });
  const { isDirty } = useFormState({ control: form.control });
  const { submit, isSubmitting } = useFormSubmit(form, async (eventDuplication) => {
    const draft = await duplicateEvent({ id: event.id, eventDuplication }).unwrap();
    onClose();
    showToast({ message: t('eventEditor.form.created') });
    router.push(`/events/${draft.id}/manage`);
  });

  return (
    <Sheet
      title={t('eventEditor.duplicate.title')}
      subtitle={t('eventEditor.duplicate.message')}
      hasChanges={isDirty}
      onClose={onClose}
      footer={
        <Button label={t('eventEditor.form.create')} requiresConnection isLoading={isSubmitting} onPress={submit} />
      }
    >
      <NameField control={form.control} name="title" label={t('eventEditor.fields.title')} />
      <FormField
        control={form.control}
        name="startDate"
        rules={rules.required}
        render={(field) => (
          <DateField {...field} label={t('eventEditor.fields.startDate')} minimumDate={toCalendarDate(new Date())} />
        )}
      />
    </Sheet>
  );
}
