import { randomUUID } from "node:crypto";

import {
  confirmMatch,
  getMatch,
  type MatchDetail,
  startSeason,
} from "../../packages/api-client/src/generated";
import { createPlayer, signIn } from "../support/accounts";
import { API_URL } from "../support/environment";
import { expect } from "../support/fixtures";
import {
  createLeagueOfFour,
  LONG_NAMES,
  logConfirmedMatch,
  logPendingMatch,
} from "../support/leagues";
import { failRequests, stallRequests } from "../support/network";
import { defineScenario } from "../support/screenshots";

const RESULTS_PATH = "/matches?tab=results";
const COMEBACK_SETS = [
  { a: 6, b: 3 },
  { a: 5, b: 7 },
  { a: 4, b: 6 },
];
/** The time that the rating takes to count to its new value. */
const CELEBRATION_DURATION_MS = 900;

defineScenario("confirming a result", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour();
  const match = await logPendingMatch({
    seasonId: league.activeSeason.id,
    lineup: members,
    sets: COMEBACK_SETS,
  });
  const page = await openPhone(members[2], { path: `/matches/${match.id}` });
  await expect(page.getByText(t("matches.changes.projectedTitle"))).toBeVisible();
  await capture(page, "to-confirm");
  await page.getByRole("button", { name: t("matches.actions.confirm"), exact: true }).click();
  await expect(page.getByText(t("matches.ratingMove.comeback"))).toBeVisible();
  await page.waitForTimeout(CELEBRATION_DURATION_MS);
  await capture(page, "rating-move");
});

defineScenario("disputing a result", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour(LONG_NAMES);
  const match = await logPendingMatch({ seasonId: league.activeSeason.id, lineup: members });
  const path = `/matches/${match.id}`;
  const logger = await openPhone(members[0], { path });
  await expect(logger.getByText(t("matches.changes.projectedTitle"))).toBeVisible();
  await capture(logger, "pending");

  const opponent = await openPhone(members[2], { path });
  await opponent.getByRole("button", { name: t("matches.actions.dispute"), exact: true }).click();
  await opponent
    .getByLabel(t("matches.dispute.reason"))
    .fill(t("matches.dispute.reasonPlaceholder"));
  await capture(opponent, "dispute-sheet");
  await opponent.getByRole("button", { name: t("matches.dispute.submit") }).click();
  await expect(logger.getByRole("button", { name: t("matches.actions.resubmit") })).toBeVisible();
  await capture(logger, "disputed");
  await logger.getByRole("button", { name: t("matches.actions.resubmit") }).click();
  await expect(logger.getByText(t("logMatch.review"))).toBeVisible();
  await capture(logger, "edit-form");
  await logger.getByRole("button", { name: t("common.close") }).click();

  await logger.getByRole("button", { name: t("matches.actions.delete") }).click();
  await capture(logger, "delete-dialog");
  await logger.getByRole("button", { name: t("common.delete"), exact: true }).click();
  await expect(opponent.getByText(t("matches.deleted.title"))).toBeVisible();
  await capture(opponent, "deleted");
});

defineScenario("confirmed after its season closed", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour();
  const match = await logPendingMatch({ seasonId: league.activeSeason.id, lineup: members });
  await startSeason({
    client: members[0].client,
    path: { leagueId: league.id },
    body: { name: "Season 2" },
  });
  await confirmMatch({
    client: members[2].client,
    path: { matchId: match.id },
    body: { revision: match.revision },
  });
  const page = await openPhone(members[0], { path: `/matches/${match.id}` });
  await expect(page.getByText(t("matches.changes.title"))).toBeVisible();
  await capture(page, "closed-season");
});

defineScenario("confirmed automatically", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour();
  const { id } = await logConfirmedMatch({ seasonId: league.activeSeason.id, lineup: members });
  const { data: match } = await getMatch({ client: members[2].client, path: { matchId: id } });
  // The server's clock cannot be moved 72 hours from here, so the response is edited.
  const json: MatchDetail = {
    ...match,
    confirmedBy: null,
    isAutoConfirmed: true,
    actions: ["dispute"],
  };
  const page = await openPhone(members[2], {
    path: `/matches/${id}`,
    beforeLoad: (newPage) =>
      newPage.route(`${API_URL}/matches/${id}`, (route) => route.fulfill({ json })),
  });
  await expect(page.getByText(t("matches.notes.disputeWindow"))).toBeVisible();
  await capture(page, "auto-confirmed");
  await page.getByRole("button", { name: t("matches.actions.dispute"), exact: true }).click();
  await capture(page, "dispute-auto-confirmed-sheet");
});

defineScenario("results and a confirmed match", async ({ openPhone, t, capture }) => {
  const page = await openPhone(await signIn("Lucía Ortega"), { path: RESULTS_PATH });
  const confirmedResult = page
    .getByRole("img", { name: t("matches.ratingChange", { delta: "+" }) })
    .first();
  await expect(confirmedResult).toBeVisible();
  await capture(page, "results");
  await confirmedResult.click();
  await expect(page.getByRole("heading", { name: t("matches.changes.title") })).toBeVisible();
  await capture(page, "confirmed");
  await page.context().setOffline(true);
  await capture(page, "confirmed-offline");
});

defineScenario("empty, loading, error and not found", async ({ openPhone, t, capture }) => {
  const player = await createPlayer("Lucía Ortega");
  const page = await openPhone(player);
  const screens = [
    {
      name: "results",
      path: RESULTS_PATH,
      pattern: /^\/matches$/,
      finalName: "results-empty",
      finalText: t("matches.results.emptyTitle"),
      errorText: t("matches.results.loadError"),
    },
    {
      name: "detail",
      path: `/matches/${randomUUID()}`,
      pattern: /^\/matches\/./,
      finalName: "not-found",
      finalText: t("matches.notFound"),
      errorText: t("matches.loadError"),
    },
  ];
  for (const { name, path, pattern, finalName, finalText, errorText } of screens) {
    await stallRequests(page, pattern);
    await page.goto(path);
    await expect(page.getByRole("progressbar").last()).toBeVisible();
    await capture(page, `${name}-loading`);
    await failRequests(page, pattern);
    await page.reload();
    await expect(page.getByText(errorText)).toBeVisible();
    await capture(page, `${name}-error`);
    await page.unrouteAll();
    await page.getByRole("button", { name: t("common.retry") }).click();
    await expect(page.getByText(finalText)).toBeVisible();
    await capture(page, finalName);
  }
});
