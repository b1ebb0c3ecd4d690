import type { Page } from "@playwright/test";

/** Picks the partner and the two opponents in the sheet that Log match opens with. */
export async function pickPlayers(page: Page, names: readonly string[]): Promise<void> {
  for (const name of names) {
    await page.getByRole("checkbox", { name }).click();
  }
}

/** Presses keypad keys. The labels are "6 games" and "6 juegos", so only the digit is matched. */
export async function pressScoreKeys(page: Page, keys: readonly number[]): Promise<void> {
  for (const games of keys) {
    await page.getByRole("button", { name: new RegExp(`^${games} \\w+$`) }).click();
  }
}
