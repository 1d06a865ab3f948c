import { formatMicrochip } from '@domain/format-microchip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnDog } from '@/api/generated';
import { useFormat } from '@/hooks/use-format';
import { FactGrid } from './fact-grid';

export function DogFacts({
  dog,
}: {
  dog: Pick<OwnDog, 'microchip' | 'birthDate' | 'heightCm' | 'sizeCategory'>;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <FactGrid
      facts={[
        { label: t('dogs.fields.microchip'), value: formatMicrochip(dog.microchip), isFullWidth: true },
        { label: t('dogs.fields.birthDate'), value: format.date(dog.birthDate) },
        {
          label: t('dogs.fields.height'),
          value: t('dogs.heightAndSize', { height: format.number(dog.heightCm), size: dog.sizeCategory }),
        },
      ]}
    />
  );
}
