import { randomUUID } from "node:crypto";

import * as api from "../../packages/api-client/src/generated";
import { signIn } from "../support/accounts";
import { expect } from "../support/fixtures";
import { pressButton } from "../support/league-steps";
import { createLeagueOfFour, logConfirmedMatch, LONG_NAMES } from "../support/leagues";
import { failRequests, stallRequests } from "../support/network";
import { scrollToTopEdge, sendFriendRequest } from "../support/people";
import { defineScenario } from "../support/screenshots";

defineScenario("own profile", async ({ openPhone, t, capture }) => {
  const page = await openPhone(await signIn("Lucía Ortega"), { path: "/profile" });
  await expect(page.getByText(t("players.records.bestPartner"))).toBeVisible();
  await capture(page, "own");

  await page.context().setOffline(true);
  await expect(page.getByText(t("common.offline"))).toBeVisible();
  await capture(page, "offline");

  await page.context().setOffline(false);
  await pressButton(page, t("players.season.open", { season: t("players.season.allTime") }));
  await expect(page.getByText(t("players.season.allTimeHint"))).toBeVisible();
  await capture(page, "season-picker");

  await page.getByRole("radio").last().click();
  await pressButton(page, t("players.seeAll"));
  await expect(page.getByText(t("players.matchesTitle", { name: "Lucía" }))).toBeVisible();
  await capture(page, "all-matches");
});

defineScenario("friend's profile", async ({ openPhone, t, capture }) => {
  const [lucia, marco] = await Promise.all([signIn("Lucía Ortega"), signIn("Marco Peña")]);
  const page = await openPhone(lucia, { path: `/players/${marco.id}` });
  await expect(page.getByText(t("players.headToHead.title"))).toBeVisible();
  await capture(page, "friend");

  await scrollToTopEdge(page.getByText(t("players.headToHead.title")));
  await capture(page, "head-to-head");
});

defineScenario("friendship states", async ({ openPhone, t, capture }) => {
  const { members } = await createLeagueOfFour(LONG_NAMES);
  const [viewer, player] = members;
  await sendFriendRequest(player, viewer);
  const page = await openPhone(viewer, { path: `/players/${player.id}` });
  await expect(page.getByText(t("players.headToHead.title"))).toBeVisible();
  await capture(page, "incoming-request");

  await pressButton(page, t("players.decline"));
  await expect(page.getByText(t("friends.addFriend"))).toBeVisible();
  await capture(page, "no-friendship");

  await pressButton(page, t("friends.addFriend"));
  await expect(page.getByText(t("friends.outgoing"), { exact: true })).toBeVisible();
  await capture(page, "outgoing-request");

  await pressButton(page, t("moderation.block.action"));
  await expect(page.getByText(t("moderation.block.message"))).toBeVisible();
  await capture(page, "block-dialog");

  await pressButton(page, t("moderation.block.confirm"));
  await page.getByText(t("moderation.block.notice")).scrollIntoViewIfNeeded();
  await capture(page, "blocked");

  await pressButton(page, t("moderation.report.action.player"));
  await pressButton(page, t("moderation.report.submit"));
  await expect(page.getByText(t("moderation.report.reasonRequired"))).toBeVisible();
  await capture(page, "report");
});

defineScenario("players without an account", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour();
  const [viewer, formerPlayer] = members;
  await logConfirmedMatch({ seasonId: league.activeSeason.id, lineup: members });
  await api.deleteOwnAccount({ client: formerPlayer.client });
  const { data: guest } = await api.addGuest({
    client: viewer.client,
    path: { leagueId: league.id },
    body: { name: "Toni" },
  });

  const guestPage = await openPhone(viewer, { path: `/players/${guest.player.id}` });
  await expect(guestPage.getByText(t("players.headToHead.title"))).toBeVisible();
  await capture(guestPage, "guest");

  const formerPage = await openPhone(viewer, { path: `/players/${formerPlayer.id}` });
  await expect(formerPage.getByText(t("players.headToHead.title"))).toBeVisible();
  await capture(formerPage, "former");
});

defineScenario("profile states", async ({ openPhone, t, capture }) => {
  const lucia = await signIn("Lucía Ortega");
  const profileRequest = new RegExp(`^/players/${lucia.id}$`);
  const loadingPage = await openPhone(lucia, {
    path: "/profile",
    beforeLoad: (page) => stallRequests(page, profileRequest),
  });
  await expect(loadingPage.getByRole("heading", { name: t("common.tabs.profile") })).toBeVisible();
  await capture(loadingPage, "loading");

  const errorPage = await openPhone(lucia, {
    path: "/profile",
    beforeLoad: (page) => failRequests(page, profileRequest),
  });
  await expect(errorPage.getByText(t("players.loadError"))).toBeVisible();
  await capture(errorPage, "error");

  const missingPage = await openPhone(lucia, { path: `/players/${randomUUID()}` });
  await expect(missingPage.getByText(t("players.notFound"))).toBeVisible();
  await capture(missingPage, "not-found");
});
