import { z } from 'zod';

const commaSeparatedListSchema = z
  .string()
  .default('')
  .transform((value) =>
    value
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean),
  );

const configurationSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  /** Origin of the web app: the CORS origin, the base of mailed links and the passkey relying party. */
  APP_URL: z.url({ protocol: /^https?$/ }),
  SIGN_IN_CODE_SECRET: z.string().min(32),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
  /** Addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  TRUSTED_PROXIES: commaSeparatedListSchema,
  /** Directory of the web export. When unset, the server serves only the API. */
  WEB_DIRECTORY: z.string().optional(),
  /** `<team id>.<bundle identifier>` values for the apple-app-site-association file. */
  IOS_APP_IDS: commaSeparatedListSchema,
  ANDROID_PACKAGE_NAME: z.string().optional(),
  /** SHA-256 fingerprints of the Android signing certificates, as colon-separated hex. */
  ANDROID_CERTIFICATE_FINGERPRINTS: commaSeparatedListSchema,
});

export type Configuration = z.output<typeof configurationSchema>;

/** Injection token of the validated {@link Configuration}. */
export const CONFIGURATION = Symbol('CONFIGURATION');

export function parseConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const result = configurationSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
