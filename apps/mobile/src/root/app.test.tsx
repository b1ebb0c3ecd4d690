import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import * as appearanceSettings from "../features/settings/appearance-settings";
import {
  advanceTime,
  apiMock,
  buildOwnPlayer,
  getCurrentUrl,
  MARCO,
  pressButton,
  renderApp,
  setOnline,
  VIEWER_ID,
} from "../testing";
import { buildLeague } from "../testing/league-fixtures";
import { buildMatch } from "../testing/match-fixtures";
import { buildHome, buildPlayerListItem } from "../testing/people-fixtures";
import { respondWithSampleData } from "../testing/sample-responses";
import { buildScheduledMatch } from "../testing/schedule-fixtures";

const TWO_WEEKS_MS = 14 * 24 * 60 * 60 * 1000;
const PERSIST_DELAY_MS = 1500;

async function closeApp() {
  await advanceTime(PERSIST_DELAY_MS);
  screen.unmount();
}

describe("routing", () => {
  it("redirects a signed-out visitor to Sign in", async () => {
    await renderApp("/settings", { playerId: null });

    expect(getCurrentUrl()).toBe("/sign-in");
  });

  it("redirects a signed-in player away from Sign in", async () => {
    await renderApp("/sign-in");

    expect(getCurrentUrl()).toBe("/");
  });

  it("returns to Home from a deep link", async () => {
    await renderApp("/settings");

    await pressButton("Back");

    expect(getCurrentUrl()).toBe("/");
  });

  it("keeps a link that arrives while Sign in is open", async () => {
    apiMock.respond("createSession", { token: "session-token", player: buildOwnPlayer() });
    await renderApp("/", { playerId: null });
    act(() => router.push("/notifications"));
    await advanceTime(1);

    await pressButton("Sign in with Apple");

    expect(getCurrentUrl()).toBe("/notifications");
  });

  it("opens a screen once when its button is tapped twice", async () => {
    respondWithSampleData();
    await renderApp("/");
    const button = screen.getByRole("button", { name: "Notifications" });

    fireEvent.press(button);
    fireEvent.press(button);
    await pressButton("Back");

    expect(getCurrentUrl()).toBe("/");
  });
});

describe("requests", () => {
  it("carry the session token and the language", async () => {
    await renderApp("/settings");

    expect(apiMock.getRequests("getOwnPlayer")[0]?.headers).toMatchObject({
      Authorization: `Bearer token-${VIEWER_ID}`,
      "Accept-Language": "en",
    });
  });

  it("sign the player out on 401", async () => {
    apiMock.fail("getOwnPlayer", { status: 401, code: "invalid_session" });

    const { tokenStorage } = await renderApp("/settings");
    await advanceTime(1);

    expect(getCurrentUrl()).toBe("/sign-in");
    expect(await tokenStorage.readToken()).toBeNull();
  });

  it("keep the session on 503", async () => {
    apiMock.fail("getOwnPlayer", { status: 503, code: "unavailable" });

    await renderApp("/settings");
    await advanceTime(2000);

    expect(getCurrentUrl()).toBe("/settings");
  });
});

