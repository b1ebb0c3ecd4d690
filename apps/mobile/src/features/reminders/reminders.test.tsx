import type { ReminderView } from "@remontada/api-client";
import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";

import type { PushPermission } from "../../gateways";
import { endSession } from "../../stores/session";
import {
  advanceTime,
  apiMock,
  buildOwnPlayer,
  buildPage,
  createTestGateways,
  getCurrentUrl,
  LUCIA,
  pressButton,
  renderApp,
  SARA,
  setOnline,
} from "../../testing";
import { buildMatchOptions } from "../../testing/match-fixtures";
import { buildReminder, buildScheduledMatch } from "../../testing/schedule-fixtures";
import { buildReminderContent } from "./reminder-content";
import { useReminderPromptStore } from "./reminder-prompt-store";

jest.mock("expo-crypto", () => ({ randomUUID: () => "match-1" }));

const NOW = new Date("2027-01-14T18:20+01:00");
const START_IN_70_MINUTES = "2027-01-14T18:30:00.000Z";
const REMINDER = buildReminder(START_IN_70_MINUTES);
const BANNER_TEXT = /^Reminders are off/;

function setReminders(reminders: ReminderView[]) {
  apiMock.respond("listReminders", buildPage(reminders));
}

function createGateways(permission: PushPermission) {
  const gateways = createTestGateways();
  jest.spyOn(gateways.push, "getPermission").mockResolvedValue(permission);
  jest.spyOn(gateways.push, "schedule");
  jest.spyOn(gateways.push, "register");
  jest.spyOn(gateways.push, "openSettings");
  return gateways;
}

async function renderWithPermission(permission: PushPermission, url = "/matches") {
  const gateways = await renderApp(url, { gateways: createGateways(permission) });
  await advanceTime(100);
  return gateways;
}

beforeEach(() => {
  jest.setSystemTime(NOW);
  useReminderPromptStore.setState(useReminderPromptStore.getInitialState());
  apiMock.respond("listScheduledMatches", buildPage([]));
  apiMock.respond("updateOwnSettings", buildOwnPlayer());
  setReminders([REMINDER]);
});

test("acceptance check 9: a match scheduled 70 minutes ahead has its reminder due in 10", async () => {
  setReminders([]);
  apiMock.respond("getMatchFormOptions", buildMatchOptions());
  apiMock.respond("getMatch", buildScheduledMatch({ scheduledAt: "2027-01-07T18:30:00.000Z" }));
  apiMock.respondWith("scheduleMatch", () => {
    setReminders([REMINDER]);
    return buildScheduledMatch({ scheduledAt: START_IN_70_MINUTES });
  });
  const { push } = await renderWithPermission("granted", "/matches/schedule?repeatMatchId=old");

  await pressButton("Send invitations");
  await advanceTime(100);

  expect(apiMock.getRequests("scheduleMatch")).toMatchObject([
    { body: { scheduledAt: START_IN_70_MINUTES } },
  ]);
  expect(push.schedule).toHaveBeenCalledWith("match-1", new Date(NOW.getTime() + 10 * 60_000), {
    title: "Padel today at 19:30",
    body: "Thursday Crew · Pádel Norte",
    channelName: "Match reminders",
  });
});

test("a reminder before a daylight-saving change names the match's local time", () => {
  const reminder = buildReminder("2027-03-28T10:00+02:00", { fireAt: "2027-03-27T09:00+01:00" });

  expect(buildReminderContent(reminder, "es").title).toBe("Pádel mañana a las 10:00");
});

