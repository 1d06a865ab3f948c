import type { CatalogueEvent, CatalogueTrial, EventDetail } from '@/api/generated';

export function createCatalogueEvent(values: Partial<CatalogueEvent> = {}): CatalogueEvent {
  return {
    id: 'event-1',
    title: 'Open do Douro',
    startDate: '2099-03-28',
    endDate: '2099-03-29',
    venue: 'Parque Oriental',
    country: 'PT',
    region: 'PT-13',
    timeZone: 'Europe/Lisbon',
    status: 'published',
    isUpcoming: true,
    isSanctioned: true,
    entryClose: '2099-03-20T23:59:00.000Z',
    entryCloseLocal: '2099-03-20T23:59',
    clubId: 'club-1',
    clubName: 'Clube Canino do Douro',
    federationId: 'federation-1',
    federationShortName: 'FAL',
    levels: [1, 2, 3],
    isEntered: false,
    isFollowed: false,
    ...values,
  };
}

export function createCatalogueTrial(values: Partial<CatalogueTrial> = {}): CatalogueTrial {
  return {
    id: 'trial-1',
    date: '2099-03-28',
    discipline: 'agility',
    level: 2,
    sizeCategory: 'M',
    ring: 1,
    startTime: null,
    judgeName: 'Rui Matos',
    entryCount: 11,
    entryLimit: null,
    startListPublished: false,
    resultsPublished: false,
    cancellationReason: null,
    ...values,
  };
}

export function createEventDetail(values: Partial<EventDetail> = {}): EventDetail {
  return {
    ...createCatalogueEvent(),
    description: 'Two grass rings.',
    contact: 'info@douro.example',
    federationName: 'Federação de Agility Lusitana',
    licenseRegime: 'official',
    seasonLabel: '2099',
    cancellationReason: null,
    sanctionRevocationReason: null,
    trials: [createCatalogueTrial()],
    ...values,
  };
}
