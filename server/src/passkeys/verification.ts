import type { Configuration } from '../configuration/configuration.js';
import { isDatabaseUnavailable } from '../database/database-errors.js';
import { ProblemException } from '../problems/problem.exception.js';

export function getRelyingPartyId(configuration: Configuration): string {
  return new URL(configuration.APP_URL).hostname;
}

/** Browsers and iOS report the web origin; Android reports a hash of the app's signing certificate. */
export function getExpectedOrigins(configuration: Configuration): string[] {
  const androidOrigins = configuration.ANDROID_CERTIFICATE_FINGERPRINTS.map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return [new URL(configuration.APP_URL).origin, ...androidOrigins];
}

/** Returns a successful verification. SimpleWebAuthn reports a failure as an error or as `verified: false`. */
export async function requireVerification<Result extends { verified: boolean }>(
  verification: Promise<Result>,
): Promise<Result & { verified: true }> {
  const result = await verification.catch((error: Error) => {
    throw isDatabaseUnavailable(error) ? error : new ProblemException('PASSKEY_REJECTED', error.message);
  });
  if (!result.verified) throw new ProblemException('PASSKEY_REJECTED', 'The signature is invalid.');
  return result as Result & { verified: true };
}
