import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';

const ACTION_STYLES = {
  reject: { icon: 'close', tone: 'neutral', variant: 'quiet' },
  accept: { icon: 'checkmark-sharp', tone: 'success', variant: 'text' },
  reinstate: { icon: 'arrow-undo', tone: 'primary', variant: 'text' },
} as const;

interface RowActionButtonProps {
  action: keyof typeof ACTION_STYLES;
  label: string;
  /** Names the row's subject, such as "Accept Faísca". */
  accessibleLabel: string;
  /** Shows the action's icon instead of `label`. */
  isCompact: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** A decision on one row of a list of entries or license requests. */
export function RowActionButton({
  action,
  label,
  accessibleLabel,
  isCompact,
  ...buttonProps
}: RowActionButtonProps): ReactNode {
  const { icon, tone, variant } = ACTION_STYLES[action];
  return isCompact ? (
    <IconButton {...buttonProps} requiresConnection icon={icon} tone={tone} variant="flat" label={accessibleLabel} />
  ) : (
    <Button
      {...buttonProps}
      requiresConnection
      label={label}
      aria-label={accessibleLabel}
      variant={variant}
      size="small"
    />
  );
}
