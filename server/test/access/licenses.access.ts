import type { AccessRules } from './access-rule.js';

export default {
  listDogLicenses: { allowed: ['handler'], createRequest: ({ dog }) => ({ params: { id: dog.id } }) },
  requestLicense: {
    allowed: ['handler'],
    createRequest: ({ dog, federation }) => ({ body: { dogId: dog.id, federationId: federation.id, season: 2028 } }),
  },
  withdrawLicense: { allowed: ['handler'], createRequest: ({ license }) => ({ params: { id: license.id } }) },
  listFederationLicenses: {
    allowed: ['officer'],
    createRequest: ({ federation }) => ({ params: { id: federation.id } }),
  },
  exportFederationLicenses: {
    allowed: ['officer'],
    createRequest: ({ federation }) => ({ params: { id: federation.id }, query: { language: 'en' } }),
  },
  approveLicenses: {
    allowed: ['officer'],
    createRequest: ({ federation, license }) => ({ params: { id: federation.id }, body: { licenseIds: [license.id] } }),
  },
  rejectLicenses: {
    allowed: ['officer'],
    createRequest: ({ federation, license }) => ({
      params: { id: federation.id },
      body: { licenseIds: [license.id], reason: 'Fee unpaid' },
    }),
  },
  amendLicense: {
    allowed: ['officer'],
    createRequest: ({ license }) => ({ params: { id: license.id }, body: { number: '0042', level: 2 } }),
  },
  revokeLicense: {
    allowed: ['officer'],
    createRequest: ({ license }) => ({ params: { id: license.id }, body: { reason: 'Fee unpaid' } }),
  },
} satisfies AccessRules;
