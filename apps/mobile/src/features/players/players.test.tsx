import type { PlayedSeason, PlayerProfile } from "@remontada/api-client";
import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  apiMock,
  buildPage,
  DIEGO,
  getCurrentPath,
  getCurrentUrl,
  LUCIA,
  MARCO,
  pressButton,
  renderApp,
  SARA,
} from "../../testing";
import { buildMatch } from "../../testing/match-fixtures";
import { buildProfile, buildStatistics } from "../../testing/people-fixtures";

const SEASON: PlayedSeason = {
  id: "season-2",
  name: "Winter 2027",
  status: "active",
  league: { id: "crew", name: "Thursday Crew" },
};
const NO_HEAD_TO_HEAD = {
  played: 0,
  viewerWon: 0,
  playerWon: 0,
  playedTogether: 0,
  wonTogether: 0,
};

async function renderOwnProfile(overrides: Partial<PlayerProfile> = {}) {
  apiMock.respond("getPlayer", buildProfile(LUCIA, overrides));
  await renderApp("/profile");
}

async function renderOtherProfile(overrides: Partial<PlayerProfile> = {}) {
  apiMock.respond("getPlayer", buildProfile(MARCO, overrides));
  await renderApp("/players/marco");
}

beforeEach(() => {
  apiMock.respond("getPlayerStatistics", buildStatistics());
  apiMock.respond("listPlayerMatches", buildPage([]));
});

