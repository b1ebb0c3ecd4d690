import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import {
  advanceTime,
  apiMock,
  getCurrentUrl,
  MARCO,
  pressButton,
  renderApp,
  VIEWER_ID,
} from "../testing";
import { buildLeague } from "../testing/league-fixtures";
import { buildMatch } from "../testing/match-fixtures";
import { buildHome, buildPlayerListItem } from "../testing/people-fixtures";
import { respondWithSampleData } from "../testing/sample-responses";
import { buildScheduledMatch } from "../testing/schedule-fixtures";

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
