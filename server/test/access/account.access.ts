import { randomUUID } from 'node:crypto';
import { Passkey } from '../../src/passkeys/passkey.entity.js';
import { type AccessRules, EVERYONE, SIGNED_IN } from './access-rule.js';

const response = { clientDataJSON: 'AA', attestationObject: 'AA', authenticatorData: 'AA', signature: 'AA' };
const credential = { id: 'AA', rawId: 'AA', type: 'public-key', response };

export default {
  createPasskeySignInOptions: { allowed: EVERYONE },
  verifyPasskey: { allowed: EVERYONE, createRequest: () => ({ body: credential }) },
  listPasskeys: { allowed: SIGNED_IN },
  createPasskeyRegistrationOptions: { allowed: SIGNED_IN },
  registerPasskey: { allowed: SIGNED_IN, createRequest: () => ({ body: { name: 'iPhone', credential } }) },
  deletePasskey: {
    allowed: ['handler'],
    createRequest: async ({ server, factories, users }) => {
      const passkey = await factories.insertRecord(Passkey, {
        userId: users.handler.id,
        name: 'iPhone',
        credentialId: randomUUID(),
        publicKey: Buffer.alloc(1),
        signatureCounter: 0,
        createdAt: server.clock.now(),
      });
      return { params: { id: passkey.id } };
    },
  },
  exportAccountData: { allowed: SIGNED_IN, createRequest: () => ({ query: { language: 'en' } }) },
  checkAccountDeletion: { allowed: SIGNED_IN },
  deleteAccount: { allowed: SIGNED_IN },
} satisfies AccessRules;
