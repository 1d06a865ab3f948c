import { createEmailAddress } from '../support/factories.js';
import { type AccessRules, EVERYONE, SIGNED_IN } from './access-rule.js';

export default {
  requestCode: { allowed: EVERYONE, createRequest: () => ({ body: { email: createEmailAddress() } }) },
  verifyCode: { allowed: EVERYONE, createRequest: () => ({ body: { email: createEmailAddress(), code: '123456' } }) },
  revokeSession: { allowed: SIGNED_IN },
  revokeOtherSessions: { allowed: SIGNED_IN },
  reauthenticateSession: { allowed: SIGNED_IN, createRequest: () => ({ body: { code: '123456' } }) },
  getProfile: { allowed: SIGNED_IN },
  updateProfile: { allowed: SIGNED_IN, createRequest: () => ({ body: { name: 'Rui Matos' } }) },
} satisfies AccessRules;
