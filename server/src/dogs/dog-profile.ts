import type { DogProfile } from './dogs.schemas.js';
import type { ActiveDog } from './own-dog.js';
import { getPhotoUrl } from './photo-url.js';

export function toDogProfile(dog: ActiveDog, vaccinationEndDates: Map<string, string>): DogProfile {
  return {
    id: dog.id,
    name: dog.name,
    breed: dog.breed,
    sex: dog.sex,
    birthDate: dog.birthDate,
    microchip: dog.microchip,
    heightCm: dog.heightCm,
    sizeCategory: dog.sizeCategory,
    photoUrl: getPhotoUrl(dog),
    vaccinationEndDate: vaccinationEndDates.get(dog.id) ?? null,
  };
}
