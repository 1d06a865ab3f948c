import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSendOrganiserMessageMutation } from '@/api/generated';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { useFieldRules } from '@/features/common/use-field-rules';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { showToast } from '@/lib/toast';

export function MessageSheet({ eventId, onClose }: { eventId: string; onClose: () => void }): ReactNode {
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
  return (
    <Sheet
      title={t('entriesAdmin.message.title')}
      subtitle={t('entriesAdmin.message.audience')}
      hasChanges={isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('entriesAdmin.message.send')}
          icon="send"
          requiresConnection
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormField
        control={form.control}
        name="message"
        rules={rules.longText}
        render={(field) => <TextField {...field} label={t('entriesAdmin.message.label')} multiline autoFocus />}
      />
    </Sheet>
  );
}
