import { createPlayer, signIn } from "../support/accounts";
import { expect } from "../support/fixtures";
import { pressButton } from "../support/league-steps";
import {
  createLeagueOfFour,
  logConfirmedMatch,
  logPendingMatch,
  LONG_NAMES,
} from "../support/leagues";
import { failRequests, fulfillRequests, stallRequests } from "../support/network";
import { scrollToTopEdge, sendFriendRequest } from "../support/people";
import { defineScenario } from "../support/screenshots";

/** Covers the count, the sparkline's draw-in and the delta's entrance. */
const HERO_ANIMATION_MS = 900;

defineScenario("home", async ({ openPhone, t, capture }) => {
  const page = await openPhone(await signIn("Lucía Ortega"));
  await expect(page.getByText(t("home.globalRating"))).toBeVisible();
  await page.waitForTimeout(HERO_ANIMATION_MS);
  await capture(page, "filled");

  await page.context().setOffline(true);
  await expect(page.getByText(t("common.offline"))).toBeVisible();
  await capture(page, "offline");

  await page.context().setOffline(false);
  await scrollToTopEdge(page.getByText(t("friends.incoming")));
  await capture(page, "requests-and-leagues");
});

defineScenario("rating change", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour(LONG_NAMES);
  const [viewer, partner, firstOpponent, secondOpponent] = members;
  const seasonId = league.activeSeason.id;
  const lineup: typeof members = [firstOpponent, secondOpponent, viewer, partner];
  await logConfirmedMatch({ seasonId, lineup, playedAt: new Date(Date.now() - 86_400_000) });
  await logPendingMatch({
    seasonId,
    lineup,
    sets: [
      { a: 1, b: 6 },
      { a: 2, b: 6 },
    ],
  });
  await logPendingMatch({ seasonId, lineup: members });
  await sendFriendRequest(partner, viewer);
  const page = await openPhone(viewer);

  await pressButton(page, t("matches.actions.confirm"));
  await expect(page.getByText("1205", { exact: true })).toBeVisible();
  await capture(page, "rating-gain");
});

defineScenario("home states", async ({ openPhone, t, capture }) => {
  const player = await createPlayer("Nora Vidal");
  const emptyPage = await openPhone(player);
  await expect(emptyPage.getByText(t("home.unranked"))).toBeVisible();
  await capture(emptyPage, "empty");

  const loadingPage = await openPhone(player, {
    beforeLoad: (page) => stallRequests(page, /^\/home$/),
  });
  await expect(loadingPage.getByRole("heading", { name: t("common.tabs.home") })).toBeVisible();
  await capture(loadingPage, "loading");

  const errorPage = await openPhone(player, {
    beforeLoad: (page) => failRequests(page, /^\/home$/),
  });
  await expect(errorPage.getByText(t("home.loadError"))).toBeVisible();
  await capture(errorPage, "error");
});

defineScenario("crash", async ({ openPhone, t, capture }) => {
  const page = await openPhone(await createPlayer("Nora Vidal"), {
    // A response without the expected fields makes Home throw while it renders.
    beforeLoad: (phone) => fulfillRequests(phone, /^\/home$/, {}),
  });
  await expect(page.getByText(t("common.errors.crashTitle"))).toBeVisible();
  await capture(page, "crash");
});