describe("request counts", () => {
  /** Opens `url`, waits for the prefetching and forgets the requests so far. */
  async function renderLoadedApp(url: string) {
    respondWithSampleData();
    const gateways = await renderApp(url);
    await advanceTime(100);
    apiMock.clearRequests();
    return gateways;
  }

  it("a cached screen draws with no request", async () => {
    await renderLoadedApp("/leagues/crew");
    await pressButton("Back");

    act(() => router.navigate("/leagues/crew"));

    expect(screen.getByText("Diego Ríos")).toBeOnTheScreen();
    await advanceTime(100);
    expect(apiMock.listRequestedOperations()).toEqual([]);
  });

  it("Home draws every section from one response", async () => {
    apiMock.disconnect("getOwnPlayer");
    apiMock.respond(
      "getHome",
      buildHome({
        actionMatches: [buildMatch({ actions: ["confirm", "dispute"] })],
        friendRequests: [buildPlayerListItem(MARCO, { friendship: "incoming" })],
        nextMatch: buildScheduledMatch(),
        leagues: [buildLeague()],
      }),
    );

    await renderApp("/");

    for (const text of ["1200", "Confirm", "Marco Peña", "Next match", "Thursday Crew"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.queryByRole("progressbar")).not.toBeOnTheScreen();
    expect(apiMock.getRequests("getHome")).toHaveLength(1);
  });

  it("an event refetches only the queries that it affects", async () => {
    const { realtime } = await renderLoadedApp("/leagues/crew");

    realtime.emit("match.scheduled", { matchId: "match-1" });
    await advanceTime(100);

    expect(apiMock.listRequestedOperations()).toEqual([
      "getHome",
      "listReminders",
      "listScheduledMatches",
    ]);
  });

  it("a result in another league does not refetch the open standings", async () => {
    const { realtime } = await renderLoadedApp("/leagues/crew");

    realtime.emit("match.confirmed", { leagueId: "other-league", seasonId: "other-season" });
    await advanceTime(100);

    expect(apiMock.listRequestedOperations()).toContain("getHome");
    expect(apiMock.listRequestedOperations()).not.toContain("getStandings");
  });
});

describe("persisted cache", () => {
  it("opens a screen offline after two weeks", async () => {
    await renderApp("/profile/edit");
    await closeApp();
    jest.setSystemTime(Date.now() + TWO_WEEKS_MS);
    onlineManager.setOnline(false);

    await renderApp("/profile/edit");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lucía Ortega");
    expect(screen.getByText("Offline")).toBeOnTheScreen();
  });

  it.each([
    ["/leagues/crew", "Diego Ríos"],
    ["/matches?tab=results", "Sara / Diego"],
  ])("opens %s offline although only Home was visited", async (url, expectedText) => {
    respondWithSampleData();
    await renderApp("/");
    await advanceTime(PERSIST_DELAY_MS);
    await closeApp();
    onlineManager.setOnline(false);

    await renderApp(url);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("keeps data whose last refetch failed", async () => {
    await renderApp("/profile/edit");
    await closeApp();
    apiMock.disconnect("getOwnPlayer");
    await renderApp("/profile/edit");
    await advanceTime(2000);
    await closeApp();

    await renderApp("/profile/edit");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lucía Ortega");
  });

  it("refetches restored data once", async () => {
    await renderApp("/settings");
    await closeApp();

    await renderApp("/settings");

    expect(apiMock.getRequests("getOwnPlayer")).toHaveLength(2);
  });

  it("is not shown to another account", async () => {
    await renderApp("/profile/edit");
    await closeApp();
    onlineManager.setOnline(false);

    await renderApp("/profile/edit", { playerId: "marco" });

    expect(screen.getByText("You’re offline")).toBeOnTheScreen();
  });

  it("is deleted when the session ends", async () => {
    const { realtime } = await renderApp("/settings");
    await advanceTime(PERSIST_DELAY_MS);
    apiMock.fail("getOwnPlayer", { status: 401, code: "invalid_session" });

    realtime.emit("resync");
    await advanceTime(PERSIST_DELAY_MS);

    expect(await AsyncStorage.getItem(`query-cache:${VIEWER_ID}`)).toBeNull();
  });
});

describe("realtime", () => {
  it("restarts a first load that an event interrupts", async () => {
    const { realtime } = await renderApp("/notifications");

    realtime.emit("notification.created");
    await advanceTime(1);

    expect(apiMock.getRequests("listNotifications")).toHaveLength(2);
  });

  it("refetches after the socket reconnects", async () => {
    const { realtime } = await renderApp("/settings");

    realtime.emit("close");
    await advanceTime(1000);

    expect(apiMock.getRequests("getOwnPlayer")).toHaveLength(2);
  });

  it("refetches after the connection returns", async () => {
    await renderApp("/settings");
    await setOnline(false);

    await setOnline(true);

    expect(apiMock.getRequests("getOwnPlayer")).toHaveLength(2);
  });

  it("replaces a socket whose heartbeat stops", async () => {
    const { realtime } = await renderApp("/settings");

    await advanceTime(61_000);

    expect(realtime.connectionCount).toBe(2);
  });

  it("keeps a socket that receives pings", async () => {
    const { realtime } = await renderApp("/settings");
    await advanceTime(40_000);

    realtime.emit("ping");
    await advanceTime(40_000);

    expect(realtime.connectionCount).toBe(1);
  });

  it("doubles the delay between failed attempts", async () => {
    const random = jest.spyOn(Math, "random").mockReturnValue(0.999);
    apiMock.disconnect("createSocketToken");
    await renderApp("/settings");

    await advanceTime(1000 + 2000 + 4000);
    random.mockRestore();

    expect(apiMock.getRequests("createSocketToken")).toHaveLength(4);
  });
});

describe("error boundary", () => {
  const renderError = new Error("Render failed");
  let consoleSpy: jest.SpyInstance;

  beforeEach(() => {
    // React logs every error that a boundary catches.
    consoleSpy = jest.spyOn(console, "error").mockImplementation(() => undefined);
    jest.spyOn(appearanceSettings, "AppearanceSettings").mockImplementation(() => {
      throw renderError;
    });
  });

  afterEach(() => {
    consoleSpy.mockRestore();
    jest.mocked(appearanceSettings.AppearanceSettings).mockRestore();
  });

  it("reports a render error", async () => {
    const { crashReporter } = await renderApp("/settings");

    expect(crashReporter.reportError).toHaveBeenCalledWith(renderError);
  });

  it("renders the app again on retry", async () => {
    await renderApp("/settings");
    jest.mocked(appearanceSettings.AppearanceSettings).mockImplementation(() => <></>);

    await pressButton("Try again");

    expect(screen.queryByText("Something went wrong")).not.toBeOnTheScreen();
  });
});
