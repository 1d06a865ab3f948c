import { formatSeason } from '@domain/seasons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DogOption, EnteredEvent, TrialOption } from '@/api/generated';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { RemediableBlocker } from './dog-options';
import { useRemedies } from './use-remedies';
import { WarningCallouts } from './warning-callouts';

function PassedCheck({ label }: { label: string }): ReactNode {
  return (
    <Row align="flex-start">
      <Icon name="checkmark-circle" color="success" />
      <Text style={styles.checkLabel}>{label}</Text>
    </Row>
  );
}

interface EligibilityCardProps {
  dog: DogOption;
  federation: EnteredEvent['federation'];
  /** The trials to report on, in order of date. */
  trials: TrialOption[];
}

/** The checks that the dog passes, then its blockers with their remedies, then its warnings. */
export function EligibilityCard({ dog, federation, trials }: EligibilityCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { vaccinationRemedy, createLicenseRemedy } = useRemedies(dog.id, federation);

  const findBlockedTrial = (blocker: RemediableBlocker): TrialOption | undefined =>
    trials.find((trial) => trial.blockers.includes(blocker));
  const unvaccinatedTrial = findBlockedTrial('vaccination_missing');
  const unlicensedTrial = findBlockedTrial('license_missing');
  const isBlockedByPendingLicense = findBlockedTrial('license_pending') !== undefined;
  const isLicenseApproved =
    !unlicensedTrial &&
    !isBlockedByPendingLicense &&
    !trials.some((trial) => trial.warnings.includes('license_pending'));
  const lastTrial = trials.at(-1);
  if (!lastTrial) return null;
  const { vaccinationEndDate, season } = lastTrial;
  const values = {
    name: dog.name,
    federation: federation.shortName,
    season: formatSeason(unlicensedTrial?.season ?? season, federation.seasonStartMonth),
  };

  return (
    <Card style={styles.card}>
      <PassedCheck label={t('entries.checks.size', { size: t(`sport.sizeCategory.${dog.sizeCategory}`) })} />
      {!unvaccinatedTrial && vaccinationEndDate !== null && (
        <PassedCheck label={t('entries.checks.vaccination', { date: format.date(vaccinationEndDate) })} />
      )}
      {isLicenseApproved && <PassedCheck label={t('entries.checks.license', values)} />}
      {unvaccinatedTrial && (
        <Callout
          tone="danger"
          title={t('entries.warning.vaccination_missing.title')}
          message={t('entries.checks.vaccinationMissing', {
            name: dog.name,
            date: format.date(unvaccinatedTrial.date, 'dayLongMonth'),
          })}
          action={vaccinationRemedy}
        />
      )}
      {unlicensedTrial && (
        <Callout
          tone="danger"
          title={t('entries.warning.license_missing.title')}
          message={t(`entries.checks.licenseMissing.${federation.licenseRegime}`, values)}
          action={createLicenseRemedy(unlicensedTrial.season)}
        />
      )}
      {isBlockedByPendingLicense && (
        <Callout
          tone="danger"
          icon="time"
          title={t('entries.warning.license_pending.title')}
          message={t('entries.checks.licensePending', values)}
        />
      )}
      <WarningCallouts dog={dog} federation={federation} entries={trials} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  checkLabel: { flex: 1, fontSize: 14 },
});
