import type { Page } from '@playwright/test';
import type { TestUser } from '../support/accounts';

export interface ScreenContext {
  /** The signed-in account, or null for a visitor. */
  user: TestUser | null;
  /** Returns the text of a translation key in the language being captured. */
  t: (key: string, values?: Record<string, string | number>) => string;
  /** Returns the id of the demo event with this title. */
  findEventId: (title: string) => Promise<string>;
}

/** One screen or sheet of the app, on the demo data. Opening it must change no data. */
export interface ScreenDefinition {
  name: string;
  /** A demo account, or `newcomer` for an account with a profile and nothing else. Omit it for a visitor. */
  account?: 'handler' | 'admin' | 'staff' | 'judge' | 'officer' | 'everyone' | 'newcomer';
  path: string | ((context: ScreenContext) => Promise<string>);
  /** By API path pattern, the fields that replace those of the real response: for a state that the demo data lacks. */
  responseOverrides?: Record<string, object>;
  /** The API path pattern whose requests answer 500. */
  failingPath?: string;
  /** Runs after the screen has loaded, such as to open a sheet. */
  prepare?: (page: Page, context: ScreenContext) => Promise<unknown>;
}
