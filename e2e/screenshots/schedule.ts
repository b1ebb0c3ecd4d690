import * as api from "../../packages/api-client/src/generated";
import { createPlayer, signIn } from "../support/accounts";
import { expect } from "../support/fixtures";
import { createLeagueOfFour, logConfirmedMatch, LONG_NAMES } from "../support/leagues";
import { failRequests, stallRequests } from "../support/network";
import { DAY_MS, getTimeFromNow, pickDateTime, scheduleMatch } from "../support/schedule";
import { defineScenario } from "../support/screenshots";

const SCHEDULE_PATH = /^\/scheduled-matches$/;
const OPTIONS_PATH = /^\/match-options$/;

defineScenario("Matches tab", async ({ openPhone, t, capture }) => {
  const page = await openPhone(await signIn("Lucía Ortega"), {
    path: "/matches",
    storage: { "dev.pushPermission": "denied" },
  });
  const addScoreButton = page.getByRole("button", { name: t("schedule.actions.addScore") });
  await expect(addScoreButton).toBeVisible();
  await capture(page, "schedule");

  await page.getByRole("tab", { name: t("schedule.tabs.results") }).click();
  await expect(
    page.getByRole("button", { name: t("matches.actions.confirm"), exact: true }),
  ).toBeVisible();
  await capture(page, "results");

  await page.getByRole("tab", { name: t("schedule.tabs.schedule") }).click();
  await page
    .getByRole("button", { name: /\d\d:\d\d/ })
    .filter({ hasNotText: /\d (spot|plaza|to|sin)|All 4|Completo/ })
    .first()
    .click();
  await expect(page.getByText(t("schedule.responses.organiser"))).toBeVisible();
  await capture(page, "match-awaiting-result");

  await page.getByRole("button", { name: t("common.back") }).click();
  await page.context().setOffline(true);
  await expect(page.getByText(t("common.offline")).first()).toBeVisible();
  await capture(page, "schedule-offline");
});

defineScenario("Schedule without data", async ({ openPhone, t, capture }) => {
  const player = await createPlayer("Lucía Ortega");
  const emptyPage = await openPhone(player, { path: "/matches" });
  await expect(emptyPage.getByText(t("schedule.list.emptyTitle"))).toBeVisible();
  await capture(emptyPage, "schedule-empty");

  await emptyPage.goto("/matches/schedule?editMatchId=00000000-0000-4000-8000-000000000000");
  await expect(emptyPage.getByText(t("matches.notFound"))).toBeVisible();
  await capture(emptyPage, "form-not-found");

  const loadingPage = await openPhone(player, {
    path: "/matches",
    beforeLoad: (page) =>
      Promise.all([stallRequests(page, SCHEDULE_PATH), stallRequests(page, OPTIONS_PATH)]),
  });
  await expect(loadingPage.getByRole("progressbar")).toBeVisible();
  await capture(loadingPage, "schedule-loading");
  await loadingPage.getByRole("button", { name: t("schedule.scheduleMatch") }).click();
  await capture(loadingPage, "form-loading");

  const errorPage = await openPhone(player, {
    path: "/matches",
    beforeLoad: (page) =>
      Promise.all([failRequests(page, SCHEDULE_PATH), failRequests(page, OPTIONS_PATH)]),
  });
  await expect(errorPage.getByText(t("schedule.list.loadError"))).toBeVisible();
  await capture(errorPage, "schedule-error");
  await errorPage.getByRole("button", { name: t("schedule.scheduleMatch") }).click();
  await expect(errorPage.getByText(t("schedule.form.loadError"))).toBeVisible();
  await capture(errorPage, "form-error");
});

defineScenario("Schedule match", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour();
  await logConfirmedMatch({ seasonId: league.activeSeason.id, lineup: members });
  const page = await openPhone(members[0], { path: "/matches/schedule" });
  const submitButton = page.getByRole("button", { name: t("schedule.form.submit") });
  const pickerLabels = { field: t("schedule.form.dateTime"), done: t("common.done") };
  await expect(submitButton).toBeVisible();
  await capture(page, "form");

  await pickDateTime(page, getTimeFromNow(-DAY_MS), pickerLabels);
  await submitButton.click();
  await expect(page.getByText(t("schedule.errors.inPast"))).toBeVisible();
  await capture(page, "form-invalid");

  await pickDateTime(page, new Date(getTimeFromNow(3 * DAY_MS).setUTCHours(18, 30)), pickerLabels);
  await page.getByRole("button", { name: t("schedule.form.addPartner") }).click();
  await page.getByRole("checkbox", { name: members[1].name }).click();
  await capture(page, "player-sheet");

  await page.getByRole("checkbox", { name: members[2].name }).click();
  await page.getByRole("checkbox", { name: members[3].name }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.getByRole("button", { name: t("matches.pairing.apply") }).scrollIntoViewIfNeeded();
  await capture(page, "form-pairing");

  await submitButton.click();
  await expect(page.getByRole("button", { name: t("reminders.prompt.allow") })).toBeVisible();
  await capture(page, "reminder-prompt");

  await page.getByRole("button", { name: t("reminders.prompt.allow") }).click();
  await expect(page.locator("#dev-notification")).toBeVisible();
  await expect(page.locator("#dev-notification")).toBeHidden();
  await capture(page, "match-organiser");

  await page.getByRole("button", { name: t("schedule.actions.cancel") }).click();
  await capture(page, "cancel-dialog");
});

defineScenario("Invitation with long names", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour(LONG_NAMES);
  const { data: club } = await api.createClub({
    client: members[0].client,
    body: { name: "Real Club de Pádel Las Encinas", city: "Boadilla del Monte", country: "ES" },
  });
  const match = await scheduleMatch({
    leagueId: league.id,
    players: [members[0], members[1], members[2]],
    clubId: club.id,
  });
  await scheduleMatch({
    leagueId: league.id,
    players: [members[1], members[3]],
    scheduledAt: getTimeFromNow(30 * DAY_MS),
  });
  await api.declineInvitation({ client: members[2].client, path: { matchId: match.id } });
  const page = await openPhone(members[1], {
    path: "/matches",
    storage: { "dev.pushPermission": "inexact" },
  });
  await expect(page.getByText(t("reminders.banner.inexact"))).toBeVisible();
  await expect(page.locator("#dev-notification")).toBeHidden();
  await capture(page, "schedule-long-names");

  await page.getByText(club.name).last().click();
  await expect(page.getByText(t("schedule.detail.openSlot"), { exact: true })).toBeVisible();
  await capture(page, "match-invited");

  await page.getByRole("button", { name: t("schedule.actions.accept") }).click();
  await page.getByRole("button", { name: t("schedule.actions.withdraw") }).click();
  await capture(page, "withdraw-dialog");

  await page.goto(`/matches/schedule?editMatchId=${match.id}`);
  await expect(page.getByText(t("schedule.form.notEditableTitle"))).toBeVisible();
  await capture(page, "form-forbidden");

  const organiserPage = await openPhone(members[0], {
    path: `/matches/schedule?editMatchId=${match.id}`,
  });
  await expect(organiserPage.getByText(t("schedule.form.saveChanges"))).toBeVisible();
  await capture(organiserPage, "form-edit");

  const memberPage = await openPhone(members[3], { path: `/matches/${match.id}` });
  await expect(memberPage.getByText(t("schedule.actions.takeSlot"))).toBeVisible();
  await capture(memberPage, "match-open-spot");
});
