import { addGuest, joinLeagueByCode } from "../../packages/api-client/src/generated";
import { createPlayer } from "../support/accounts";
import { expect } from "../support/fixtures";
import { importSeasonFile } from "../support/imports";
import { pressButton } from "../support/league-steps";
import { createLeagueOfFour, LONG_NAMES } from "../support/leagues";
import { failRequests, stallRequests } from "../support/network";
import { defineScenario } from "../support/screenshots";

defineScenario("manage guests", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour();
  const path = `/leagues/${league.id}/guests`;
  const page = await openPhone(members[0], { path });
  await expect(page.getByText(t("guests.emptyTitle"))).toBeVisible();
  await capture(page, "empty");

  await pressButton(page, t("guests.add.title"));
  await page.getByLabel(t("guests.name")).fill("Marco Peña");
  await pressButton(page, t("guests.add.submit"));
  await expect(page.getByRole("alert")).toBeVisible();
  await capture(page, "add-name-taken");
  await page.getByLabel(t("guests.name")).fill("Toni");
  await pressButton(page, t("guests.add.submit"));

  const manageLabel = t("leagues.members.manage", { name: "Toni" });
  await pressButton(page, manageLabel);
  await capture(page, "actions");
  await pressButton(page, t("guests.rename.action"));
  await expect(page.getByLabel(t("guests.name"))).toHaveValue("Toni");
  await capture(page, "rename");
  await pressButton(page, t("common.close"));
  await pressButton(page, manageLabel);
  await pressButton(page, t("guests.remove.action"));
  await expect(page.getByText(t("guests.remove.message"))).toBeVisible();
  await capture(page, "remove");

  const loadingPage = await openPhone(members[0], {
    path,
    beforeLoad: (newPage) => stallRequests(newPage, /\/guests$/),
  });
  await expect(loadingPage.getByText(t("guests.add.title"))).toBeVisible();
  await capture(loadingPage, "loading");

  const failedPage = await openPhone(members[0], {
    path,
    beforeLoad: (newPage) => failRequests(newPage, /\/guests$/),
  });
  await expect(failedPage.getByText(t("guests.loadError"))).toBeVisible();
  await capture(failedPage, "error");
});

defineScenario("claim a guest", async ({ openPhone, t, capture }) => {
  const testLeague = await createLeagueOfFour();
  const { league, members } = testLeague;
  const path = `/leagues/${league.id}`;
  await importSeasonFile(testLeague);
  for (const name of LONG_NAMES.memberNames) {
    await addGuest({ client: members[0].client, path: { leagueId: league.id }, body: { name } });
  }
  const claimant = await createPlayer("Antonio Gil");
  await joinLeagueByCode({
    client: claimant.client,
    body: { inviteCode: league.inviteCode ?? "" },
  });

  const page = await openPhone(claimant, { path });
  await expect(page.getByText(t("guests.prompt.title"))).toBeVisible();
  await capture(page, "prompt");
  await pressButton(page, t("guests.prompt.action"));
  await expect(page.getByText(t("guests.note.claimant"))).toBeVisible();
  await capture(page, "claim-list");
  await page.getByLabel(t("guests.search")).fill("zzz");
  await expect(page.getByText(t("guests.noResultsTitle"))).toBeVisible();
  await capture(page, "no-results");
  await page.getByLabel(t("guests.search")).fill("toni");
  await pressButton(page, `${t("guests.claim.action")}: Toni`);
  await capture(page, "claim-dialog");
  await pressButton(page, t("guests.claim.confirm"));
  await expect(page.getByText(t("guests.claim.requested"), { exact: true })).toBeVisible();
  await capture(page, "claim-pending");
  await page.context().setOffline(true);
  await expect(page.getByText(t("common.offline")).last()).toBeVisible();
  await capture(page, "offline");

  const adminPage = await openPhone(members[0], { path });
  await expect(adminPage.getByText(t("guests.review.action"), { exact: true })).toBeVisible();
  await capture(adminPage, "admin-notice");
  await pressButton(adminPage, t("guests.review.action"));
  await expect(adminPage.getByText(t("guests.listTitle"))).toBeVisible();
  await capture(adminPage, "admin-list");
  await pressButton(adminPage, t("guests.review.approve"));
  await capture(adminPage, "approve");
});
