import type { Page } from "@playwright/test";

import { addGuest, startSeason } from "../../packages/api-client/src/generated";
import { expect } from "../support/fixtures";
import { buildCsvFile, chooseFile, importSeasonFile, SEASON_FILE } from "../support/imports";
import { pressButton } from "../support/league-steps";
import { createLeagueOfFour, LONG_NAMES } from "../support/leagues";
import { failRequests, stallRequests } from "../support/network";
import { defineScenario } from "../support/screenshots";

async function pressRow(page: Page, title: string): Promise<void> {
  await page
    .getByRole("button", { name: new RegExp(`^${title}`) })
    .last()
    .click();
}

/** Closes the topmost overlay, and waits until `remainingCount` are left. */
async function closeOverlay(page: Page, closeLabel: string, remainingCount = 0): Promise<void> {
  await pressButton(page, closeLabel);
  await expect(page.locator("[aria-modal]")).toHaveCount(remainingCount);
}

defineScenario("import a file", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour();
  const page = await openPhone(members[0], { path: `/leagues/${league.id}/import` });
  await expect(page.getByText(t("imports.history.emptyTitle"))).toBeVisible();
  await capture(page, "start");

  await chooseFile(page, t("imports.chooseFile"), SEASON_FILE);
  await expect(page.getByText(t("imports.preview.title"))).toBeVisible();
  await capture(page, "review");

  await pressRow(page, t("imports.columns.title"));
  await capture(page, "columns");
  await pressRow(page, "Notas");
  await capture(page, "column-role");
  await closeOverlay(page, t("common.close"), 1);
  await closeOverlay(page, t("common.done"));

  await pressRow(page, t("imports.names.title"));
  await pressRow(page, "Antonio");
  await page.getByRole("radio", { name: "Toni" }).click();
  await expect(page.getByText(t("imports.names.namedGuest", { name: "Toni" }))).toBeVisible();
  await capture(page, "names");
  await pressRow(page, "Marco");
  await capture(page, "name-choice");
  await pressRow(page, t("imports.names.kinds.newGuest"));
  await capture(page, "new-guest-name");
  await closeOverlay(page, t("common.close"), 2);
  await page.getByRole("radio", { name: "Marco Peña" }).click();
  await expect(page.locator("[aria-modal]")).toHaveCount(1);
  await closeOverlay(page, t("common.done"));

  await pressRow(page, t("imports.rows.matchesTitle"));
  await capture(page, "matches");
  await closeOverlay(page, t("common.done"));
  await pressRow(page, t("imports.rows.refusedTitle"));
  await capture(page, "refused-rows");
  await closeOverlay(page, t("common.done"));

  await page.getByRole("radio", { name: t("imports.destination.past") }).click();
  await pressRow(page, t("imports.destination.name"));
  await capture(page, "season-name");
  await closeOverlay(page, t("common.close"));
  await page.getByText(t("imports.preview.scopeNote")).scrollIntoViewIfNeeded();
  await capture(page, "review-bottom");
  await pressButton(page, t("imports.standings.seeAll"));
  await capture(page, "standings");
  await closeOverlay(page, t("common.done"));

  await pressButton(page, t("common.close"));
  await capture(page, "discard");
  await closeOverlay(page, t("common.discard.cancel"));

  await pressButton(page, t("imports.preview.submit", { count: 8 }));
  await expect(page.getByText(t("imports.success.title", { count: 8 }))).toBeVisible();
  await capture(page, "success");
  await pressButton(page, t("imports.success.restart"));
  await pressRow(page, t("imports.undo.action"));
  await capture(page, "undo");
});

defineScenario("files that need the admin", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour(LONG_NAMES);
  const page = await openPhone(members[0], { path: `/leagues/${league.id}/import` });
  const changeLabel = t("imports.preview.changeFile");

  await chooseFile(page, t("imports.chooseFile"), buildCsvFile("vacío.csv", [""]));
  await expect(page.getByText(t("imports.readError", { fileName: "vacío.csv" }))).toBeVisible();
  await capture(page, "unreadable");

  await chooseFile(
    page,
    t("imports.chooseOtherFile"),
    buildCsvFile("Resultados de la liga de veteranos (copia definitiva).csv", [
      "Fecha,Pareja 1,Pareja 2,Resultado",
      `03/04/2025,${LONG_NAMES.memberNames[0]} / J,Eva / Toni,6-3 6-4`,
    ]),
  );
  await expect(page.getByRole("radio").first()).toBeVisible();
  await capture(page, "question");
  await page.getByRole("radio").first().click();
  await pressRow(page, t("imports.names.title"));
  await capture(page, "names-unresolved");
  await closeOverlay(page, t("common.done"));

  const undatedLines = ["Pareja 1,Pareja 2,Resultado", "Ana / Luis,Eva / Toni,6-3 6-4"];
  await chooseFile(page, changeLabel, buildCsvFile("sin-fechas.csv", undatedLines));
  await pressButton(page, t("imports.chooseDate"));
  await capture(page, "date-picker");
  await closeOverlay(page, t("common.done"));
  await capture(page, "question-answered");

  await failRequests(page, /\/imports\/preview$/);
  await page.getByRole("radio", { name: t("imports.destination.past") }).click();
  await expect(page.getByText(t("common.errors.unreachable"))).toBeVisible();
  await capture(page, "edit-failed");
  await page.unrouteAll();

  const scorelessLines = ["Fecha,Pareja 1,Pareja 2", "2025-04-23,Ana / Luis,Eva / Toni"];
  await chooseFile(page, changeLabel, buildCsvFile("sin-marcador.csv", scorelessLines));
  await expect(page.getByText(t("imports.columns.incomplete"))).toBeVisible();
  await capture(page, "columns-incomplete");

  await stallRequests(page, /\/imports\/preview$/);
  await chooseFile(page, changeLabel, SEASON_FILE);
  await expect(page.getByRole("progressbar").first()).toBeVisible();
  await capture(page, "progress");
});

defineScenario("past imports", async ({ openPhone, t, capture }) => {
  const testLeague = await createLeagueOfFour();
  const { league, members } = testLeague;
  const request = { client: members[0].client, path: { leagueId: league.id } };
  const path = `/leagues/${league.id}/import`;
  await importSeasonFile(testLeague);
  await startSeason({
    ...request,
    body: { name: "Season 2", endingSeasonId: league.activeSeason.id },
  });
  const { data: guest } = await addGuest({ ...request, body: { name: "Antonia" } });
  await importSeasonFile(testLeague, {
    nameChoices: [{ name: "Toni", playerId: guest.player.id }],
  });

  const page = await openPhone(members[0], { path });
  await expect(page.getByText(t("imports.history.seasonEnded"))).toBeVisible();
  await capture(page, "history");

  const loadingPage = await openPhone(members[0], {
    path,
    beforeLoad: (newPage) => stallRequests(newPage, /\/imports$/),
  });
  await expect(loadingPage.getByText(t("imports.history.title"))).toBeVisible();
  await capture(loadingPage, "history-loading");

  const failedPage = await openPhone(members[0], {
    path,
    beforeLoad: (newPage) => failRequests(newPage, /\/imports$/),
  });
  await expect(failedPage.getByText(t("imports.history.loadError"))).toBeVisible();
  await capture(failedPage, "history-error");

  const memberPage = await openPhone(members[1], { path });
  await expect(memberPage.getByText(t("imports.adminOnlyTitle"))).toBeVisible();
  await capture(memberPage, "admin-only");
});