describe("reconciliation", () => {
  test("acknowledges a reminder that it has scheduled", async () => {
    await renderWithPermission("granted");

    expect(apiMock.getRequests("acknowledgeReminders")[0]?.body).toEqual({
      reminders: [{ matchId: "match-1", fireAt: REMINDER.fireAt }],
    });
  });

  test("acknowledges nothing when notifications are denied, so the server emails", async () => {
    await renderWithPermission("denied");

    expect(apiMock.getRequests("acknowledgeReminders")).toEqual([]);
  });

  test("withdraws its acknowledgement once the permission is revoked", async () => {
    setReminders([{ ...REMINDER, isAcknowledged: true }]);

    await renderWithPermission("denied");

    expect(apiMock.getRequests("acknowledgeReminders")[0]?.body).toEqual({ reminders: [] });
  });

  test("acknowledges nothing when the phone fails to schedule", async () => {
    const gateways = createGateways("granted");
    jest.mocked(gateways.push.schedule).mockRejectedValue(new Error("native failure"));
    await renderApp("/matches", { gateways });
    await advanceTime(100);

    expect(gateways.crashReporter.reportError).toHaveBeenCalled();
    expect(apiMock.getRequests("acknowledgeReminders")).toEqual([]);
  });

  test("skips a reminder whose time has passed", async () => {
    setReminders([buildReminder("2027-01-14T19:00+01:00", { matchId: "imminent" }), REMINDER]);

    const { push } = await renderWithPermission("granted");

    expect(await push.listScheduledMatchIds()).toEqual(["match-1"]);
  });

  test("cancels a reminder on the server's event", async () => {
    const { push, realtime } = await renderWithPermission("granted");
    setReminders([]);

    act(() => realtime.emit("reminder.cancel", { matchId: "match-1" }));
    await advanceTime(1000);
    await advanceTime(100);

    expect(await push.listScheduledMatchIds()).toEqual([]);
  });

  test("catches up when the app returns to the foreground", async () => {
    const { push } = await renderWithPermission("granted");
    setReminders([{ ...REMINDER, matchId: "match-2" }]);

    act(() => focusManager.setFocused(false));
    act(() => focusManager.setFocused(true));
    await advanceTime(100);
    await advanceTime(100);

    expect(await push.listScheduledMatchIds()).toEqual(["match-2"]);
  });

  test("catches up when the connection returns", async () => {
    const { push } = await renderWithPermission("granted");
    await setOnline(false);
    setReminders([{ ...REMINDER, matchId: "match-2" }]);

    await setOnline(true);
    await advanceTime(100);

    expect(await push.listScheduledMatchIds()).toEqual(["match-2"]);
  });

  test("sign-out clears the phone's reminders", async () => {
    const { push } = await renderWithPermission("granted");
    expect(await push.listScheduledMatchIds()).toEqual(["match-1"]);

    act(() => endSession());
    await advanceTime(100);

    expect(await push.listScheduledMatchIds()).toEqual([]);
  });
});

test.each([
  ["granted", "dev-push-token"],
  ["denied", null],
] as const)("with permission %s, pushToken is %s", async (permission, pushToken) => {
  await renderWithPermission(permission);

  expect(apiMock.getRequests("updateOwnSettings")).toMatchObject([{ body: { pushToken } }]);
});

test("a tap that launched the app opens its match", async () => {
  const gateways = createGateways("granted");
  jest.spyOn(gateways.push, "subscribeToTaps").mockImplementationOnce((listener) => {
    listener("match-1");
    return () => undefined;
  });

  await renderApp("/", { gateways });
  await advanceTime(100);

  expect(getCurrentUrl()).toBe("/matches/match-1");
});

describe("the Schedule banner", () => {
  test("links to the system settings when notifications are denied", async () => {
    const { push } = await renderWithPermission("denied");
    expect(screen.getByText(BANNER_TEXT)).toBeVisible();

    await pressButton("Allow");

    expect(push.openSettings).toHaveBeenCalledTimes(1);
  });

  test("offers exact alarms when Android withholds them", async () => {
    await renderWithPermission("inexact");

    expect(screen.getByText(/^Reminders may arrive late/)).toBeVisible();
  });

  test("is absent when the player has turned reminders off", async () => {
    apiMock.respond("getOwnPlayer", buildOwnPlayer({ notificationsEnabled: false }));

    await renderWithPermission("denied");

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });
});

describe("the explanation before the system prompt", () => {
  async function acceptInvitation() {
    const invitation = buildScheduledMatch({
      lineup: [SARA, LUCIA],
      responses: { [LUCIA.id]: "invited" },
      actions: ["accept", "decline"],
    });
    apiMock.respond("listScheduledMatches", buildPage([invitation]));
    apiMock.respond("acceptInvitation", invitation);
    const gateways = await renderWithPermission("undetermined");
    await pressButton("I’m in");
    return gateways;
  }

  test("leads to the system prompt only when the player agrees", async () => {
    const { push } = await acceptInvitation();
    expect(push.register).not.toHaveBeenCalled();

    await pressButton("Turn on reminders");

    expect(push.register).toHaveBeenCalledTimes(1);
  });

  test("does not return after “Not now”", async () => {
    await acceptInvitation();
    await pressButton("Not now");

    await pressButton("I’m in");

    expect(screen.queryByText("Never miss a match")).toBeNull();
  });
});
