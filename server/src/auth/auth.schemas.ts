import { z } from 'zod';
import { emailSchema, languageSchema } from '../common/common.schemas.js';
import { removeDigitSeparators } from '../domain/user-text.js';

export const codeRequestSchema = z
  .object({ email: emailSchema, language: languageSchema.default('en') })
  .meta({ id: 'CodeRequest' });
export type CodeRequest = z.output<typeof codeRequestSchema>;

export const codeVerificationSchema = codeRequestSchema
  .extend({
    code: z
      .string()
      .overwrite(removeDigitSeparators)
      .regex(/^\d{6}$/, { error: 'SIGN_IN_CODE_INVALID' }),
  })
  .meta({ id: 'CodeVerification' });
export type CodeVerification = z.output<typeof codeVerificationSchema>;

export const reauthenticationSchema = codeVerificationSchema.pick({ code: true }).meta({ id: 'Reauthentication' });
export type Reauthentication = z.output<typeof reauthenticationSchema>;

export const sessionGrantSchema = z.object({ token: z.string() }).meta({ id: 'SessionGrant' });
export type SessionGrant = z.input<typeof sessionGrantSchema>;
