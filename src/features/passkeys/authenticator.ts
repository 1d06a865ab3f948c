import { requireOptionalNativeModule } from 'expo';
import type * as PasskeysLibrary from 'react-native-passkeys';
import type {
  PasskeyAssertion,
  PasskeyCreationOptions,
  PasskeyRegistration,
  PasskeyRequestOptions,
} from '@/api/generated';

export type PromptFailure = 'cancelled' | 'alreadyRegistered' | 'noPasskey' | 'unavailable';

type PromptResult<Credential> = { credential: Credential; failure?: never } | { failure: PromptFailure };

/** Browsers report the cause in the error's name; iOS and Android report it in the message. */
const FAILURE_PATTERNS: [PromptFailure, RegExp][] = [
  ['cancelled', /NotAllowedError|AbortError|User ?Cancelled/i],
  ['alreadyRegistered', /InvalidStateError/],
  ['noPasskey', /NoCredentials/],
];

/** Returns null in a build without the native module, such as Expo Go. */
function loadLibrary(): typeof PasskeysLibrary | null {
  if (process.env.EXPO_OS !== 'web' && !requireOptionalNativeModule('ReactNativePasskeys')) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A static import throws without the native module.
  return require('react-native-passkeys');
}

async function showPrompt<Credential>(
  prompt: (library: typeof PasskeysLibrary) => Promise<Credential | null>,
): Promise<PromptResult<Credential>> {
  const library = loadLibrary();
  if (!library) return { failure: 'unavailable' };
  try {
    const credential = await prompt(library);
    return credential ? { credential } : { failure: 'cancelled' };
  } catch (error) {
    const { code, name, message } = error as Error & { code?: unknown };
    const match = FAILURE_PATTERNS.find(([, pattern]) => pattern.test(`${code} ${name} ${message}`));
    return { failure: match?.[0] ?? 'unavailable' };
  }
}

export function isPasskeySupported(): boolean {
  return loadLibrary()?.isSupported() ?? false;
}

export function createPasskey(
  options: PasskeyCreationOptions,
): Promise<PromptResult<PasskeyRegistration['credential']>> {
  return showPrompt((library) => library.create(options));
}

export function getPasskeyAssertion(options: PasskeyRequestOptions): Promise<PromptResult<PasskeyAssertion>> {
  return showPrompt((library) => library.get(options));
}
