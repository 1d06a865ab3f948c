import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EligibilityWarning, EnteredEvent, OwnEntry } from '@/api/generated';
import { Callout } from '@/components/callout';
import { collectWarnings, getWarningTone } from './entry-badges';
import { useRemedies } from './use-remedies';

interface WarningCalloutsProps {
  dog: { id: string; name: string };
  federation: EnteredEvent['federation'];
  /** Stored entries, or the trials ticked in the form. */
  entries: Pick<OwnEntry, 'warnings' | 'season'>[];
}

/** Explains each warning once, with its remedy where it has one. */
export function WarningCallouts({ dog, federation, entries }: WarningCalloutsProps): ReactNode {
  const { t } = useTranslation();
  const { vaccinationRemedy, createLicenseRemedy } = useRemedies(dog.id, federation);
  const unlicensedEntry = entries.find((entry) => entry.warnings.includes('license_missing'));
  const remedies: Partial<Record<EligibilityWarning, typeof vaccinationRemedy>> = {
    vaccination_missing: vaccinationRemedy,
    license_missing: unlicensedEntry && createLicenseRemedy(unlicensedEntry.season),
  };

  return collectWarnings(entries).map((warning) => (
    <Callout
      key={warning}
      tone={getWarningTone(warning)}
      title={t(`entries.warning.${warning}.title`)}
      message={t(`entries.warning.${warning}.message`, { name: dog.name, federation: federation.shortName })}
      action={remedies[warning]}
    />
  ));
}
