// Browsers have no keychain. The server's content security policy keeps foreign scripts away from localStorage.

export async function readSecret(key: string): Promise<string | null> {
  return localStorage.getItem(key);
}

export async function writeSecret(key: string, value: string): Promise<void> {
  localStorage.setItem(key, value);
}

export async function deleteSecret(key: string): Promise<void> {
  localStorage.removeItem(key);
}
