import type { Page } from "@playwright/test";

import { API_URL } from "./environment";

function matchApiPath(pathPattern: RegExp): (url: URL) => boolean {
  return (url) => url.origin === API_URL && pathPattern.test(url.pathname);
}

/** Leaves the matching API requests unanswered, which keeps a screen in its loading state. */
export async function stallRequests(page: Page, pathPattern: RegExp): Promise<void> {
  await page.route(matchApiPath(pathPattern), () => undefined);
}

/** Fails the matching API requests as an unreachable server would. */
export async function failRequests(page: Page, pathPattern: RegExp): Promise<void> {
  await page.route(matchApiPath(pathPattern), (route) => route.abort());
}

/** Answers the matching API requests with `json`. */
export async function fulfillRequests(
  page: Page,
  pathPattern: RegExp,
  json: object,
): Promise<void> {
  await page.route(matchApiPath(pathPattern), (route) => route.fulfill({ json }));
}
