import { createPlayer, signIn } from "../support/accounts";
import { expect } from "../support/fixtures";
import { createLeagueOfFour, logConfirmedMatch, LONG_NAMES } from "../support/leagues";
import { failRequests, stallRequests } from "../support/network";
import { defineScenario } from "../support/screenshots";

const path = "/rankings";
const RANKING_REQUESTS = /^\/rankings$|\/rating-history$/;
const CHART_ANIMATION_MS = 900;

defineScenario("rankings", async ({ openPhone, t, capture }) => {
  const page = await openPhone(await signIn("Lucía Ortega"), { path });
  await expect(page.getByRole("slider")).toBeVisible();
  await page.waitForTimeout(CHART_ANIMATION_MS);
  await capture(page, "all-players");

  await page
    .getByRole("tab", { name: t("rankings.audience.friends") })
    .first()
    .click();
  await page.getByRole("slider").tap();
  await expect(page.getByText(t("rankings.history.viewMatch"))).toBeVisible();
  await capture(page, "friends-selected-match");

  await page.context().setOffline(true);
  await expect(page.getByText(t("common.offline"))).toBeVisible();
  await capture(page, "offline");

  await page.getByRole("radio", { name: t("common.category.mixed") }).click();
  await expect(page.getByText(t("common.errors.offlineTitle"))).toBeVisible();
  await capture(page, "offline-uncached");
});

defineScenario("short histories", async ({ openPhone, t, capture }) => {
  const { members } = await createLeagueOfFour(LONG_NAMES);
  await logConfirmedMatch({ seasonId: null, lineup: members });
  const page = await openPhone(members[2], { path });
  await expect(page.getByRole("slider")).toBeVisible();
  await page.waitForTimeout(CHART_ANIMATION_MS);
  await expect(page.getByLabel(`(${t("common.you")})`).first()).toBeVisible();
  await capture(page, "one-match");

  await page.getByRole("radio", { name: t("common.category.men"), exact: true }).click();
  await expect(page.getByText(t("rankings.history.empty"))).toBeVisible();
  await expect(page.getByText(t("rankings.unranked"))).toBeVisible();
  await capture(page, "unplayed-category");

  await page
    .getByRole("tab", { name: t("rankings.audience.friends") })
    .first()
    .click();
  await expect(page.getByText(t("rankings.noFriends"))).toBeVisible();
  // The viewer's row is in view, so it has no pinned copy.
  await expect(page.getByText(t("rankings.unranked"))).toHaveCount(1);
  await capture(page, "no-friends");
});

defineScenario("rankings states", async ({ openPhone, t, capture }) => {
  const player = await createPlayer("Nora Vidal");
  const loadingPage = await openPhone(player, {
    path,
    beforeLoad: (page) => stallRequests(page, RANKING_REQUESTS),
  });
  await expect(loadingPage.getByText(t("rankings.global"))).toBeVisible();
  await capture(loadingPage, "loading");

  const errorPage = await openPhone(player, {
    path,
    beforeLoad: (page) => failRequests(page, RANKING_REQUESTS),
  });
  await expect(errorPage.getByText(t("rankings.loadError"))).toBeVisible();
  await capture(errorPage, "error");
});
