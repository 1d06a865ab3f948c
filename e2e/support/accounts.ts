import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { readSignInCode } from '../../dev/mail-inbox';
import { API_URL, INBOX_URL } from './environment';

export interface TestUser {
  id: string;
  email: string;
  token: string;
}

/** Calls the API as `user`. `route` is a method and a path, such as "POST /dogs". Rejects on an error status. */
export async function callApi(user: Pick<TestUser, 'token'> | null, route: string, body?: object) {
  const [method, path] = route.split(' ');
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      ...(user && { Authorization: `Bearer ${user.token}` }),
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${route} returned ${response.status}: ${text}`);
  return text && JSON.parse(text);
}

export function createEmailAddress() {
  return `${randomUUID().slice(0, 8)}@salto.example`;
}

export async function createSession(email: string): Promise<TestUser> {
  await callApi(null, 'POST /auth/code/request', { email });
  const { token } = await callApi(null, 'POST /auth/code/verify', {
    email,
    code: await readSignInCode(INBOX_URL, email),
  });
  const { id } = await callApi({ token }, 'GET /me');
  return { id, email, token };
}

export async function createUser(name = 'Inês Carvalho') {
  const user = await createSession(createEmailAddress());
  await callApi(user, 'PATCH /me', { name, country: 'PT' });
  return user;
}

/** Stores the session of `user` in the browser, then opens `path`. */
export async function openAs(page: Page, user: TestUser, path: string) {
  await page.addInitScript(({ token, id }) => {
    // Once per user and tab, so that a reload does not undo a sign-out.
    if (sessionStorage.getItem(token)) return;
    sessionStorage.setItem(token, 'stored');
    localStorage.setItem('salto.session', JSON.stringify({ token, userId: id }));
  }, user);
  await page.goto(path);
}

/** Completes the sign-in screen that `page` shows. */
export async function signInWithCode(page: Page, email: string) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Code digit').first().waitFor();
  await page.keyboard.type(await readSignInCode(INBOX_URL, email));
}
