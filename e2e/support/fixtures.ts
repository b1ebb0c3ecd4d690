import { test as base, type BrowserContext, type Page } from "@playwright/test";

import type { Account } from "./accounts";
import { API_URL, APP_URL } from "./environment";

export interface PhoneOptions {
  path?: string;
  language?: "en" | "es";
  /** Further localStorage entries, such as the fake gateways' permission switches. */
  storage?: Record<string, string>;
  /** Runs before the app loads, for example to intercept its requests. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

/** Opens the app in its own browser context, signed in as `account` or, with null, freshly installed. */
export type OpenPhone = (account: Account | null, options?: PhoneOptions) => Promise<Page>;

function buildStorage(account: Account | null, { language = "en", storage }: PhoneOptions) {
  const entries: Record<string, string> = {
    "dev.apiUrl": API_URL,
    preferences: JSON.stringify({ state: { language, theme: "system" }, version: 0 }),
    ...(account && {
      "dev.sessionToken": account.token,
      account: JSON.stringify({
        playerId: account.id,
        isProfileComplete: account.isProfileComplete,
      }),
    }),
    ...storage,
  };
  return Object.entries(entries).map(([name, value]) => ({ name, value }));
}

export const test = base.extend<{ openPhone: OpenPhone }>({
  openPhone: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async (account, options = {}) => {
      const context = await browser.newContext({
        storageState: {
          cookies: [],
          origins: [{ origin: APP_URL, localStorage: buildStorage(account, options) }],
        },
      });
      contexts.push(context);
      // Against a dev server, a source change would otherwise reload the page in mid-test.
      await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
      const page = await context.newPage();
      page.on("pageerror", (error) => uncaughtErrors.push(error));
      await options.beforeLoad?.(page);
      await page.goto(options.path ?? "/");
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    base.expect(uncaughtErrors).toEqual([]);
  },
});

export { expect } from "@playwright/test";
