import { DogPhoto } from '../../src/dogs/dog-photo.entity.js';
import { createMicrochip } from '../support/factories.js';
import { type AccessRules, EVERYONE, SIGNED_IN } from './access-rule.js';

const healthRecordFields = { type: 'vet_check', date: '2027-02-01' };

export default {
  listDogs: { allowed: SIGNED_IN },
  createDog: {
    allowed: SIGNED_IN,
    createRequest: ({ dog }) => ({ body: { ...dog, microchip: createMicrochip() } }),
  },
  getDog: { allowed: ['handler'], createRequest: ({ dog }) => ({ params: { id: dog.id } }) },
  updateDog: { allowed: ['handler'], createRequest: ({ dog }) => ({ params: { id: dog.id }, body: { name: 'Kira' } }) },
  deleteDog: { allowed: ['handler'], createRequest: ({ dog }) => ({ params: { id: dog.id } }) },
  getPhoto: {
    allowed: EVERYONE,
    createRequest: async ({ dog, factories }) => {
      const photo = await factories.insertRecord(DogPhoto, { dogId: dog.id, jpegData: Buffer.from('jpeg') });
      return { params: { id: photo.id } };
    },
  },
  listHealthRecords: { allowed: ['handler'], createRequest: ({ dog }) => ({ params: { id: dog.id } }) },
  createHealthRecord: {
    allowed: ['handler'],
    createRequest: ({ dog }) => ({ params: { id: dog.id }, body: healthRecordFields }),
  },
  updateHealthRecord: {
    allowed: ['handler'],
    createRequest: ({ vaccination }) => ({ params: { id: vaccination.id }, body: healthRecordFields }),
  },
  deleteHealthRecord: {
    allowed: ['handler'],
    createRequest: ({ vaccination }) => ({ params: { id: vaccination.id } }),
  },
} satisfies AccessRules;
