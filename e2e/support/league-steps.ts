import type { Page } from "@playwright/test";

import { getHome, type LeagueSummary } from "../../packages/api-client/src/generated";
import type { Account } from "./accounts";

/** Presses the topmost button with exactly this name: an open dialog comes last in the page. */
export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name, exact: true }).last().click();
}

export async function findOwnLeague(
  { client, name }: Account,
  leagueName: string,
): Promise<LeagueSummary> {
  const { data } = await getHome({ client });
  const league = data.leagues.find((candidate) => candidate.name === leagueName);
  if (league === undefined) {
    throw new Error(`${name} has no league with leagueName "${leagueName}".`);
  }
  return league;
}
