import { formatMicrochip } from '@domain/format-microchip';
import type { DogSex, NewDog, OwnDog, SizeCategory } from '@/api/generated';
import type { Formatter } from '@/i18n/formatter';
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
