import { createPlayer, signIn } from "../support/accounts";
import { expect } from "../support/fixtures";
import { findOwnLeague, pressButton } from "../support/league-steps";
import { defineScenario } from "../support/screenshots";

defineScenario("report a league", async ({ openPhone, t, capture }) => {
  const league = await findOwnLeague(await signIn("Lucía Ortega"), "Liga Pádel Norte");
  const page = await openPhone(await createPlayer("Nora Vidal"), { path: `/leagues/${league.id}` });
  await pressButton(page, t("moderation.report.actionFor", { name: league.name }));
  await page.getByRole("radio", { name: t("moderation.report.reasons.spam") }).click();
  await capture(page, "league");
});

defineScenario("report a club", async ({ openPhone, t, capture }) => {
  const page = await openPhone(await createPlayer("Nora Vidal"), { path: "/profile/edit" });
  await page.getByRole("button", { name: t("profileForm.homeClub") }).click();
  await expect(page.getByText("Club La Ribera")).toBeVisible();
  await capture(page, "club-picker");

  await pressButton(page, t("moderation.report.action.club"));
  await capture(page, "choose-club");

  await page.getByText("Club La Ribera").click();
  await page.getByRole("radio", { name: t("moderation.report.reasons.spam") }).click();
  await capture(page, "club");
});
