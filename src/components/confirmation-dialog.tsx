import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { pendingConfirmation } from '@/lib/confirmation';
import { useObservableValue } from '@/lib/observable-value';
import { Button } from './button';
import { ModalFrame } from './modal-frame';

export function ConfirmationDialog(): ReactNode {
  const { t } = useTranslation();
  const request = useObservableValue(pendingConfirmation);
  if (!request) return null;

  function answerRequest(isConfirmed: boolean): void {
    pendingConfirmation.set(null);
    request?.resolve(isConfirmed);
  }
  return (
    <ModalFrame
      isStacked
      title={request.title}
      subtitle={request.message}
      onClose={() => answerRequest(false)}
      footer={
        <>
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => answerRequest(true)}
          />
          <Button
            label={request.cancelLabel ?? t('common.cancel')}
            variant="quiet"
            onPress={() => answerRequest(false)}
          />
        </>
      }
    />
  );
}
