import type { Page } from "@playwright/test";

import {
  disputeMatch,
  getPlayer,
  getStandings,
  listOwnMatches,
} from "../packages/api-client/src/generated";
import type { Account } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { pressButton } from "./support/league-steps";
import { createLeagueOfFour, logPendingMatch } from "./support/leagues";
import { pickPlayers, pressScoreKeys } from "./support/log-match";

const OTHER_PLAYERS = ["Marco Peña", "Sara Núñez", "Diego Ríos"];

/** Enters 6-3 6-4 in an open Log match form and saves it. */
async function saveStraightSets(page: Page): Promise<void> {
  await pickPlayers(page, OTHER_PLAYERS);
  await pressScoreKeys(page, [6, 3, 6, 4]);
  await pressButton(page, "Review result");
  await pressButton(page, "Save result");
}

async function getGlobalRating({ id, client }: Account): Promise<number> {
  return (await getPlayer({ client, path: { playerId: id } })).data.globalRating;
}

async function countResults({ client }: Account): Promise<number> {
  return (await listOwnMatches({ client })).data.items.length;
}

test("a two-set match takes ten taps from Home", async ({ openPhone }) => {
  const { members } = await createLeagueOfFour();
  const page = await openPhone(members[0]);
  const tapNames = [
    "Log match",
    ...OTHER_PLAYERS,
    "6 games",
    "3 games",
    "6 games",
    "4 games",
    "Review result",
    "Save result",
  ];

  for (const name of tapNames) {
    await page.getByLabel(name, { exact: true }).click();
  }

  expect(tapNames).toHaveLength(10);
  await expect(page.getByText(/^Thursday Crew · Today/)).toBeVisible();
});

test("acceptance check 4: a confirmed 6-3 6-4 moves every scope by 19", async ({ openPhone }) => {
  const { members } = await createLeagueOfFour();
  const logger = await openPhone(members[0]);
  await pressButton(logger, "Log match");
  await saveStraightSets(logger);
  await expect(logger.getByText("If confirmed")).toBeVisible();

  await pressButton(await openPhone(members[2]), "Confirm");

  await expect(logger.getByRole("heading", { name: "Rating changes" })).toBeVisible();
  for (const name of ["Lucía Ortega", "Marco Peña"]) {
    await expect(logger.getByLabel(`${name}: Global +19, Open +19, Season +19`)).toBeVisible();
  }
  for (const name of ["Sara Núñez", "Diego Ríos"]) {
    await expect(logger.getByLabel(`${name}: Global −19, Open −19, Season −19`)).toBeVisible();
  }
});

test("acceptance check 5: a set of 6-5 blocks saving", async ({ openPhone }) => {
  const { members } = await createLeagueOfFour();
  const page = await openPhone(members[0], { path: "/matches/log" });
  await pickPlayers(page, OTHER_PLAYERS);

  await pressScoreKeys(page, [6, 5]);
  await pressButton(page, "Review result");

  await expect(page.getByText("6-5 isn’t a valid set")).toBeVisible();
  await expect(page.getByRole("button", { name: "Save result" })).toBeHidden();
});

test("acceptance check 6: a dispute changes the status and no rating", async ({ openPhone }) => {
  const { league, members } = await createLeagueOfFour();
  const match = await logPendingMatch({ seasonId: league.activeSeason.id, lineup: members });
  const opponent = await openPhone(members[2], { path: `/matches/${match.id}` });

  await pressButton(opponent, "Dispute");
  await pressButton(opponent, "Dispute result");

  await expect(opponent.getByText("You disputed this result")).toBeVisible();
  const logger = await openPhone(members[0]);
  await expect(logger.getByText("Disputed", { exact: true })).toBeVisible();
  expect(await Promise.all(members.map(getGlobalRating))).toEqual([1200, 1200, 1200, 1200]);
});

test("acceptance check 7: a friendly moves the global rating and not the standings", async ({
  openPhone,
}) => {
  const { league, members } = await createLeagueOfFour();
  const logger = await openPhone(members[0], { path: "/matches/log" });
  await logger.getByRole("dialog").getByRole("radio", { name: "Friendly" }).click();
  await saveStraightSets(logger);
  await expect(logger.getByText("If confirmed")).toBeVisible();

  await pressButton(await openPhone(members[2]), "Confirm");

  await expect(logger.getByLabel("Your global rating went from 1200 to 1219")).toBeVisible();
  const { data: standings } = await getStandings({
    client: members[0].client,
    path: { seasonId: league.activeSeason.id },
  });
  expect(standings.items).toMatchObject(members.map(() => ({ rating: 1200, played: 0 })));
});

test("acceptance check 10: a match logged offline is queued, then pending", async ({
  openPhone,
}) => {
  const { members } = await createLeagueOfFour();
  let prefetch: Promise<unknown> | undefined;
  const page = await openPhone(members[0], {
    beforeLoad: async (newPage) => {
      prefetch = newPage.waitForEvent(
        "requestfinished",
        (request) => request.method() === "GET" && request.url().endsWith("/match-options"),
      );
    },
  });
  await prefetch;
  await expect(page.getByText("Thursday Crew")).toBeVisible();
  await page.context().setOffline(true);

  await pressButton(page, "Log match");
  await saveStraightSets(page);
  await expect(page.getByText("Queued", { exact: true })).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByText("Pending", { exact: true })).toBeVisible();
  await expect(page.getByText("Queued", { exact: true })).toBeHidden();
});

test("a response lost after commit stores the result once", async ({ openPhone }) => {
  const { members } = await createLeagueOfFour();
  const page = await openPhone(members[0]);
  await pressButton(page, "Log match");
  await page.route(
    (url) => url.pathname === "/matches",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await saveStraightSets(page);

  await expect(page.getByText("Your queued result was sent")).toBeVisible();
  expect(await countResults(members[0])).toBe(1);
});

test("the logger corrects a disputed result, which is pending again", async ({ openPhone }) => {
  const { league, members } = await createLeagueOfFour();
  const match = await logPendingMatch({ seasonId: league.activeSeason.id, lineup: members });
  await disputeMatch({
    client: members[2].client,
    path: { matchId: match.id },
    body: { revision: match.revision },
  });
  const page = await openPhone(members[0]);

  await pressButton(page, "Edit and resubmit");
  await pressScoreKeys(page, [7, 5]);
  await pressButton(page, "Review result");
  await pressButton(page, "Send again");

  await expect(page.getByText("If confirmed")).toBeVisible();
  await expect(page.getByRole("img", { name: "Diego Ríos, 7-5 6-4" })).toBeVisible();
});
