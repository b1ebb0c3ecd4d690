import { randomUUID } from "node:crypto";

import { createPlayer } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { pressButton } from "./support/league-steps";
import { createLeagueOfFour, logConfirmedMatch } from "./support/leagues";

test("acceptance check 12: three shared wins make a partner the best partner", async ({
  openPhone,
}) => {
  const { league, members } = await createLeagueOfFour();
  const logSharedWin = () =>
    logConfirmedMatch({ seasonId: league.activeSeason.id, lineup: members });
  await logSharedWin();
  await logSharedWin();
  const page = await openPhone(members[0], { path: "/profile" });
  await expect(page.getByText(/^Best partner\s*Not enough matches yet$/)).toBeVisible();

  await logSharedWin();

  await expect(
    page.getByRole("button", { name: "Best partner Marco Peña 100% of 3" }),
  ).toBeVisible();
});

test("a friend request is answered on the other phone, and both list the friendship", async ({
  openPhone,
}) => {
  // Other tests' players share this database, so the searched name is unique.
  const surname = randomUUID().slice(0, 8);
  const [lucia, hugo] = await Promise.all([
    createPlayer("Lucía Ortega"),
    createPlayer(`Hugo ${surname}`),
  ]);
  const sender = await openPhone(lucia, { path: "/friends" });
  const addressee = await openPhone(hugo);
  await expect(addressee.getByRole("heading", { name: "Hi, Hugo" })).toBeVisible();

  await sender.getByRole("searchbox").fill(surname);
  await pressButton(sender, `Add ${hugo.name} as a friend`);
  await pressButton(sender, "Clear search");
  await pressButton(addressee, "Accept Lucía Ortega");
  await addressee.getByRole("tab", { name: "Friends" }).click();

  await expect(
    addressee.getByRole("button", { name: "Lucía Ortega Level 3.5 1200" }),
  ).toBeVisible();
  await expect(sender.getByRole("button", { name: `${hugo.name} Level 3.5 1200` })).toBeVisible();
});

test("touching the rating chart leads to that point's match", async ({ openPhone }) => {
  const { members } = await createLeagueOfFour();
  const firstMatch = await logConfirmedMatch({ seasonId: null, lineup: members });
  await logConfirmedMatch({ seasonId: null, lineup: members });
  const page = await openPhone(members[0], { path: "/rankings" });

  await page.getByRole("slider", { name: "Rating history: from 1200" }).tap();
  await pressButton(page, "View match");

  await expect(page).toHaveURL(`/matches/${firstMatch.id}`);
});
