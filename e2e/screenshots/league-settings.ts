import { enablePublicStandings } from "../../packages/api-client/src/generated";
import { expect } from "../support/fixtures";
import { pressButton } from "../support/league-steps";
import { createLeagueOfFour, LONG_NAMES } from "../support/leagues";
import { stallRequests } from "../support/network";
import { defineScenario } from "../support/screenshots";

defineScenario("admin settings", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour();
  await enablePublicStandings({ client: members[0].client, path: { leagueId: league.id } });
  const page = await openPhone(members[0], { path: `/leagues/${league.id}/settings` });

  async function captureOverlay(name: string, title: string, closeLabel = t("common.cancel")) {
    await expect(page.getByRole("dialog", { name: title })).toBeVisible();
    await capture(page, name);
    await pressButton(page, closeLabel);
    await expect(page.getByRole("dialog")).toHaveCount(0);
  }

  await expect(page.getByText(t("leagueSettings.manageMembers"))).toBeVisible();
  await capture(page, "admin");

  await page.getByRole("button", { name: t("leagueSettings.details.name") }).click();
  await captureOverlay("rename", t("leagueSettings.details.rename"), t("common.close"));

  await page.getByRole("switch", { name: t("leagueSettings.access.isPublic") }).click();
  await captureOverlay("make-public", t("leagueSettings.access.publishTitle"));

  await pressButton(page, t("leagueSettings.access.regenerate"));
  await captureOverlay("change-code", t("leagueSettings.access.regenerateTitle"));

  await page.getByRole("switch", { name: t("leagueSettings.standingsPage.title") }).click();
  await captureOverlay("revoke-page", t("leagueSettings.standingsPage.revokeTitle"));

  await page.getByRole("button", { name: t("leagueSettings.transfer.title") }).click();
  await expect(page.getByText("Marco Peña")).toBeVisible();
  await capture(page, "transfer-admin");
  await page.getByText("Marco Peña").click();
  await captureOverlay(
    "transfer-admin-confirm",
    t("leagues.members.transferTitle", { name: "Marco Peña" }),
  );

  await pressButton(page, t("leagueSettings.delete.action"));
  await captureOverlay("delete", t("leagueSettings.delete.title", { league: league.name }));
  await capture(page, "admin-bottom");
});

defineScenario("member settings", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour(LONG_NAMES);
  const path = `/leagues/${league.id}/settings`;
  const page = await openPhone(members[1], { path });
  await expect(page.getByText(t("leagueSettings.leave.action"))).toBeVisible();
  await capture(page, "member");

  await pressButton(page, t("leagueSettings.leave.action"));
  await capture(page, "leave");

  const loadingPage = await openPhone(members[1], {
    path,
    beforeLoad: (newPage) => stallRequests(newPage, /^\/leagues/),
  });
  await expect(loadingPage.getByText(t("leagueSettings.title"))).toBeVisible();
  await capture(loadingPage, "loading");
});
