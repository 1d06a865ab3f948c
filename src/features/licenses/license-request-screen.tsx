import { listRequestableSeasons } from '@domain/licenses';
import { formatSeason } from '@domain/seasons';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type FederationProfile,
  type OwnDog,
  useListDogLicensesQuery,
  useListDogsQuery,
  useListFederationsQuery,
  useRequestLicenseMutation,
} from '@/api/generated';
import { Button } from '@/components/button';
import { RadioChipField } from '@/components/chip-fields';
import { EmptyState } from '@/components/empty-state';
import { FieldFrame } from '@/components/field-frame';
import { OptionCardField } from '@/components/option-card-field';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { QueryScreen } from '@/features/common/query-view';
import { useAction } from '@/features/common/use-action';
import { DogPicker } from '@/features/entries/dog-picker';
import { useFormat } from '@/hooks/use-format';
import { useProfile } from '@/hooks/use-profile';
import { navigateBack } from '@/lib/navigate-back';
import { showToast } from '@/lib/toast';
import { LicenseCard } from './license-card';

interface LicenseChoice {
  dogId?: string;
  federationId?: string;
  season?: number;
}

interface LicenseRequestFormProps {
  dogs: [OwnDog, ...OwnDog[]];
  federations: [FederationProfile, ...FederationProfile[]];
  initialChoice: LicenseChoice;
}

function hasItems<Item>(items: Item[]): items is [Item, ...Item[]] {
  return items.length > 0;
}

function LicenseRequestForm({ dogs, federations, initialChoice }: LicenseRequestFormProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const profile = useProfile();
  const [requestLicense] = useRequestLicenseMutation();
  const [choice, setChoice] = useState(initialChoice);

  const dog = dogs.find(({ id }) => id === choice.dogId) ?? dogs[0];
  const federation =
    federations.find(({ id }) => id === choice.federationId) ??
    federations.find(({ country }) => country === profile?.country) ??
    federations[0];
  const licenses = useListDogLicensesQuery({ id: dog.id }).currentData?.items ?? [];
  const heldSeasons = licenses
    .filter((license) => license.federation.id === federation.id && ['pending', 'approved'].includes(license.status))
    .map((license) => license.season);
  const seasons = listRequestableSeasons(federation.currentSeason);
  const season =
    seasons.find((candidate) => candidate === choice.season) ??
    seasons.find((candidate) => !heldSeasons.includes(candidate)) ??
    federation.currentSeason;
  const isSeasonHeld = heldSeasons.includes(season);

  const submission = useAction(async () => {
    // Fixing the season makes a retry after a lost response repeat this request, not request the following season.
    setChoice({ ...choice, season });
    await requestLicense({ licenseRequest: { dogId: dog.id, federationId: federation.id, season } }).unwrap();
    showToast({ message: t('licenses.request.sent', { federation: federation.shortName }) });
    navigateBack(`/dogs/${dog.id}?tab=licenses`);
  });

  return (
    <Screen
      backIcon="close"
      eyebrow={dog.name}
      title={t('licenses.request.title')}
      footer={
        <Button
          label={t('licenses.request.submit')}
          requiresConnection
          isDisabled={isSeasonHeld}
          isLoading={submission.isRunning}
          onPress={submission.run}
        />
      }
    >
      <DogPicker dogs={dogs} value={dog.id} onChange={(dogId) => setChoice({ ...choice, dogId })} />
      <OptionCardField
        label={t('sport.federation')}
        options={federations.map(({ id, name, shortName, country }) => ({
          value: id,
          label: name,
          description: `${shortName} · ${format.country(country)}`,
        }))}
        value={federation.id}
        onChange={(federationId) => setChoice({ dogId: dog.id, federationId })}
      />
      <RadioChipField
        label={t('sport.season')}
        options={seasons.map((value) => ({ value, label: formatSeason(value, federation.seasonStartMonth) }))}
        value={season}
        onChange={(value) => setChoice({ ...choice, season: value })}
        error={isSeasonHeld ? t('problems.LICENSE_ALREADY_REQUESTED') : undefined}
      />
      <FieldFrame label={t('licenses.request.whilePending')}>
        <LicenseCard
          isPreview
          license={{ federation, season, number: null, level: null }}
          dog={dog}
          note={t(`licenses.regimes.${federation.licenseRegime}`)}
        />
      </FieldFrame>
      <Text variant="caption">{t('licenses.request.privacy', { federation: federation.shortName })}</Text>
    </Screen>
  );
}

export function LicenseRequestScreen({ initialChoice }: { initialChoice: LicenseChoice }): ReactNode {
  const { t } = useTranslation();
  const dogsQuery = useListDogsQuery();
  const federationsQuery = useListFederationsQuery();
  const frame = { backIcon: 'close', title: t('licenses.request.title') } as const;

  function renderContent(dogs: OwnDog[], federations: FederationProfile[]): ReactNode {
    if (!hasItems(dogs)) {
      const action = { label: t('dogs.addDog'), requiresConnection: true, onPress: () => router.push('/dogs/new') };
      return (
        <Screen {...frame}>
          <EmptyState
            icon="paw"
            title={t('dogs.list.emptyTitle')}
            message={t('licenses.request.noDogs')}
            action={action}
          />
        </Screen>
      );
    }
    if (!hasItems(federations)) {
      const action = { label: t('common.goBack'), onPress: () => navigateBack('/dogs') };
      return (
        <Screen {...frame}>
          <EmptyState
            icon="ribbon"
            title={t('licenses.request.noFederationsTitle')}
            message={t('licenses.request.noFederationsMessage')}
            action={action}
          />
        </Screen>
      );
    }
    return <LicenseRequestForm dogs={dogs} federations={federations} initialChoice={initialChoice} />;
  }
  return (
    <QueryScreen {...frame} query={dogsQuery} skeleton="rows">
      {(dogs) => (
        <QueryScreen {...frame} query={federationsQuery} skeleton="rows">
          {(federations) => renderContent(dogs.items, federations.items)}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
