import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ManagedEvent } from '@/api/generated';
import { Button, type ButtonProps } from '@/components/button';
import { useEventActions } from './use-event-actions';

interface CloseEntriesButtonProps extends Pick<ButtonProps, 'size' | 'variant'> {
  event: ManagedEvent;
  onClosed?: () => void;
}

export function CloseEntriesButton({ event, onClosed, ...buttonProps }: CloseEntriesButtonProps): ReactNode {
  const { t } = useTranslation();
  const { closeEntries, isRunning } = useEventActions(event, onClosed);
  return (
    <Button
      {...buttonProps}
      label={t('eventEditor.closeEntries.action')}
      requiresConnection
      isLoading={isRunning}
      onPress={closeEntries}
    />
  );
}
