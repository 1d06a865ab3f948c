import { formatSeason } from '@domain/seasons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RegisteredLicense } from '@/api/generated';
import { Card } from '@/components/card';
import { Column, Divider, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { DogAvatar } from '@/features/common/dog-avatar';
import { VaccinationBadge } from '@/features/dogs/dog-badges';
import { DogFacts } from '@/features/dogs/dog-facts';
import { formatDogSummary } from '@/features/dogs/dog-summary';
import { FactGrid } from '@/features/dogs/fact-grid';
import { useFormat } from '@/hooks/use-format';
import { LicenseStatusBadge } from './license-status-badge';

export interface LicenseViewProps {
  license: RegisteredLicense;
  seasonStartMonth: number;
}

/** What an officer needs to decide: the dog, its handler and its previous license. */
export function LicenseDetails({ license, seasonStartMonth }: LicenseViewProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { dog, handler, previousLicense, reason } = license;
  const previousLicenseParts = previousLicense && [
    formatSeason(previousLicense.season, seasonStartMonth),
    previousLicense.number && t('licenses.numbered', { number: previousLicense.number }),
    previousLicense.level && t('sport.levelNumber', { level: previousLicense.level }),
  ];
  const facts = [
    { label: t('licenses.details.requested'), value: format.date(license.createdAt) },
    { label: t('dogs.list.vaccinatedUntil'), value: dog.vaccinationEndDate && format.date(dog.vaccinationEndDate) },
    {
      label: t('licenses.details.previous'),
      value: previousLicenseParts?.filter(Boolean).join(' · '),
      isFullWidth: true,
    },
    { label: t('sport.role.handler'), value: `${handler.name}\n${handler.email}`, isFullWidth: true },
    { label: t('common.reason'), value: reason, isFullWidth: true },
  ];
  return (
    <Card>
      <Row gap="md">
        <DogAvatar name={dog.name} photoUrl={dog.photoUrl} size={52} />
        <Column fill gap="xs">
          <Text variant="caption">{formatDogSummary(t, dog)}</Text>
          <Row wrap gap="xs">
            <LicenseStatusBadge license={license} />
            <VaccinationBadge endDate={dog.vaccinationEndDate} />
          </Row>
        </Column>
      </Row>
      <Divider />
      <DogFacts dog={dog} />
      <FactGrid facts={facts} />
    </Card>
  );
}
