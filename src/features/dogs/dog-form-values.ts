import { formatMicrochip } from '@domain/format-microchip';
import type { TFunction } from 'i18next';
import type { DogSex, NewDog, OwnDog, SizeCategory } from '@/api/generated';
import type { FieldDescription } from '@/features/common/conflict-callout';
import { createFormatter, type Formatter } from '@/i18n/formatter';
import { parseDecimal } from '@/lib/parse-decimal';

export interface DogFormValues {
  /** The URI of the stored or the picked photo, or an empty string. */
  photo: string;
  name: string;
  breed: string;
  sex: DogSex | null;
  birthDate: string;
  microchip: string;
  heightCm: string;
  sizeCategory: SizeCategory | null;
}

export const EMPTY_DOG_FORM: DogFormValues = {
  photo: '',
  name: '',
  breed: '',
  sex: null,
  birthDate: '',
  microchip: '',
  heightCm: '',
  sizeCategory: null,
};

export function toDogFormValues(dog: OwnDog, apiUrl: string, format: Formatter): DogFormValues {
  return {
    photo: dog.photoUrl ? `${apiUrl}${dog.photoUrl}` : '',
    name: dog.name,
    breed: dog.breed,
    sex: dog.sex,
    birthDate: dog.birthDate,
    microchip: formatMicrochip(dog.microchip),
    heightCm: format.number(dog.heightCm),
    sizeCategory: dog.sizeCategory,
  };
}

/** Converts values that have passed the form's rules. */
export function toNewDog({
  name,
  breed,
  sex,
  birthDate,
  microchip,
  heightCm: heightText,
  sizeCategory,
}: DogFormValues): NewDog {
  const heightCm = parseDecimal(heightText);
  if (sex === null || sizeCategory === null || heightCm === null) {
    throw new Error('sex, sizeCategory and heightCm must be validated before conversion.');
  }
  return { name, breed, sex, birthDate, microchip, heightCm, sizeCategory };
}

export function describeDogFields(t: TFunction, dog: OwnDog): Record<keyof DogFormValues, FieldDescription> {
  const format = createFormatter(t);
  return {
    photo: { label: t('dogs.fields.photo'), text: dog.photoUrl ? t('dogs.photo.another') : '' },
    name: { label: t('dogs.fields.name'), text: dog.name },
    breed: { label: t('dogs.fields.breed'), text: dog.breed },
    sex: { label: t('dogs.fields.sex'), text: t(`dogs.sex.${dog.sex}`) },
    birthDate: { label: t('dogs.fields.birthDate'), text: format.date(dog.birthDate) },
    microchip: { label: t('dogs.fields.microchip'), text: formatMicrochip(dog.microchip) },
    heightCm: { label: t('dogs.fields.height'), text: format.number(dog.heightCm) },
    sizeCategory: { label: t('sport.size'), text: t(`sport.sizeCategory.${dog.sizeCategory}`) },
  };
}
