import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type ManagedEvent, useReopenEntriesMutation } from '@/api/generated';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Sheet } from '@/components/sheet';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { showToast } from '@/lib/toast';
import { ClosingTimeField, EMPTY_CLOSING_TIME, useClosingTimeRule } from './closing-time-field';

export function ReopenEntriesSheet({ event, onClose }: { event: ManagedEvent; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const closingTimeRule = useClosingTimeRule();
  const [reopenEntries] = useReopenEntriesMutation();
  const form = useForm({ defaultValues: { entryCloseLocal: EMPTY_CLOSING_TIME } });
  const { submit, isSubmitting } = useFormSubmit(form, async (entriesReopening) => {
    await reopenEntries({ id: event.id, entriesReopening }).unwrap();
    onClose();
    showToast({ message: t('eventEditor.reopen.done') });
  });

  return (
    <Sheet
      title={t('eventEditor.reopen.title')}
      subtitle={t('eventEditor.reopen.message')}
      onClose={onClose}
      footer={
        <Button label={t('eventEditor.reopen.action')} requiresConnection isLoading={isSubmitting} onPress={submit} />
      }
    >
      <FormField
        control={form.control}
        name="entryCloseLocal"
        rules={closingTimeRule}
        render={(field) => <ClosingTimeField {...field} timeZone={event.timeZone} maximumDate={event.startDate} />}
      />
    </Sheet>
  );
}
