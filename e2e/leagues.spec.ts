import type { Locator, Page } from "@playwright/test";

import { createLeague, listMembers } from "../packages/api-client/src/generated";
import { createPlayer } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { pressButton } from "./support/league-steps";
import { createLeagueOfFour, logConfirmedMatch, logPendingMatch } from "./support/leagues";

function getStandingsRows(page: Page, rating: number): Locator {
  return page.getByRole("button", { name: `, rating ${rating},` });
}

test("acceptance check 2: a new private league has an 8-character code and an active Season 1", async ({
  openPhone,
}) => {
  const page = await openPhone(await createPlayer("Lucía Ortega"));

  await pressButton(page, "Create a league");
  await page.getByLabel("League name").fill("Thursday Crew");
  await expect(page.getByRole("radio", { name: "Private" })).toBeChecked();
  await pressButton(page, "Create league");

  await expect(page.getByText(/^[A-HJ-NP-Z2-9]{4} [A-HJ-NP-Z2-9]{4}$/)).toBeVisible();
  await pressButton(page, "Go to league");
  await pressButton(page, "Season: Season 1");
  await expect(page.getByRole("radio", { name: "Season 1 Active" })).toBeChecked();
});

test("acceptance check 3: a player who enters the code becomes an active member", async ({
  openPhone,
}) => {
  const [admin, invitee] = await Promise.all([
    createPlayer("Lucía Ortega"),
    createPlayer("Marco Peña"),
  ]);
  const { data: league } = await createLeague({
    client: admin.client,
    body: {
      name: "Thursday Crew",
      visibility: "private",
      category: "open",
      seasonName: "Season 1",
    },
  });
  const page = await openPhone(invitee);

  await pressButton(page, "Join with a code");
  await page.getByLabel("Invite code").fill(league.inviteCode ?? "");
  await pressButton(page, "Join league");
  await page.getByRole("tab", { name: "Members" }).click();

  await expect(page.getByRole("button", { name: "Marco Peña Level 3.5" })).toBeVisible();
  const { data: members } = await listMembers({
    client: admin.client,
    path: { leagueId: league.id },
  });
  expect(members.items.find(({ player }) => player.id === invitee.id)?.status).toBe("active");
});

test("acceptance check 8: a new season starts everyone at 1200 and keeps the old standings", async ({
  openPhone,
}) => {
  const { league, members } = await createLeagueOfFour();
  await logConfirmedMatch({ seasonId: league.activeSeason.id, lineup: members });
  const page = await openPhone(members[0], { path: `/leagues/${league.id}` });

  await pressButton(page, "League settings");
  await page.getByRole("button", { name: "End the season" }).click();
  await pressButton(page, "End season");
  await expect(page.getByText("Season 1 champion")).toBeVisible();
  await pressButton(page, "Go to Season 2");
  await expect(getStandingsRows(page, 1200)).toHaveCount(4);

  await pressButton(page, "Season: Season 2");
  await page.getByRole("radio", { name: "Season 1" }).click();
  await expect(getStandingsRows(page, 1219)).toHaveCount(2);
  await expect(getStandingsRows(page, 1181)).toHaveCount(2);
});

test("open standings update when a result is confirmed on another phone", async ({ openPhone }) => {
  const { league, members } = await createLeagueOfFour();
  const match = await logPendingMatch({ seasonId: league.activeSeason.id, lineup: members });
  const partnerPage = await openPhone(members[1], { path: `/leagues/${league.id}` });
  await expect(getStandingsRows(partnerPage, 1200)).toHaveCount(4);
  const opponentPage = await openPhone(members[2], { path: `/matches/${match.id}` });

  await opponentPage.getByRole("button", { name: /^Confirm/ }).click();

  await expect(getStandingsRows(partnerPage, 1219)).toHaveCount(2);
});

test("an invite link previews the league and joins it", async ({ openPhone }) => {
  const { league } = await createLeagueOfFour();
  const page = await openPhone(await createPlayer("Hugo Marín"), {
    path: `/join/${league.inviteCode}`,
  });
  await expect(page.getByText("Run by Lucía Ortega")).toBeVisible();

  await pressButton(page, "Join league");

  await expect(getStandingsRows(page, 1200)).toHaveCount(5);
});
