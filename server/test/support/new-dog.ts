import type { NewDog } from '../../src/dogs/dogs.schemas.js';
import { createMicrochip } from './factories.js';

/** Returns a valid body for POST /dogs. */
export function createNewDog(values: Partial<NewDog> = {}): NewDog {
  return {
    name: 'Bóris',
    breed: 'Border Collie',
    sex: 'M',
    birthDate: '2021-09-14',
    microchip: createMicrochip(),
    heightCm: 54,
    sizeCategory: 'L',
    ...values,
  };
}
