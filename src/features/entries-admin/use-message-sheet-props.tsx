import type { ComponentProps } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSendOrganiserMessageMutation } from '@/api/generated';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import type { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { useFieldRules } from '@/features/common/use-field-rules';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { showToast } from '@/lib/toast';

/** Returns the props of a `Sheet` that sends a message to everyone entered. */
export function useMessageSheetProps(eventId: string, onClose: () => void): ComponentProps<typeof Sheet> {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const [sendMessage] = useSendOrganiserMessageMutation();
  const form = useForm({ defaultValues: { message: '' } });
  const { isDirty } = useFormState({ control: form.control });
  const { submit, isSubmitting } = useFormSubmit(form, async (organiserMessage) => {
    const { recipientCount } = await sendMessage({ id: eventId, organiserMessage }).unwrap();
    onClose();
    showToast({ message: t('entriesAdmin.message.done', { count: recipientCount }) });
  });
  return {
    title: t('entriesAdmin.message.title'),
    subtitle: t('entriesAdmin.message.audience'),
    hasChanges: isDirty,
    onClose,
    footer: (
      <Button
        label={t('entriesAdmin.message.send')}
        icon="send"
        requiresConnection
        isLoading={isSubmitting}
        onPress={submit}
      />
    ),
    children: (
      <FormField
        control={form.control}
        name="message"
        rules={rules.longText}
        render={(field) => <TextField {...field} label={t('entriesAdmin.message.label')} multiline autoFocus />}
      />
    ),
  };
}
