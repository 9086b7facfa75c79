import { randomUUID } from 'node:crypto';

import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { CRASH_REPORT_PREFIX } from '@/dev/adapters/consoleCrashReporter';
import { createApiClient, unwrapResponse, type ApiClient } from '@/services/api/client';
import type { User } from '@/services/api/schema';
import { SESSION_STORAGE_KEY } from '@/services/session/sessionStorageKey';
import type { SavedSession } from '@/store/session';

import { captureScreen } from './captureScreen';
import { enlargeText } from './enlargeText';
import { apiUrl, fontScale } from './environment';

export { expect, unwrapResponse };

export interface AccountOptions {
  /** A seeded user's address; a new user is created when omitted. */
  email?: string;
  isPro?: boolean;
}

export interface Account {
  token: string;
  user: User;
  /** Calls the server as this user, and rejects on any status outside 2xx. */
  api: ApiClient;
}

interface Fixtures {
  /** Calls the server as a guest. */
  api: ApiClient;
  /** Signs `page` in from its next navigation on. */
  signIn: (options?: AccountOptions) => Promise<Account>;
  /** Opens a second phone with its own storage: a guest, or signed in as `account`. */
  openDevice: (account?: Account) => Promise<Page>;
  captureScreen: (name: string, page?: Page) => Promise<void>;
  /** Uncaught errors and recovery screens of every page; the test fails unless this is empty when it ends. */
  pageErrors: Error[];
}

/** Creates a session without signing any page in. */
export async function createAccount(options: AccountOptions = {}): Promise<Account> {
  const { email = `angler-${randomUUID()}@example.com`, isPro } = options;
  const response = await fetch(`${apiUrl}/dev/sessions`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, isPro }),
  });
  if (!response.ok) throw new Error(`POST /dev/sessions for ${email} answered ${response.status}`);

  const { token } = (await response.json()) as { token: string };
  const api = createApiClient({ baseUrl: apiUrl, getToken: () => token });
  return { token, api, user: await unwrapResponse(api.GET('/me')) };
}

/** Switches airplane mode for the device that shows `page`. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.context().setOffline(isOffline);
}

async function storeSession(context: BrowserContext, { token, user }: Account): Promise<void> {
  const session: SavedSession = { token, user, accountId: user.id };
  await context.addInitScript(
    ({ key, value, markerKey }) => {
      // Stored once, so that a reload after sign-out stays signed out.
      if (location.protocol !== 'http:' || localStorage.getItem(markerKey)) return;
      localStorage.setItem(markerKey, 'true');
      localStorage.setItem(key, value);
    },
    { key: SESSION_STORAGE_KEY, value: JSON.stringify(session), markerKey: `stored:${randomUUID()}` },
  );
}

async function prepareContext(context: BrowserContext, errors: Error[]): Promise<void> {
  context.on('weberror', (event) => errors.push(event.error()));
  // An error that the recovery screen catches is only reported, not thrown.
  context.on('console', (message) => {
    if (message.text().startsWith(CRASH_REPORT_PREFIX)) errors.push(new Error(message.text()));
  });
  if (fontScale !== 1) await enlargeText(context, fontScale);
}

export const test = base.extend<Fixtures>({
  api: createApiClient({ baseUrl: apiUrl, getToken: () => null }),

  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      await prepareContext(context, errors);
      await provide(errors);
      expect(errors, 'uncaught errors and recovery screens').toEqual([]);
    },
    { auto: true },
  ],

  signIn: async ({ context }, provide) => {
    await provide(async (options) => {
      const account = await createAccount(options);
      await storeSession(context, account);
      return account;
    });
  },

  openDevice: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (account) => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context, pageErrors);
      if (account) await storeSession(context, account);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  captureScreen: async ({ page }, provide) => {
    await provide((name, capturedPage = page) => captureScreen(capturedPage, name));
  },
});
