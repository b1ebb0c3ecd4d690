import type { MatchDetail } from "@remontada/api-client";
import { fireEvent, screen } from "@testing-library/react-native";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import {
  advanceTime,
  apiMock,
  buildPage,
  getCurrentUrl,
  LUCIA,
  pressButton,
  renderApp,
  SARA,
  setOnline,
} from "../../testing";
import { buildMatch } from "../../testing/match-fixtures";

jest.mock("expo-haptics");

const SUMMARY = "Lucía Ortega and Marco Peña beat Sara Núñez and Diego Ríos, 6-3 6-4";
const TO_CONFIRM: Partial<MatchDetail> = {
  loggedBy: SARA,
  revision: 2,
  actions: ["confirm", "dispute"],
};
const CONFIRMED: Partial<MatchDetail> = {
  status: "confirmed",
  autoConfirmsAt: null,
  confirmedBy: SARA,
  countedScopes: ["global", "category", "season"],
  viewerDelta: 19,
};

async function openMatch(overrides: Partial<MatchDetail>) {
  apiMock.respond("getMatch", buildMatch(overrides));
  await renderApp("/matches/match-1");
  await advanceTime(10);
}

async function openResults(...matches: MatchDetail[]) {
  apiMock.respond("listOwnMatches", buildPage(matches));
  await renderApp("/matches?tab=results");
  await advanceTime(10);
}

describe("Match detail", () => {
  test("shows each player's change in each scope", async () => {
    await openMatch(CONFIRMED);

    expect(screen.getByLabelText("Sara Núñez: Global −19, Open −18, Season −17")).toBeOnTheScreen();
  });

  test("explains the viewer's change", async () => {
    await openMatch(CONFIRMED);

    expect(screen.getByText("Why +19?")).toBeOnTheScreen();
    expect(screen.getByLabelText("5-game margin: ×1.21")).toBeOnTheScreen();
  });

  test.each<[string, Partial<MatchDetail>, string | RegExp]>([
    ["pending", {}, "Waiting for Sara or Diego"],
    [
      "disputed",
      { status: "disputed", disputedBy: SARA, disputeReason: "It was 7-5" },
      /“It was 7-5”/,
    ],
    ["imported", { ...CONFIRMED, isImported: true, countedScopes: ["season"] }, /^Imported result/],
    ["guest-only", { ...CONFIRMED, countedScopes: ["season"] }, /^Played against two guests/],
    [
      "late",
      {
        ...CONFIRMED,
        countedScopes: ["global", "category"],
        season: { id: "season-1", name: "Winter 2027", status: "closed" },
      },
      /^Winter 2027 ended/,
    ],
    ["deleted", { status: "cancelled" }, "This match no longer exists"],
  ])("a %s match says how it counts", async (_name, overrides, expectedText) => {
    await openMatch(overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("a hidden match has a not-found screen", async () => {
    apiMock.fail("getMatch", { status: 404, code: "match_not_found" });

    await renderApp("/matches/match-1");

    expect(await screen.findByText("Match not found")).toBeOnTheScreen();
  });

  test("confirming shows the viewer's rating moving, with haptic feedback", async () => {
    await openMatch(TO_CONFIRM);
    apiMock.respond("confirmMatch", buildMatch(CONFIRMED));
    apiMock.respond("getMatch", buildMatch(CONFIRMED));

    await pressButton("Confirm");

    expect(screen.getByLabelText(/Your global rating went from 1200 to 1219/)).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Success);
  });

  test("a stale revision shows the changed result", async () => {
    await openMatch(TO_CONFIRM);
    apiMock.fail("confirmMatch", {
      status: 409,
      code: "stale_revision",
      message: "This result has changed.",
    });
    apiMock.respond("getMatch", buildMatch({ ...TO_CONFIRM, revision: 3, sets: [{ a: 7, b: 5 }] }));

    await pressButton("Confirm");

    expect(screen.getByText("This result has changed.")).toBeOnTheScreen();
    expect(screen.getByLabelText(/Diego Ríos, 7-5$/)).toBeOnTheScreen();
  });

  test("a dispute carries the revision and the reason", async () => {
    await openMatch(TO_CONFIRM);
    apiMock.respond("disputeMatch", buildMatch({ status: "disputed", disputedBy: LUCIA }));

    await pressButton("Dispute");
    fireEvent.changeText(screen.getByLabelText("What’s wrong? (optional)"), " It was 7-5 ");
    await pressButton("Dispute result");

    expect(apiMock.getRequests("disputeMatch")).toMatchObject([
      { body: { revision: 2, reason: "It was 7-5" } },
    ]);
  });

  test("disputing an auto-confirmation warns that ratings are reversed", async () => {
    await openMatch({ ...CONFIRMED, isAutoConfirmed: true, actions: ["dispute"] });

    await pressButton("Dispute");

    expect(screen.getByText(/Disputing it reverses its rating changes/)).toBeOnTheScreen();
  });

  test("the admin deletes a confirmed match after a warning", async () => {
    await openMatch({ ...CONFIRMED, actions: ["delete"] });
    apiMock.respond("deleteMatch", undefined);

    await pressButton("Delete match");
    expect(screen.getByText(/later matches recalculated/)).toBeOnTheScreen();
    await pressButton("Delete");

    expect(apiMock.getRequests("deleteMatch")).toMatchObject([{ path: "/matches/match-1" }]);
  });
});

describe("Results", () => {
  test("a result is confirmed from its card, with the revision shown", async () => {
    await openResults(buildMatch(TO_CONFIRM));

    await pressButton("Confirm");

    expect(apiMock.getRequests("confirmMatch")).toMatchObject([{ body: { revision: 2 } }]);
  });

  test("a listed match opens offline", async () => {
    await openResults(buildMatch(CONFIRMED));
    await setOnline(false);

    fireEvent.press(screen.getByLabelText(SUMMARY));
    await advanceTime(500);

    expect(screen.getByText("Logged by Lucía · Confirmed by Sara")).toBeOnTheScreen();
  });

  test("an empty list offers Log match", async () => {
    await openResults();

    fireEvent.press(screen.getByText("Log match"));
    await advanceTime(500);

    expect(getCurrentUrl()).toBe("/matches/log");
  });
});
