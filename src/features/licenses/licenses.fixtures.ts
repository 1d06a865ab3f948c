import type { FederationProfile, OwnLicense, RegisteredLicense } from '@/api/generated';
import { createOwnDog } from '@/features/dogs/dogs.fixtures';

export const FEDERATION: FederationProfile = {
  id: 'federation-1',
  name: 'Federação de Agility',
  shortName: 'FA',
  country: 'PT',
  timeZone: 'Europe/Lisbon',
  licenseRegime: 'official',
  seasonStartMonth: 1,
  currentSeason: 2027,
  description: '',
  contact: '',
};

const PENDING_LICENSE = {
  id: 'license-1',
  season: 2027,
  number: null,
  level: null,
  status: 'pending',
  reason: null,
  isRevoked: false,
  createdAt: '2027-01-05T10:00:00Z',
  decidedAt: null,
} as const;

export function createOwnLicense(values: Partial<OwnLicense> = {}): OwnLicense {
  return {
    ...PENDING_LICENSE,
    dogId: 'dog-1',
    federation: FEDERATION,
    regime: 'official',
    seasonEndDate: '2027-12-31',
    renewalSeason: null,
    ...values,
  };
}

export function createRegisteredLicense(values: Partial<RegisteredLicense> = {}): RegisteredLicense {
  return {
    ...PENDING_LICENSE,
    dog: createOwnDog(),
    handler: { name: 'Tiago Nunes', email: 'tiago@salto.example' },
    previousLicense: null,
    ...values,
  };
}
