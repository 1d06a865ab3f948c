import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { type EnteredEvent, useRequestLicenseMutation } from '@/api/generated';
import type { ButtonProps } from '@/components/button';
import { useAction } from '@/features/common/use-action';
import { showToast } from '@/lib/toast';

type Remedy = Pick<ButtonProps, 'label' | 'onPress' | 'isLoading' | 'requiresConnection'>;

interface Remedies {
  vaccinationRemedy: Remedy;
  createLicenseRemedy: (season: number) => Remedy;
}

/** The actions that resolve a missing vaccination or license. The current screen stays mounted and keeps its state. */
export function useRemedies(dogId: string, federation: EnteredEvent['federation']): Remedies {
  const { t } = useTranslation();
  const [requestLicense] = useRequestLicenseMutation();
  const licenseAction = useAction(async (season: number) => {
    await requestLicense({ licenseRequest: { dogId, federationId: federation.id, season } }).unwrap();
    showToast({ message: t('entries.remedy.licenseRequested', { federation: federation.shortName }) });
  });

  return {
    vaccinationRemedy: {
      label: t('entries.remedy.addVaccination'),
      requiresConnection: true,
      onPress: () => router.push(`/dogs/${dogId}/health-record`),
    },
    createLicenseRemedy: (season) => ({
      label: t('entries.remedy.requestLicense'),
      requiresConnection: true,
      isLoading: licenseAction.isRunning,
      onPress: () => licenseAction.run(season),
    }),
  };
}
