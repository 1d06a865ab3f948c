import type { DogHealthRecord, OwnDog } from '@/api/generated';

export function createOwnDog(values: Partial<OwnDog> = {}): OwnDog {
  return {
    id: 'dog-1',
    name: 'Faísca',
    breed: 'Shetland Sheepdog',
    sex: 'F',
    birthDate: '2022-05-01',
    microchip: '941000012345678',
    heightCm: 41,
    sizeCategory: 'M',
    photoUrl: null,
    vaccinationEndDate: null,
    licenseStatus: 'none',
    hasFutureEntries: false,
    isMicrochipLocked: false,
    ...values,
  };
}

export function createHealthRecord(values: Partial<DogHealthRecord> = {}): DogHealthRecord {
  return {
    id: 'record-1',
    dogId: 'dog-1',
    type: 'vaccination',
    date: '2024-02-10',
    validUntil: null,
    endDate: '2025-02-09',
    notes: 'Rabies',
    ...values,
  };
}
