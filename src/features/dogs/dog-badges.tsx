import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnDog } from '@/api/generated';
import { Badge } from '@/components/badge';
import { Row } from '@/components/layout';
import { getVaccinationStatus, VACCINATION_TONES } from './vaccination-status';

const LICENSE_TONES = { approved: 'success', pending: 'warning', none: 'neutral' } as const;

export function VaccinationBadge({ endDate }: { endDate: string | null }): ReactNode {
  const { t } = useTranslation();
  const status = getVaccinationStatus(endDate);
  return <Badge label={t(`dogs.vaccinationStatus.${status}`)} tone={VACCINATION_TONES[status]} />;
}

export function DogBadges({ dog }: { dog: OwnDog }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      <Badge label={t(`sport.sizeCategory.${dog.sizeCategory}`)} tone="primary" />
      <VaccinationBadge endDate={dog.vaccinationEndDate} />
      <Badge label={t(`dogs.licenseStatus.${dog.licenseStatus}`)} tone={LICENSE_TONES[dog.licenseStatus]} />
    </Row>
  );
}
