import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type FederationSetup, type LicenseRegime, useUpdateFederationMutation } from '@/api/generated';
import { Column } from '@/components/layout';
import { OptionCard } from '@/components/option-card';
import { Section } from '@/components/section';
import { useAction } from '@/features/common/use-action';
import { useIsOffline } from '@/hooks/use-is-offline';
import { requestConfirmation } from '@/lib/confirmation';
import { showToast } from '@/lib/toast';

const REGIMES = [
  { regime: 'official', icon: 'shield-checkmark' },
  { regime: 'informative', icon: 'information-circle' },
] as const;

export function RegimeSection({ federation }: { federation: FederationSetup }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [updateFederation] = useUpdateFederationMutation();

  const regimeChange = useAction(async (licenseRegime: LicenseRegime) => {
    if (licenseRegime === federation.licenseRegime) return;
    const count = federation.pendingLicenseCount;
    const isConfirmed = await requestConfirmation({
      title: t(`federations.regime.${licenseRegime}.confirmTitle`),
      message:
        count === 0
          ? t('federations.regime.consequenceWithoutPending')
          : t('federations.regime.consequence', { count }),
      confirmLabel: t('federations.regime.confirm'),
    });
    if (!isConfirmed) return;
    await updateFederation({ id: federation.id, federationChanges: { licenseRegime } }).unwrap();
    showToast({ message: t('federations.regime.changed') });
  });

  return (
    <Section title={t('federations.regime.title')}>
      <Column gap="sm" role="radiogroup" aria-label={t('federations.regime.title')}>
        {REGIMES.map(({ regime, icon }) => (
          <OptionCard
            key={regime}
            icon={icon}
            label={t(`federations.regime.${regime}.label`)}
            description={t(`federations.regime.${regime}.description`)}
            isSelected={regime === federation.licenseRegime}
            isDisabled={isOffline}
            onPress={() => regimeChange.run(regime)}
          />
        ))}
      </Column>
    </Section>
  );
}
