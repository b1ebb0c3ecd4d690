import { randomUUID } from "node:crypto";

import * as api from "../../packages/api-client/src/generated";
import { createPlayer, signIn } from "../support/accounts";
import { expect } from "../support/fixtures";
import {
  createLeagueOfFour,
  logConfirmedMatch,
  logPendingMatch,
  LONG_NAMES,
} from "../support/leagues";
import { failRequests, stallRequests } from "../support/network";
import { defineScenario } from "../support/screenshots";

defineScenario("sign in", async ({ openPhone, t, capture }) => {
  const page = await openPhone(null, { beforeLoad: (phone) => failRequests(phone, /session/) });
  const signInButton = page.getByRole("button", { name: t("auth.signInWith.apple") });
  await expect(signInButton).toBeVisible();
  await capture(page, "sign-in");

  await signInButton.click();
  await capture(page, "test-login");

  await page.getByRole("button", { name: "New account" }).click();
  await expect(page.getByText(t("auth.unreachable"))).toBeVisible();
  await capture(page, "sign-in-error");

  await page.goto("/join/K7M2PQ9X");
  await expect(page.getByText(t("auth.pendingInvite"))).toBeVisible();
  await capture(page, "sign-in-invited");

  await page.goto("/unknown");
  await expect(page.getByText(t("common.errors.notFoundTitle"))).toBeVisible();
  await capture(page, "not-found");
});

defineScenario("profile setup", async ({ openPhone, t, capture }) => {
  const page = await openPhone(await signIn(randomUUID()));
  await page.getByRole("button", { name: t("common.continue") }).click();
  await expect(page.getByText(t("profileForm.nameLength"))).toBeVisible();
  await capture(page, "profile-setup-invalid");

  await page.getByRole("textbox", { name: t("profileForm.name") }).fill("Lucía Ortega");
  await page.getByRole("button", { name: t("profileForm.level") }).click();
  await capture(page, "level-picker");
  await page.getByRole("button", { name: t("common.done") }).click();

  await page.getByRole("button", { name: t("profileForm.homeClub") }).click();
  await expect(page.getByRole("progressbar")).toBeHidden();
  await capture(page, "club-picker");

  await page.getByRole("searchbox").fill("Pádel Sierra Alta");
  await expect(page.getByText(t("clubs.noResults"))).toBeVisible();
  await capture(page, "club-picker-empty");

  await page.getByRole("button", { name: t("clubs.add") }).click();
  await page.getByRole("button", { name: t("clubs.submit"), exact: true }).click();
  await expect(page.getByText(t("clubs.cityLength"))).toBeVisible();
  await capture(page, "club-add-invalid");

  await page.getByRole("button", { name: t("clubs.backToSearch") }).click();
  await page.getByRole("searchbox").fill("norte");
  await page.getByRole("button", { name: "Pádel Norte" }).first().click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await capture(page, "profile-setup");
});

defineScenario("edit profile", async ({ openPhone, t, capture }) => {
  const account = await createPlayer(LONG_NAMES.memberNames[0]);
  const page = await openPhone(account, { path: "/profile/edit" });
  const nameField = page.getByRole("textbox", { name: t("profileForm.name") });
  await expect(nameField).toBeVisible();
  await capture(page, "profile-edit");

  await nameField.fill("Maxi");
  await page.getByRole("button", { name: t("common.close") }).click();
  await capture(page, "discard-dialog");

  const loadingPage = await openPhone(account, {
    path: "/profile/edit",
    beforeLoad: (phone) => stallRequests(phone, /players\/me$/),
  });
  await expect(loadingPage.getByRole("progressbar")).toBeVisible();
  await capture(loadingPage, "profile-edit-loading");
});

defineScenario("settings", async ({ openPhone, t, capture }) => {
  const account = await createPlayer("Lucía Ortega");
  const page = await openPhone(account, {
    path: "/settings",
    storage: { "dev.pushPermission": "denied" },
  });
  await expect(page.getByText(t("settings.remindersDenied"))).toBeVisible();
  await capture(page, "settings");

  await page.getByRole("button", { name: t("settings.leadTime") }).click();
  await capture(page, "lead-time-picker");
  await page.getByRole("button", { name: t("common.done") }).click();

  await page.getByRole("button", { name: t("settings.signOut.action") }).click();
  await capture(page, "sign-out-dialog");
  await page.getByRole("button", { name: t("common.cancel") }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await capture(page, "settings-account");

  await page.getByRole("button", { name: t("settings.deletion.action") }).click();
  await expect(page.getByText(t("settings.deletion.heading"))).toBeVisible();
  await capture(page, "delete-account");

  await page.goto("/settings/blocked");
  await expect(page.getByText(t("settings.blocked.emptyTitle"))).toBeVisible();
  await capture(page, "blocked-empty");

  for (const name of ["Hugo Marín", LONG_NAMES.memberNames[1]]) {
    await api.blockPlayer({
      client: account.client,
      path: { playerId: (await createPlayer(name)).id },
    });
  }
  await page.reload();
  await expect(page.getByText("Hugo Marín")).toBeVisible();
  await capture(page, "blocked");
});

defineScenario("notifications", async ({ openPhone, t, capture }) => {
  const { league, members } = await createLeagueOfFour(LONG_NAMES);
  const [viewer, partner, opponent, otherOpponent] = members;
  const seasonId = league.activeSeason.id;
  await logConfirmedMatch({ seasonId, lineup: members });
  await api.markNotificationsRead({ client: viewer.client, body: {} });
  await logPendingMatch({
    seasonId,
    lineup: [opponent, otherOpponent, viewer, partner],
    sets: [{ a: 7, b: 5 }],
  });
  await api.sendFriendRequest({
    client: (await createPlayer("Hugo Marín")).client,
    path: { playerId: viewer.id },
  });

  const page = await openPhone(viewer, { path: "/notifications" });
  await expect(page.getByText(t("notifications.kinds.match_confirmed"))).toBeVisible();
  await capture(page, "notifications");

  await page.context().setOffline(true);
  await expect(page.getByText(t("common.offline")).last()).toBeVisible();
  await capture(page, "notifications-offline");
});

defineScenario("notification states", async ({ openPhone, t, capture }) => {
  const page = await openPhone(await createPlayer("Nora Vidal"), {
    path: "/notifications",
    beforeLoad: (phone) => stallRequests(phone, /notifications$/),
  });
  await expect(page.getByRole("progressbar")).toBeVisible();
  await capture(page, "notifications-loading");

  await failRequests(page, /notifications$/);
  await page.reload();
  await expect(page.getByText(t("notifications.loadError"))).toBeVisible();
  await capture(page, "notifications-error");

  await page.unrouteAll();
  await page.getByRole("button", { name: t("common.retry") }).click();
  await expect(page.getByText(t("notifications.emptyTitle"))).toBeVisible();
  await capture(page, "notifications-empty");
});
