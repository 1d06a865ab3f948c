import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewEntry } from '@/api/generated';
import { RowActionButton } from '@/features/common/row-action-button';
import type { Rejection } from './rejection-sheet';
import { getDecidableEntries } from './review-rows';
import { useEntryDecisions } from './use-entry-decisions';

interface DecisionButtonsProps {
  eventId: string;
  entries: ReviewEntry[];
  dogName: string;
  /** Shows icons instead of labels. */
  isCompact?: boolean;
  onReject: (rejection: Rejection) => void;
  /** Runs an acceptance or a reinstatement. A list passes its double-tap guard. */
  runDecision?: (decide: () => unknown) => void;
}

export function runImmediately(decide: () => unknown): void {
  decide();
}

/** The decisions that apply to `entries`, all of one dog. */
export function DecisionButtons({
  eventId,
  entries,
  dogName,
  isCompact = false,
  onReject,
  runDecision = runImmediately,
}: DecisionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { accept, reinstate, isRunning } = useEntryDecisions(eventId);
  const { acceptable, rejectable, reinstatable } = getDecidableEntries(entries);
  const decisions = [
    { name: 'reject', targets: rejectable, onPress: () => onReject({ entries: rejectable, dogName }) },
    { name: 'accept', targets: acceptable, onPress: () => runDecision(() => accept(acceptable)) },
    { name: 'reinstate', targets: reinstatable, onPress: () => runDecision(() => reinstate(reinstatable)) },
  ] as const;

  return decisions
    .filter(({ targets }) => targets.length > 0)
    .map(({ name, onPress }) => (
      <RowActionButton
        key={name}
        action={name}
        label={t(`entriesAdmin.${name}.label`)}
        accessibleLabel={t(`entriesAdmin.${name}.dog`, { name: dogName })}
        isCompact={isCompact}
        isDisabled={isRunning}
        onPress={onPress}
      />
    ));
}
