import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EligibilityWarning, EntryStatus, OwnEntry } from '@/api/generated';
import { Badge } from '@/components/badge';
import type { Tone } from '@/constants/theme';

type EntryState = Pick<OwnEntry, 'status' | 'waitlistPosition'>;

const STATUS_TONES: Record<EntryStatus, Tone> = {
  submitted: 'info',
  accepted: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
};

/** The warnings that would have blocked the entry had they applied at submission. */
const SEVERE_WARNINGS: readonly EligibilityWarning[] = ['size_mismatch', 'vaccination_missing', 'license_missing'];

export function formatEntryStatus(t: TFunction, { status, waitlistPosition }: EntryState): string {
  return waitlistPosition === null
    ? t(`entries.status.${status}`)
    : t('entries.waitlistPosition', { position: waitlistPosition });
}

export function getEntryStatusTone({ status, waitlistPosition }: EntryState): Tone {
  return waitlistPosition === null ? STATUS_TONES[status] : 'warning';
}

export function EntryStatusBadge({ entry }: { entry: EntryState }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={formatEntryStatus(t, entry)} tone={getEntryStatusTone(entry)} />;
}

export function getWarningTone(warning: EligibilityWarning): Tone {
  return SEVERE_WARNINGS.includes(warning) ? 'danger' : 'warning';
}

export function WarningBadge({ warning }: { warning: EligibilityWarning }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`entries.warning.${warning}.title`)} tone={getWarningTone(warning)} />;
}

/** Returns each warning of `entries` once. */
export function collectWarnings(entries: { warnings: EligibilityWarning[] }[]): EligibilityWarning[] {
  return [...new Set(entries.flatMap((entry) => entry.warnings))];
}
