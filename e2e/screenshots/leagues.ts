import type { Page } from "@playwright/test";

import * as api from "../../packages/api-client/src/generated";
import { type Account, createPlayer, signIn } from "../support/accounts";
import { expect } from "../support/fixtures";
import { findOwnLeague, pressButton } from "../support/league-steps";
import { createLeagueOfFour, logConfirmedMatch, LONG_NAMES } from "../support/leagues";
import { failRequests, stallRequests } from "../support/network";
import { defineScenario } from "../support/screenshots";

async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).click();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
}

async function findPublicLeague(
  { client }: Account,
  query: string,
): Promise<api.LeagueSummary | undefined> {
  const { data } = await api.browseLeagues({ client, query: { query } });
  return data.items[0];
}

defineScenario("league tabs", async ({ openPhone, t, capture }) => {
  const lucia = await signIn("Lucía Ortega");
  const league = await findOwnLeague(lucia, "Thursday Crew");
  const page = await openPhone(lucia, { path: `/leagues/${league.id}` });
  await expect(page.getByText(t("leagues.standings.player"), { exact: true })).toBeVisible();
  await capture(page, "standings");

  for (const tab of ["schedule", "matches", "members"] as const) {
    await openTab(page, t(`leagues.tabs.${tab}`));
    await capture(page, tab);
  }

  await pressButton(page, t("leagues.members.manage", { name: "Ana Beltrán" }));
  await capture(page, "member-actions");
  await pressButton(page, t("leagues.members.remove"));
  await expect(page.getByText(t("leagues.members.removeMessage"))).toBeVisible();
  await capture(page, "remove-member");
  await pressButton(page, t("common.cancel"));

  await openTab(page, t("leagues.tabs.standings"));
  await page.context().setOffline(true);
  await expect(page.getByText(t("common.offline")).last()).toBeVisible();
  await capture(page, "standings-offline");
});

defineScenario("join requests", async ({ openPhone, t, capture }) => {
  const lucia = await signIn("Lucía Ortega");
  const league = await findOwnLeague(lucia, "Liga Pádel Norte");
  const page = await openPhone(lucia, { path: `/leagues/${league.id}?tab=members` });
  await expect(page.getByText("Sergio Campos").last()).toBeVisible();
  await capture(page, "join-requests");

  await pressButton(page, t("common.back"));
  await pressButton(page, t("leagues.list.addTitle"));
  await capture(page, "add-league");
});

defineScenario("new league with long names", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour(LONG_NAMES);
  const page = await openPhone(members[0], { path: `/leagues/${league.id}?tab=matches` });
  await expect(page.getByText(t("leagues.results.emptyTitle"))).toBeVisible();
  await capture(page, "matches-empty");
  await openTab(page, t("leagues.tabs.members"));
  await capture(page, "members-long-names");
  await openTab(page, t("leagues.tabs.standings"));
  await capture(page, "standings-empty");

  await logConfirmedMatch({ seasonId: league.activeSeason.id, lineup: members });
  await expect(page.getByText(t("leagues.standings.firstRankTitle"))).toBeVisible();
  await capture(page, "first-rank");
});

defineScenario("league browser", async ({ openPhone, t, capture }) => {
  const page = await openPhone(await signIn("Lucía Ortega"), { path: "/leagues/browse" });
  await expect(page.getByText("Ranking La Ribera")).toBeVisible();
  await capture(page, "browser");

  await page.getByRole("searchbox").fill("zzzz");
  await expect(page.getByText(t("leagues.browser.noResultsTitle"))).toBeVisible();
  await capture(page, "browser-no-results");
});

defineScenario("public league of others", async ({ openPhone, t, capture }) => {
  const visitor = await createPlayer("Hugo Marín");
  const league = await findPublicLeague(visitor, "Ranking La Ribera");
  const page = await openPhone(visitor, { path: `/leagues/${league?.id}` });
  await expect(page.getByText(t("leagues.standings.player"), { exact: true })).toBeVisible();
  await capture(page, "visitor");

  await pressButton(page, t("leagues.membership.request"));
  await expect(page.getByText(t("leagues.membership.pendingMessage"))).toBeVisible();
  await capture(page, "visitor-pending");
  await pressButton(page, t("leagues.membership.withdraw"));
  await expect(page.getByText(t("leagues.membership.withdrawn"))).toBeVisible();
});

defineScenario("create league", async ({ openPhone, t, capture }) => {
  const page = await openPhone(await createPlayer("Lucía Ortega"), { path: "/leagues/create" });
  await expect(page.getByLabel(t("leagues.form.name"))).toBeVisible();
  await capture(page, "create");

  await page.getByRole("radio", { name: t("leagues.visibility.public") }).click();
  await pressButton(page, t("leagues.form.submit"));
  await expect(page.getByText(t("leagues.form.nameLength"))).toBeVisible();
  await capture(page, "create-invalid");
});

defineScenario("league states", async ({ openPhone, t, capture }) => {
  const lucia = await signIn("Lucía Ortega");
  const path = `/leagues/${(await findOwnLeague(lucia, "Thursday Crew")).id}`;

  const loadingPage = await openPhone(lucia, {
    path,
    beforeLoad: (page) => stallRequests(page, /^\/leagues/),
  });
  await expect(loadingPage.getByRole("heading", { name: "Thursday Crew" })).toBeVisible();
  await capture(loadingPage, "loading");

  const errorPage = await openPhone(lucia, {
    path,
    beforeLoad: (page) => failRequests(page, /^\/leagues/),
  });
  await expect(errorPage.getByText(t("leagues.loadError"))).toBeVisible();
  await capture(errorPage, "error");

  const outsiderPage = await openPhone(await createPlayer("Hugo Marín"), { path });
  await expect(outsiderPage.getByText(t("leagues.notFound"))).toBeVisible();
  await capture(outsiderPage, "not-found");
});

defineScenario("league browser states", async ({ openPhone, t, capture }) => {
  const lucia = await signIn("Lucía Ortega");
  const page = await openPhone(lucia, {
    path: "/leagues/browse",
    beforeLoad: (newPage) => stallRequests(newPage, /^\/leagues$/),
  });
  await expect(page.getByRole("searchbox")).toBeVisible();
  await capture(page, "browser-loading");

  await failRequests(page, /^\/leagues$/);
  await page.getByRole("searchbox").fill("norte");
  await expect(page.getByText(t("leagues.browser.loadError"))).toBeVisible();
  await capture(page, "browser-error");
});
