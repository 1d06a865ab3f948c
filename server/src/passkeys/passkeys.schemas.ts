import { z } from 'zod';
import { idSchema, instantSchema, nameSchema } from '../common/common.schemas.js';

const encodedBytesSchema = z.string().min(1).max(20_000);
const credentialTypeSchema = z.literal('public-key');
const credentialSchema = z.object({ id: encodedBytesSchema, rawId: encodedBytesSchema, type: credentialTypeSchema });

/** The members of WebAuthn's PublicKeyCredentialCreationOptionsJSON that iOS, Android and browsers all accept. */
export const passkeyCreationOptionsSchema = z
  .object({
    challenge: z.string(),
    rp: z.object({ id: z.string(), name: z.string() }),
    user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
    pubKeyCredParams: z.array(z.object({ type: credentialTypeSchema, alg: z.int() })),
    timeout: z.int(),
    excludeCredentials: z.array(z.object({ type: credentialTypeSchema, id: z.string() })),
    authenticatorSelection: z.object({
      residentKey: z.literal('required'),
      requireResidentKey: z.boolean(),
      userVerification: z.literal('required'),
    }),
  })
  .meta({ id: 'PasskeyCreationOptions' });

export const passkeyRegistrationSchema = z
  .object({
    name: nameSchema,
    credential: credentialSchema.extend({
      response: z.object({ clientDataJSON: encodedBytesSchema, attestationObject: encodedBytesSchema }),
    }),
  })
  .meta({ id: 'PasskeyRegistration' });
export type PasskeyRegistration = z.output<typeof passkeyRegistrationSchema>;

export const passkeyRequestOptionsSchema = z
  .object({ challenge: z.string(), rpId: z.string(), timeout: z.int(), userVerification: z.literal('required') })
  .meta({ id: 'PasskeyRequestOptions' });

export const passkeyAssertionSchema = credentialSchema
  .extend({
    response: z.object({
      clientDataJSON: encodedBytesSchema,
      authenticatorData: encodedBytesSchema,
      signature: encodedBytesSchema,
    }),
  })
  .meta({ id: 'PasskeyAssertion' });
export type PasskeyAssertion = z.output<typeof passkeyAssertionSchema>;

const passkeySchema = z
  .object({ id: idSchema, name: z.string(), createdAt: instantSchema, lastUsedAt: instantSchema.nullable() })
  .meta({ id: 'Passkey' });

export const passkeyListSchema = z.object({ items: z.array(passkeySchema) }).meta({ id: 'PasskeyList' });
export type PasskeyList = z.input<typeof passkeyListSchema>;
