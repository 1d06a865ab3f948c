import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type EnteredEvent, type OwnParticipant, useUpdateParticipantMutation } from '@/api/generated';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { pickChangedValues } from '@/features/common/pick-changed-values';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { showToast } from '@/lib/toast';
import { ParticipantFields, toParticipantValues } from './participant-fields';

export interface ParticipantSheetProps {
  event: EnteredEvent;
  participant: OwnParticipant;
  onClose: () => void;
}

export function ParticipantSheet({ event, participant, onClose }: ParticipantSheetProps): ReactNode {
  const { t } = useTranslation();
  const [updateParticipant] = useUpdateParticipantMutation();
  const form = useForm({ defaultValues: toParticipantValues(participant) });
  const { isDirty, dirtyFields } = useFormState({ control: form.control });
  const { submit, isSubmitting } = useFormSubmit(form, async (values) => {
    await updateParticipant({
      id: participant.id,
      participantChanges: pickChangedValues(values, dirtyFields),
    }).unwrap();
    onClose();
    showToast({ message: t('common.saved') });
  });
  return (
    <Sheet
      title={participant.dog.name}
      subtitle={event.title}
      hasChanges={isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} requiresConnection isLoading={isSubmitting} onPress={submit} />}
    >
      <ParticipantFields control={form.control} dog={participant.dog} />
    </Sheet>
  );
}
