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
  const decisions = [
    { name: 'reject', targets: rejectable, onPress: () => onReject({ entries: rejectable, dogName }) },
    { name: 'accept', targets: acceptable, onPress: () => accept(acceptable) },
    { name: 'reinstate', targets: reinstatable, onPress: () => reinstate(reinstatable) },
  ] as const;

  return decisions.map(({ name, targets, onPress }) => {
    if (targets.length === 0) return null;
    const { icon, color, variant } = BUTTON_STYLES[name];
    const accessibleLabel = t(`entriesAdmin.${name}.dog`, { name: dogName });
    const props = { onPress, isDisabled: isRunning, requiresConnection: true };
    return isCompact ? (
      <IconButton key={name} {...props} icon={icon} color={color} variant="flat" label={accessibleLabel} />
    ) : (
      <Button
        key={name}
        {...props}
        label={t(`entriesAdmin.${name}.label`)}
        aria-label={accessibleLabel}
        variant={variant}
        size="small"
      />
    );
  });
}