describe("the own profile", () => {
  it("shows the profile fields and ratings", async () => {
    await renderOwnProfile({
      globalRating: 1287,
      categoryRatings: [{ category: "women", rating: 1243, played: 2 }],
    });

    expect(screen.getByText("Level 3.5 · Right-handed · Backhand")).toBeOnTheScreen();
    expect(screen.getByText("Pádel Norte, Madrid")).toBeOnTheScreen();
    expect(screen.getByLabelText("Global: 1287")).toBeOnTheScreen();
    expect(screen.getByLabelText("Women: 1243")).toBeOnTheScreen();
  });

  it("shows the totals", async () => {
    apiMock.respond(
      "getPlayerStatistics",
      buildStatistics({
        totals: { played: 11, won: 7, lost: 4, winRate: 7 / 11, gameDifference: 18 },
      }),
    );

    await renderOwnProfile();

    for (const label of ["Played: 11", "Won: 7", "Lost: 4", "Win rate: 64%", "Games: +18"]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it("shows the best partner and both opponents with their records", async () => {
    apiMock.respond(
      "getPlayerStatistics",
      buildStatistics({
        bestPartner: { player: MARCO, played: 5, won: 4, lost: 1 },
        mostBeaten: { player: DIEGO, played: 6, won: 4, lost: 2 },
        toughestOpponent: { player: SARA, played: 4, won: 1, lost: 3 },
      }),
    );

    await renderOwnProfile();

    expect(screen.getByRole("button", { name: "Best partner" })).toHaveTextContent(
      /Marco Peña80% of 5/,
    );
    expect(screen.getByRole("button", { name: "Most beaten" })).toHaveTextContent(
      /Diego Ríos4 wins/,
    );
    expect(screen.getByRole("button", { name: "Toughest opponent" })).toHaveTextContent(
      /Sara Núñez3 losses/,
    );
  });

  it("marks the totals, the three records and the recent matches as lacking matches", async () => {
    await renderOwnProfile();

    expect(screen.getAllByText("Not enough matches yet")).toHaveLength(5);
  });

  it("limits the statistics and matches to the picked season", async () => {
    await renderOwnProfile({ seasons: [SEASON] });

    await pressButton("Season: All time");
    fireEvent.press(screen.getByRole("radio", { name: /Winter 2027/ }));
    await advanceTime(1);

    expect(apiMock.getRequests("getPlayerStatistics").at(-1)?.query).toEqual({
      seasonId: SEASON.id,
    });
    expect(apiMock.getRequests("listPlayerMatches").at(-1)?.query).toEqual({ seasonId: SEASON.id });
  });

  it("leads from three recent matches to all of them", async () => {
    apiMock.respond(
      "listPlayerMatches",
      buildPage(["a", "b", "c", "d"].map((id) => buildMatch({ id, status: "confirmed" }))),
    );
    await renderOwnProfile();
    expect(screen.getAllByText("Lucía / Marco")).toHaveLength(3);

    await pressButton("See all");

    expect(getCurrentUrl()).toBe("/players/lucia/matches");
    expect(screen.getAllByText("Lucía / Marco")).toHaveLength(4);
  });

  it.each([
    ["Settings", "/settings"],
    ["Edit profile", "/profile/edit"],
  ])("opens %s", async (buttonName, expectedPath) => {
    await renderOwnProfile();

    await pressButton(buttonName);

    expect(getCurrentPath()).toBe(expectedPath);
  });

  it("offers no friendship or moderation", async () => {
    await renderOwnProfile();

    expect(screen.queryByText(/Add friend|Block player|Report player/)).toBeNull();
  });

  it("shows a skeleton while loading", async () => {
    await renderApp("/profile");

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it("keeps the profile when only the statistics fail", async () => {
    apiMock.disconnect("getPlayerStatistics");

    await renderOwnProfile();
    await advanceTime(2000);

    expect(screen.getByText("We couldn’t load the statistics")).toBeOnTheScreen();
    expect(screen.getByLabelText("Global: 1200")).toBeOnTheScreen();
  });
});

describe("another player's profile", () => {
  it("shows the head-to-head record", async () => {
    const headToHead = { played: 5, viewerWon: 3, playerWon: 2, playedTogether: 4, wonTogether: 1 };
    apiMock.respond("getPlayerStatistics", buildStatistics({ headToHead }));

    await renderOtherProfile();

    expect(screen.getByLabelText("Wins against each other: you 3, Marco 2")).toBeOnTheScreen();
    expect(screen.getByText("Won 1 of 4")).toBeOnTheScreen();
  });

  it("marks both head-to-head rows as lacking matches", async () => {
    apiMock.respond("getPlayerStatistics", buildStatistics({ headToHead: NO_HEAD_TO_HEAD }));

    await renderOtherProfile();

    expect(screen.getAllByText("Not enough matches yet")).toHaveLength(7);
  });

  it.each([
    ["none", "Add friend", "sendFriendRequest"],
    ["incoming", "Accept", "acceptFriendRequest"],
    ["incoming", "Decline", "removeFriendship"],
    ["outgoing", "Cancel your request to Marco Peña", "removeFriendship"],
  ] as const)("with friendship %s offers “%s”", async (friendship, buttonName, operationId) => {
    await renderOtherProfile({ friendship });

    await pressButton(buttonName);

    expect(apiMock.getRequests(operationId)).toHaveLength(1);
  });

  it("asks before removing a friend", async () => {
    await renderOtherProfile({ friendship: "friends" });

    await pressButton("Remove");

    expect(screen.getByText("Remove Marco Peña?")).toBeOnTheScreen();
  });

  it.each([
    ["guest", "Guest player, with no account"],
    ["former", "This player has deleted their account."],
  ] as const)(
    "describes a %s player and offers no friendship or block",
    async (kind, expectedText) => {
      await renderOtherProfile({ kind });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(screen.queryByText(/Add friend|Block player/)).toBeNull();
    },
  );

  it("opens a guest on their latest season", async () => {
    await renderOtherProfile({ kind: "guest", seasons: [SEASON, { ...SEASON, id: "season-1" }] });

    expect(apiMock.getRequests("getPlayerStatistics").at(-1)?.query).toEqual({
      seasonId: SEASON.id,
    });
  });

  it("still offers all time for a guest", async () => {
    await renderOtherProfile({ kind: "guest", seasons: [SEASON] });

    await pressButton("Season: Thursday Crew · Winter 2027");
    fireEvent.press(screen.getByRole("radio", { name: /All time/ }));
    await advanceTime(1);

    expect(screen.getByRole("button", { name: "Season: All time" })).toBeOnTheScreen();
  });

  it("says when the player does not exist", async () => {
    apiMock.fail("getPlayer", { status: 404, code: "player_not_found" });

    await renderApp("/players/nobody");

    expect(screen.getByText("We can’t find this player")).toBeOnTheScreen();
  });

  it("reports a failed load", async () => {
    apiMock.disconnect("getPlayer");

    await renderApp("/players/marco");
    await advanceTime(2000);

    expect(screen.getByText("We couldn’t load this profile")).toBeOnTheScreen();
  });
});

describe("blocking", () => {
  it("replaces the friend action with a notice", async () => {
    await renderOtherProfile();
    apiMock.respond("blockPlayer", undefined);
    apiMock.respond("getPlayer", buildProfile(MARCO, { isBlocked: true }));

    await pressButton("Block player");
    await pressButton("Block");

    expect(screen.getByText("You’ve blocked this player.")).toBeOnTheScreen();
    expect(screen.queryByText("Add friend")).toBeNull();
  });

  it("is undone from the profile", async () => {
    await renderOtherProfile({ isBlocked: true });

    await pressButton("Unblock player");

    expect(apiMock.getRequests("unblockPlayer")).toMatchObject([{ path: "/blocks/marco" }]);
  });
});
