import { readFile } from "node:fs/promises";

import type { Download, Page } from "@playwright/test";

import { createPlayer } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { chooseFile, importSeasonFile, SEASON_FILE } from "./support/imports";
import { pressButton } from "./support/league-steps";
import { createLeagueOfFour } from "./support/leagues";

async function downloadSharedFile(page: Page, buttonName: RegExp): Promise<Download> {
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: buttonName }).click();
  return download;
}

test("a new player claims their imported guest, and the standings keep that history", async ({
  openPhone,
}) => {
  const { league, members } = await createLeagueOfFour();
  const adminPage = await openPhone(members[0], { path: `/leagues/${league.id}` });

  await test.step("the admin imports a past season and merges a nickname", async () => {
    await pressButton(adminPage, "League settings");
    await adminPage.getByRole("button", { name: "Import results" }).click();
    await chooseFile(adminPage, "Choose a file", SEASON_FILE);
    await adminPage.getByRole("button", { name: /^Players/ }).click();
    await adminPage.getByRole("button", { name: /^Antonio/ }).click();
    await adminPage.getByRole("radio", { name: "Toni New guest" }).click();
    await expect(adminPage.getByText("Guest: Toni")).toBeVisible();
    await pressButton(adminPage, "Done");
    await adminPage.getByRole("radio", { name: "A new past season" }).click();
    await pressButton(adminPage, "Import 8 matches");
    await pressButton(adminPage, "See the standings");
  });
  const record = "rating 1272, played 6, won 5";
  await expect(adminPage.getByRole("button", { name: `Number 1, Toni, ${record}` })).toBeVisible();

  const newPlayerPage = await openPhone(await createPlayer("Antonio Gil"), {
    path: `/join/${league.inviteCode}`,
  });
  await test.step("the new player joins by link and claims the guest", async () => {
    await expect(newPlayerPage.getByText("Run by Lucía Ortega")).toBeVisible();
    await pressButton(newPlayerPage, "Join league");
    await pressButton(newPlayerPage, "Find my name");
    await pressButton(newPlayerPage, "That’s me: Toni");
    await pressButton(newPlayerPage, "Yes, that’s me");
    await expect(newPlayerPage.getByText("Requested", { exact: true })).toBeVisible();
    await pressButton(newPlayerPage, "Back");
  });

  await test.step("the admin approves from the notification", async () => {
    await adminPage.goto("/notifications");
    await adminPage
      .getByRole("button", { name: /Antonio Gil asked for a guest’s results/ })
      .click();
    await pressButton(adminPage, "Approve");
    await pressButton(adminPage, "Move the results");
    await expect(adminPage.getByText("The results now belong to Antonio Gil")).toBeVisible();
  });

  await pressButton(newPlayerPage, "Season: Season 1");
  await newPlayerPage.getByRole("radio", { name: "2025" }).click();
  await expect(
    newPlayerPage.getByRole("button", { name: `Number 1, Antonio Gil, ${record}` }),
  ).toBeVisible();
  await expect(newPlayerPage.getByRole("button", { name: ", Toni," })).toHaveCount(0);
});

test("importing a season's own export adds nothing", async ({ openPhone }) => {
  const testLeague = await createLeagueOfFour();
  await importSeasonFile(testLeague);
  const page = await openPhone(testLeague.members[0], {
    path: `/leagues/${testLeague.league.id}/settings`,
  });
  await pressButton(page, "Export a season");
  const download = await downloadSharedFile(page, /^Matches/);
  await pressButton(page, "Close");

  await page.getByRole("button", { name: "Import results" }).click();
  await chooseFile(page, "Choose a file", await download.path());

  expect(download.suggestedFilename()).toBe("thursday-crew-season-1-matches.csv");
  await expect(page.getByText("The league already has every valid match")).toBeVisible();
  await expect(page.getByRole("button", { name: "Import", exact: true })).toBeDisabled();
});

test("the standings are shared as a PNG image", async ({ openPhone }) => {
  const testLeague = await createLeagueOfFour();
  await importSeasonFile(testLeague);
  const page = await openPhone(testLeague.members[0], { path: `/leagues/${testLeague.league.id}` });

  await pressButton(page, "Share the standings");
  const download = await downloadSharedFile(page, /^Share image/);

  const image = await readFile(await download.path());
  expect(image.toString("ascii", 1, 4)).toBe("PNG");
});
