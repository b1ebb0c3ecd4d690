import { signIn } from "../support/accounts";
import { expect } from "../support/fixtures";
import { findOwnLeague, pressButton } from "../support/league-steps";
import { createLeagueOfFour, logPendingMatch, LONG_NAMES } from "../support/leagues";
import { failRequests, stallRequests } from "../support/network";
import { defineScenario } from "../support/screenshots";

defineScenario("past season", async ({ openPhone, t, capture }) => {
  const lucia = await signIn("Lucía Ortega");
  const league = await findOwnLeague(lucia, "Thursday Crew");
  const page = await openPhone(lucia, { path: `/leagues/${league.id}` });
  await pressButton(page, t("seasons.picker.open", { season: league.activeSeason.name }));
  await expect(page.getByRole("radio")).toHaveCount(2);
  await capture(page, "picker");

  await page.getByRole("radio", { checked: false }).click();
  await expect(page.getByText(t("seasons.closedMessage"))).toBeVisible();
  await capture(page, "closed-standings");

  await pressButton(page, t("seasons.viewSummary"));
  await expect(page.getByText(t("seasons.summary.highlights"))).toBeVisible();
  await capture(page, "summary");
});

defineScenario("end season", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour(LONG_NAMES);
  await logPendingMatch({ seasonId: league.activeSeason.id, lineup: members });
  const page = await openPhone(members[0], { path: `/leagues/${league.id}/settings` });
  await page.getByRole("button", { name: t("leagueSettings.season.end") }).click();
  await expect(page.getByText(t("seasons.end.unresolvedTitle"))).toBeVisible();
  await capture(page, "end-season");

  await pressButton(page, t("seasons.end.submit"));
  await expect(page.getByText(t("seasons.summary.emptyTitle"))).toBeVisible();
  await capture(page, "summary-empty");
});

defineScenario("season summary states", async ({ openPhone, t, capture }) => {
  const lucia = await signIn("Lucía Ortega");
  const league = await findOwnLeague(lucia, "Thursday Crew");
  const path = `/leagues/${league.id}/seasons/${league.activeSeason.id}`;

  const loadingPage = await openPhone(lucia, {
    path,
    beforeLoad: (page) => stallRequests(page, /\/summary$/),
  });
  await expect(loadingPage.getByText(t("seasons.summary.title"))).toBeVisible();
  await capture(loadingPage, "summary-loading");

  const errorPage = await openPhone(lucia, {
    path,
    beforeLoad: (page) => failRequests(page, /\/summary$/),
  });
  await expect(errorPage.getByText(t("seasons.summary.loadError"))).toBeVisible();
  await capture(errorPage, "summary-error");
});
