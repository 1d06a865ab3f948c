import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { useFieldRules } from './use-field-rules';
import { useFormSubmit } from './use-form-submit';

interface ReasonSheetProps {
  title: string;
  /** States the consequence of confirming. */
  message: string;
  confirmLabel: string;
  /** The sheet closes when the returned promise resolves. */
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the reason of a rejection, revocation or cancellation. */
export function ReasonSheet({ title, message, confirmLabel, onConfirm, onClose }: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const form = useForm({ defaultValues: { reason: '' } });
  const { isDirty } = useFormState({ control: form.control });
  const { submit, isSubmitting } = useFormSubmit(form, async ({ reason }) => {
    await onConfirm(reason);
    onClose();
  });
  return (
    <Sheet
      title={title}
      subtitle={message}
      hasChanges={isDirty}
      onClose={onClose}
      footer={
        <Button label={confirmLabel} variant="danger" requiresConnection isLoading={isSubmitting} onPress={submit} />
      }
    >
      <FormField
        control={form.control}
        name="reason"
        rules={rules.longText}
        render={(field) => <TextField {...field} label={t('common.reason')} multiline autoFocus />}
      />
    </Sheet>
  );
}
