import { addGuest, startSeason } from "../../packages/api-client/src/generated";
import { createPlayer } from "../support/accounts";
import { expect } from "../support/fixtures";
import { pressButton } from "../support/league-steps";
import {
  createLeagueOfFour,
  logConfirmedMatch,
  LONG_NAMES,
  logPendingMatch,
} from "../support/leagues";
import { pickPlayers, pressScoreKeys } from "../support/log-match";
import { failRequests, stallRequests } from "../support/network";
import { defineScenario } from "../support/screenshots";

const PATH = "/matches/log";
const OTHER_PLAYERS = ["Marco Peña", "Sara Núñez", "Diego Ríos"];

defineScenario("entering a result", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour();
  await logConfirmedMatch({ seasonId: league.activeSeason.id, lineup: members });
  await addGuest({
    client: members[0].client,
    path: { leagueId: league.id },
    body: { name: "Iker Soto" },
  });
  const page = await openPhone(members[0], { path: PATH });
  await page.getByRole("checkbox", { name: "Marco Peña" }).click();
  await capture(page, "player-sheet");
  await page.getByLabel(t("matches.picker.search"), { exact: true }).fill("zz");
  await capture(page, "player-sheet-no-results");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("common.close") })
    .click();
  await pressButton(page, t("logMatch.review"));
  await capture(page, "incomplete");

  await page
    .getByRole("button", { name: t("logMatch.addOpponent") })
    .first()
    .click();
  await pickPlayers(page, ["Sara Núñez", "Diego Ríos"]);
  await pressScoreKeys(page, [6, 3, 6, 5]);
  await capture(page, "invalid-set");
  await pressScoreKeys(page, [4]);
  await capture(page, "form");
  await pressButton(page, t("logMatch.review"));
  await expect(page.getByRole("img", { name: /^Marco Peña: / })).toBeVisible();
  await capture(page, "preview");
  await page.keyboard.press("Escape");
  await page.getByText(t("matches.pairing.apply")).scrollIntoViewIfNeeded();
  await capture(page, "pairing-suggestion");
  await pressButton(page, t("common.close"));
  await capture(page, "discard-dialog");
});

defineScenario("a super tie-break with long names", async ({ openPhone, t, capture }) => {
  const { members } = await createLeagueOfFour(LONG_NAMES);
  const page = await openPhone(members[0], { path: PATH });
  await pickPlayers(page, LONG_NAMES.memberNames.slice(1));
  await pressScoreKeys(page, [6, 3, 4, 6]);
  await pressButton(page, t("logMatch.superTieBreakWinner", { team: "María / Francisco" }));
  await capture(page, "super-tie-break");
  await pressButton(page, t("logMatch.review"));
  await expect(page.getByRole("img", { name: /^Bartolomé.*: / })).toBeVisible();
  await capture(page, "preview-long-names");
});

defineScenario("a match against two guests", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour();
  const guestNames = ["Iker Soto", "Nora Vidal"];
  for (const name of guestNames) {
    await addGuest({ client: members[0].client, path: { leagueId: league.id }, body: { name } });
  }
  const page = await openPhone(members[0], { path: PATH });
  await pickPlayers(page, ["Marco Peña", ...guestNames]);
  await pressScoreKeys(page, [6, 3, 6, 4]);
  await pressButton(page, t("logMatch.review"));
  await expect(page.getByRole("img", { name: /^Marco Peña: / })).toBeVisible();
  await capture(page, "preview-guests");
  await pressButton(page, t("logMatch.preview.save"));
  await expect(page.getByText(t("matches.notes.guestOpponents"))).toBeVisible();
  await capture(page, "season-only-match");
});

defineScenario("a duplicate", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour();
  const [lucia, marco, sara, diego] = members;
  await logPendingMatch({ seasonId: league.activeSeason.id, lineup: [marco, lucia, sara, diego] });
  const page = await openPhone(lucia, { path: PATH });
  await pickPlayers(page, OTHER_PLAYERS);
  await pressScoreKeys(page, [6, 3, 6, 4]);
  await pressButton(page, t("logMatch.review"));
  await pressButton(page, t("logMatch.preview.save"));
  await expect(page.getByText(t("logMatch.duplicate.title"))).toBeVisible();
  await capture(page, "duplicate-dialog");
});

defineScenario("the offline queue", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour();
  const page = await openPhone(members[0], { path: "/matches?tab=results" });
  await page.getByText(t("matches.logMatch")).click();
  await pickPlayers(page, OTHER_PLAYERS);
  await page.context().setOffline(true);
  await pressScoreKeys(page, [7, 5, 6, 2]);
  await pressButton(page, t("logMatch.review"));
  await capture(page, "preview-estimate");
  await pressButton(page, t("logMatch.preview.save"));
  await expect(page.getByText(t("matchQueue.estimatedChange"))).toBeVisible();
  await capture(page, "queued");

  await startSeason({
    client: members[0].client,
    path: { leagueId: league.id },
    body: { name: "Season 2" },
  });
  await page.context().setOffline(false);
  await expect(page.getByText(t("matchQueue.notSaved"), { exact: true })).toBeVisible();
  await capture(page, "draft");
  await pressButton(page, t("matchQueue.discard"));
  await capture(page, "draft-discard-dialog");
  await pressButton(page, t("common.cancel"));
  await pressButton(page, t("common.edit"));
  await expect(page.getByText(t("logMatch.review"))).toBeVisible();
  await capture(page, "draft-form");
});

defineScenario("loading, error and nobody to pick", async ({ openPhone, t, capture }) => {
  const player = await createPlayer("Lucía Ortega");
  const loadingPage = await openPhone(player, {
    path: PATH,
    beforeLoad: (page) => stallRequests(page, /match-options/),
  });
  await expect(loadingPage.getByRole("heading", { name: t("logMatch.title") })).toBeVisible();
  await capture(loadingPage, "loading");
  const errorPage = await openPhone(player, {
    path: PATH,
    beforeLoad: (page) => failRequests(page, /match-options/),
  });
  await expect(errorPage.getByText(t("logMatch.loadError"))).toBeVisible();
  await capture(errorPage, "error");
  const emptyPage = await openPhone(player, { path: PATH });
  await expect(emptyPage.getByText(t("matches.picker.emptyTitle"))).toBeVisible();
  await capture(emptyPage, "player-sheet-empty");
});
