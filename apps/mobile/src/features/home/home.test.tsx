import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import {
  advanceTime,
  apiMock,
  buildPage,
  getCurrentPath,
  getCurrentUrl,
  LUCIA,
  MARCO,
  pressButton,
  renderApp,
  SARA,
  setOnline,
} from "../../testing";
import { buildLeague } from "../../testing/league-fixtures";
import { buildMatch } from "../../testing/match-fixtures";
import {
  buildHome,
  buildPlayerListItem,
  buildProfile,
  buildRankings,
  buildRatingHistory,
  buildStatistics,
} from "../../testing/people-fixtures";
import { buildScheduledMatch } from "../../testing/schedule-fixtures";

const RANKED_HOME = buildHome({ globalRating: 1287, lastDelta: 19, rank: 412 });
const IMPROVED_HOME = buildHome({ globalRating: 1303, lastDelta: 16, rank: 400 });
const HOUR_MS = 60 * 60_000;

function buildResultToConfirm(id = "match-1") {
  return buildMatch({ id, loggedBy: SARA, actions: ["confirm", "dispute"] });
}

describe("Home", () => {
  it("shows a new account its starting rating and the empty league state", async () => {
    apiMock.respond("getHome", buildHome());

    await renderApp("/");

    expect(screen.getByLabelText("Global rating 1200")).toBeOnTheScreen();
    expect(screen.getByText("Play your first match to get ranked")).toBeOnTheScreen();
    expect(screen.getByText("Create or join a league")).toBeOnTheScreen();
  });

  it("shows the rating with its last change and rank", async () => {
    apiMock.respond("getHome", RANKED_HOME);

    await renderApp("/");

    expect(screen.getByLabelText("Global rating 1287, +19 in your last match")).toBeOnTheScreen();
    expect(screen.getByText("#412 of 3,180 players")).toBeOnTheScreen();
  });

  it("opens Log match from the hero", async () => {
    apiMock.respond("getHome", buildHome());
    await renderApp("/");

    await pressButton("Log match");

    expect(getCurrentPath()).toBe("/matches/log");
  });

  it("shows the next match and the results that wait for others", async () => {
    apiMock.respond(
      "getHome",
      buildHome({ nextMatch: buildScheduledMatch({ id: "next" }), pendingMatches: [buildMatch()] }),
    );

    await renderApp("/");

    expect(screen.getByText("Next match")).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Waiting for others" })).toBeOnTheScreen();
  });

  it("offers the answers to an invitation", async () => {
    const invitation = buildScheduledMatch({
      lineup: [MARCO, LUCIA],
      responses: { [LUCIA.id]: "invited" },
      actions: ["accept", "decline"],
    });
    apiMock.respond("getHome", buildHome({ actionMatches: [invitation] }));

    await renderApp("/");

    expect(screen.getByRole("button", { name: "I’m in" })).toBeOnTheScreen();
  });

  it("collapses a long list of results to confirm", async () => {
    apiMock.respond(
      "getHome",
      buildHome({ actionMatches: ["a", "b", "c", "d", "e", "f"].map(buildResultToConfirm) }),
    );
    await renderApp("/");
    expect(screen.getAllByRole("button", { name: "Confirm" })).toHaveLength(4);

    await pressButton("Show 2 more");

    expect(screen.getAllByRole("button", { name: "Confirm" })).toHaveLength(6);
  });

  it("accepts a friend request", async () => {
    apiMock.respond(
      "getHome",
      buildHome({ friendRequests: [buildPlayerListItem(MARCO, { friendship: "incoming" })] }),
    );
    await renderApp("/");

    await pressButton("Accept Marco Peña");

    expect(apiMock.getRequests("acceptFriendRequest")).toMatchObject([
      { path: "/friends/marco/accept" },
    ]);
  });

  it("leads from join requests to the league's members", async () => {
    apiMock.respond("getHome", buildHome({ leagues: [buildLeague({ joinRequestCount: 2 })] }));
    await renderApp("/");

    await pressButton(/2 players want to join/);

    expect(getCurrentUrl()).toBe("/leagues/crew?tab=members");
  });

  it("shows a skeleton while loading", async () => {
    await renderApp("/");

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it("recovers from a failed load", async () => {
    apiMock.disconnect("getHome");
    await renderApp("/");
    await advanceTime(2000);
    expect(screen.getByText("We couldn’t load your home screen")).toBeOnTheScreen();

    apiMock.respond("getHome", buildHome());
    await pressButton("Try again");

    expect(screen.getByRole("heading", { name: "Hi, Lucía" })).toBeOnTheScreen();
  });
});

describe("a rating change", () => {
  it("counts to the new rating after a confirmation", async () => {
    apiMock.respond("getHome", { ...RANKED_HOME, actionMatches: [buildResultToConfirm()] });
    await renderApp("/");
    apiMock.respond("confirmMatch", buildMatch({ status: "confirmed" }));
    apiMock.respond("getHome", IMPROVED_HOME);

    await pressButton("Confirm");
    await advanceTime(1000);

    expect(screen.getByText("1303")).toBeOnTheScreen();
    expect(screen.getByText("Up 12 places")).toBeOnTheScreen();
  });

  it("waits until the player returns to Home", async () => {
    apiMock.respond("getHome", RANKED_HOME);
    const gateways = await renderApp("/");
    act(() => router.push("/notifications"));
    apiMock.respond("getHome", IMPROVED_HOME);
    gateways.realtime.emit("match.confirmed", { matchId: "match-1" });
    await advanceTime(1000);
    await advanceTime(1000);
    expect(screen.getByText("1287", { includeHiddenElements: true })).toBeTruthy();

    await pressButton("Back");

    expect(screen.getByText("Up 12 places")).toBeOnTheScreen();
  });
});

describe("prefetching", () => {
  async function restartOffline(url: string) {
    apiMock.respond("getHome", RANKED_HOME);
    apiMock.respond("listRankings", buildRankings([MARCO, LUCIA]));
    apiMock.respond("getRatingHistory", buildRatingHistory([19]));
    apiMock.respond("getPlayer", buildProfile(LUCIA));
    apiMock.respond(
      "getPlayerStatistics",
      buildStatistics({ bestPartner: { player: MARCO, played: 3, won: 3, lost: 0 } }),
    );
    apiMock.respond("listFriends", buildPage([buildPlayerListItem(MARCO)]));
    await renderApp("/");
    await advanceTime(5000);
    screen.unmount();
    jest.setSystemTime(Date.now() + 2 * HOUR_MS);
    await setOnline(false);
    await renderApp(url);
  }

  it("sends no other tab's request until Home has answered", async () => {
    await renderApp("/");

    expect(apiMock.getRequests("getHome")).toHaveLength(1);
    expect(apiMock.getRequests("listRankings")).toHaveLength(0);
  });

  it.each([
    ["/", "1287"],
    ["/rankings", "Marco Peña"],
    ["/friends", "Marco Peña"],
    ["/profile", "100% of 3"],
  ])("opens %s from a cold start offline, with the data's age", async (url, expectedText) => {
    await restartOffline(url);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText("Offline")).toBeOnTheScreen();
    expect(screen.getByText("Updated 2 h ago")).toBeOnTheScreen();
  });
});
