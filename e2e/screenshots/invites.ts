import { createPlayer } from "../support/accounts";
import { expect } from "../support/fixtures";
import { pressButton } from "../support/league-steps";
import { createLeagueOfFour, LONG_NAMES } from "../support/leagues";
import { defineScenario } from "../support/screenshots";

defineScenario("invite players", async ({ openPhone, t, capture }) => {
  const page = await openPhone(await createPlayer("Lucía Ortega"), { path: "/leagues/create" });
  await page.getByLabel(t("leagues.form.name")).fill("Thursday Crew");
  await pressButton(page, t("leagues.form.submit"));
  await expect(page.getByRole("img", { name: t("invites.qrCode") })).toBeVisible();
  await capture(page, "league-created");

  await pressButton(page, t("invites.email.title"));
  await page.getByLabel(t("invites.email.address")).fill("marco@");
  await pressButton(page, t("invites.email.send"));
  await expect(page.getByText(t("invites.email.invalid"))).toBeVisible();
  await capture(page, "email-invalid");
  await pressButton(page, t("common.close"));

  await pressButton(page, t("invites.goToLeague"));
  await expect(page.getByText(t("leagues.standings.openTitle"))).toBeVisible();
  await capture(page, "league-of-one");

  await pressButton(page, t("leagues.standings.inviteAction"));
  await pressButton(page, t("invites.copyCode"));
  await expect(page.getByText(t("invites.codeCopied"))).toBeVisible();
  await capture(page, "code-copied");
});

defineScenario("join a league", async ({ openPhone, t, capture }) => {
  const { league } = await createLeagueOfFour(LONG_NAMES);
  const page = await openPhone(await createPlayer("Hugo Marín"), { path: "/leagues/join" });
  const codeField = page.getByLabel(t("invites.join.code"));
  await expect(codeField).toBeVisible();
  await capture(page, "join");

  await codeField.fill("ZZZZ9999");
  await expect(page.getByRole("alert")).toBeVisible();
  await capture(page, "join-code-not-found");

  await codeField.fill(league.inviteUrl ?? "");
  await expect(page.getByText(t("invites.join.invitedTo"))).toBeVisible();
  await capture(page, "join-preview");
});

defineScenario("invite as a member", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour();
  const page = await openPhone(members[1], { path: `/leagues/${league.id}/invite` });
  await expect(page.getByText(t("invites.adminOnlyTitle"))).toBeVisible();
  await capture(page, "admin-only");
});
