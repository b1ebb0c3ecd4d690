import { signIn } from "../support/accounts";
import { expect } from "../support/fixtures";
import { findOwnLeague, pressButton } from "../support/league-steps";
import {
  createLeagueOfFour,
  logConfirmedMatch,
  logPendingMatch,
  LONG_NAMES,
} from "../support/leagues";
import { defineScenario } from "../support/screenshots";

const COMEBACK_SETS = [
  { a: 4, b: 6 },
  { a: 7, b: 5 },
  { a: 6, b: 2 },
];

defineScenario("share a result", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour();
  const longLeague = await createLeagueOfFour(LONG_NAMES);
  const options = { seasonId: league.activeSeason.id, lineup: members };
  const cases = [
    { name: "result", viewer: members[0], match: await logConfirmedMatch(options) },
    {
      name: "result-pending",
      viewer: members[0],
      match: await logPendingMatch({ ...options, seasonId: null, sets: [{ a: 2, b: 6 }] }),
    },
    {
      name: "result-comeback",
      viewer: longLeague.members[0],
      match: await logConfirmedMatch({
        seasonId: longLeague.league.activeSeason.id,
        lineup: longLeague.members,
        sets: COMEBACK_SETS,
      }),
    },
  ];

  for (const { name, viewer, match } of cases) {
    const page = await openPhone(viewer, { path: `/matches/${match.id}` });
    await pressButton(page, t("sharing.result.title"));
    await expect(page.getByText(t("sharing.shareImage"))).toBeVisible();
    await capture(page, name);
  }
});

defineScenario("share the standings", async ({ openPhone, t, capture }) => {
  const account = await signIn("Lucía Ortega");
  const league = await findOwnLeague(account, "Thursday Crew");
  const page = await openPhone(account, { path: `/leagues/${league.id}` });
  await pressButton(page, t("sharing.standings.title"));
  await expect(page.getByText(t("sharing.shareImage"))).toBeVisible();
  await capture(page, "standings");
  await page.getByRole("tab", { name: t("sharing.format.spreadsheet") }).click();
  await capture(page, "standings-spreadsheet");
  await pressButton(page, t("common.close"));

  await pressButton(page, t("leagueSettings.title"));
  await pressButton(page, t("csvExport.title"));
  await capture(page, "export-season");
});

defineScenario("share a new league's standings", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour(LONG_NAMES);
  const page = await openPhone(members[0], { path: `/leagues/${league.id}` });
  await pressButton(page, t("sharing.standings.title"));
  await expect(page.getByText(t("sharing.standings.emptyTitle"))).toBeVisible();
  await capture(page, "standings-empty");

  await logConfirmedMatch({ seasonId: league.activeSeason.id, lineup: members });
  await expect(page.getByText(t("sharing.shareImage"))).toBeVisible();
  await capture(page, "standings-tied");
});
