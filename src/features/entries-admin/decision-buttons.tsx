import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewEntry } from '@/api/generated';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import type { Rejection } from './rejection-sheet';
import { getDecidableEntries } from './review-rows';
import { useEntryDecisions } from './use-entry-decisions';

const BUTTON_STYLES = {
  reject: { icon: 'close', color: 'textSecondary', variant: 'quiet' },
  accept: { icon: 'checkmark-sharp', color: 'primary', variant: 'text' },
  reinstate: { icon: 'arrow-undo', color: 'primary', variant: 'text' },
} as const;

interface DecisionButtonsProps {
  eventId: string;
  entries: ReviewEntry[];
  dogName: string;
  /** Shows icons instead of labels. */
  isCompact?: boolean;
  onReject: (rejection: Rejection) => void;
}

/** The decisions that apply to `entries`, all of one dog. */
export function DecisionButtons({
  eventId,
  entries,
  dogName,
  isCompact = false,
  onReject,
}: DecisionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { accept, reinstate, isRunning } = useEntryDecisions(eventId);
  const { acceptable, rejectable, reinstatable } = getDecidableEntries(entries);

  function renderButton(decision: keyof typeof BUTTON_STYLES, onPress: () => void): ReactNode {
    const { icon, color, variant } = BUTTON_STYLES[decision];
    const accessibleLabel = t(`entriesAdmin.${decision}.dog`, { name: dogName });
    const props = { onPress, isDisabled: isRunning, requiresConnection: true };
    if (isCompact) return <IconButton {...props} icon={icon} color={color} variant="flat" label={accessibleLabel} />;
    return (
      <Button
        {...props}
        label={t(`entriesAdmin.${decision}.label`)}
        aria-label={accessibleLabel}
        variant={variant}
        size="small"
      />
    );
  }

  return (
    <>
      {rejectable.length > 0 && renderButton('reject', () => onReject({ entries: rejectable, dogName }))}
      {acceptable.length > 0 && renderButton('accept', () => accept(acceptable))}
      {reinstatable.length > 0 && renderButton('reinstate', () => reinstate(reinstatable))}
    </>
  );
}
