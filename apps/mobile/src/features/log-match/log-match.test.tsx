import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { randomUUID } from "expo-crypto";

import { enqueueResult, replaceQueueEntry, useMatchQueueStore } from "../../stores/match-queue";
import {
  advanceTime,
  apiMock,
  CLUB,
  DIEGO,
  getCurrentUrl,
  LUCIA,
  MARCO,
  pickPlayers,
  pressButton,
  renderApp,
  SARA,
  setOnline,
  VIEWER_ID,
} from "../../testing";
import {
  buildLocalResult,
  buildMatch,
  buildMatchOptions,
  buildPlayerOption,
  buildScopeRating,
} from "../../testing/match-fixtures";
import { buildScheduledMatch } from "../../testing/schedule-fixtures";
import * as playerSlotModule from "./player-slot-button";
import * as timeAndClubModule from "./time-and-club-fields";

jest.mock("expo-crypto", () => ({ randomUUID: jest.fn() }));
jest.mock("expo-haptics");

const GUEST = { id: "guest", displayName: "Iker Soto", photoUrl: null, kind: "guest" } as const;
const DUPLICATE = { status: 409, code: "match_duplicate", details: { matchId: "other-match" } };

function pressKeys(...keys: number[]) {
  for (const games of keys) {
    fireEvent.press(screen.getByLabelText(games === 1 ? "1 game" : `${games} games`));
  }
}

async function openWithPlayers() {
  await renderApp("/matches/log");
  await pickPlayers("Marco Peña", "Sara Núñez", "Diego Ríos");
}

async function reviewStraightSets() {
  pressKeys(6, 3, 6, 4);
  await pressButton("Review result");
}

async function saveStraightSets() {
  await reviewStraightSets();
  await pressButton("Save result");
}

function getSentBodies() {
  return apiMock.getRequests("logMatch").map(({ body }) => body);
}

function buildPlayedScheduledMatch() {
  return buildScheduledMatch({
    id: "scheduled-1",
    scheduledAt: new Date(Date.now() - 2 * 60 * 60_000).toISOString(),
    lineup: [SARA, DIEGO, MARCO, LUCIA],
  });
}

beforeEach(() => {
  useMatchQueueStore.setState(useMatchQueueStore.getInitialState());
  jest.mocked(randomUUID).mockReturnValue("new-match");
  apiMock.respond("getMatchFormOptions", buildMatchOptions());
  apiMock.respond("previewMatch", {
    category: "open",
    confirmsImmediately: false,
    ratingScopes: [buildScopeRating("global", 21), buildScopeRating("season", 15)],
  });
  apiMock.respond("logMatch", buildMatch({ id: "new-match" }));
});

describe("entering a result", () => {
  test("saves with the last league and club, and opens the match", async () => {
    await openWithPlayers();

    await saveStraightSets();

    expect(getSentBodies()).toEqual([
      {
        id: "new-match",
        seasonId: "season-1",
        teamA: ["lucia", "marco"],
        teamB: ["sara", "diego"],
        sets: [
          { a: 6, b: 3 },
          { a: 6, b: 4 },
        ],
        playedAt: expect.any(String),
        clubId: CLUB.id,
        allowDuplicate: false,
      },
    ]);
    expect(getCurrentUrl()).toBe("/matches/new-match");
  });

  test("stores the result before the first attempt", async () => {
    let storageDuringRequest = null;
    apiMock.respondWith("logMatch", async () => {
      storageDuringRequest = await AsyncStorage.getItem(`match-queue:${VIEWER_ID}`);
      return buildMatch({ id: "new-match" });
    });
    await openWithPlayers();

    await saveStraightSets();

    expect(storageDuringRequest).toContain("new-match");
  });

  test("saving refreshes the options, so that the next form preselects the same context", async () => {
    await openWithPlayers();

    await saveStraightSets();

    expect(apiMock.getRequests("getMatchFormOptions")).toHaveLength(2);
  });

  test("6-5 blocks the review with a message that names the set's score", async () => {
    await openWithPlayers();

    pressKeys(6, 5);
    await pressButton("Review result");

    expect(
      screen.getByText("6-5 isn’t a valid set. After 5-5 it ends 7-5 or 7-6."),
    ).toBeOnTheScreen();
    expect(screen.queryByText("Save result")).toBeNull();
  });

  test("a super tie-break is recorded as 0-1", async () => {
    await openWithPlayers();
    pressKeys(6, 3, 4, 6);

    await pressButton("Super tie-break won by Sara / Diego");
    await pressButton("Review result");

    expect(screen.getByText("You lost")).toBeOnTheScreen();
    expect(screen.getByText("6-3 4-6 0-1")).toBeOnTheScreen();
  });

  test("a key press renders nothing outside the score", async () => {
    const spies = [
      jest.spyOn(playerSlotModule, "PlayerSlotButton"),
      jest.spyOn(timeAndClubModule, "TimeAndClubFields"),
    ];
    await openWithPlayers();
    const getRenderCounts = () => spies.map((spy) => spy.mock.calls.length);
    const initialCounts = getRenderCounts();

    pressKeys(6, 3, 6, 4);
    await advanceTime(10);

    expect(initialCounts).not.toContain(0);
    expect(getRenderCounts()).toEqual(initialCounts);
  });

  test("closing the form asks before discarding", async () => {
    await openWithPlayers();

    await pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("choosing players", () => {
  test("search ignores case and accents", async () => {
    await renderApp("/matches/log");

    fireEvent.changeText(await screen.findByLabelText("Search players"), "NUNEZ");

    expect(screen.getAllByRole("checkbox")).toEqual([
      screen.getByRole("checkbox", { name: "Sara Núñez" }),
    ]);
  });

  test("switching to a friendly frees a guest's slot", async () => {
    apiMock.respond(
      "getMatchFormOptions",
      buildMatchOptions([LUCIA, MARCO, SARA, GUEST].map((player) => buildPlayerOption(player))),
    );
    await renderApp("/matches/log");
    await pickPlayers("Marco Peña", "Sara Núñez", "Iker Soto, Guest");

    fireEvent.press(screen.getByRole("radio", { name: "Friendly" }));

    expect(screen.getByRole("button", { name: "Add opponent" })).toBeOnTheScreen();
  });

  test("with nobody to pick, the sheet leads to the league", async () => {
    apiMock.respond("getMatchFormOptions", buildMatchOptions([buildPlayerOption(LUCIA)]));
    await renderApp("/matches/log");

    await pressButton("Open the league");

    expect(getCurrentUrl()).toBe("/leagues/league-1");
  });

  test("one tap applies the most even pairing", async () => {
    const players = [LUCIA, MARCO, SARA, DIEGO].map((player, index) =>
      buildPlayerOption(player, { globalRating: 1400 - index * 100 }),
    );
    apiMock.respond("getMatchFormOptions", buildMatchOptions(players));
    await openWithPlayers();

    await pressButton("Use these teams");

    expect(screen.getByText("Set 1 · games for Lucía / Diego")).toBeOnTheScreen();
  });
});

describe("the preview", () => {
  test("shows the server's changes for the selected scope", async () => {
    await openWithPlayers();
    await reviewStraightSets();

    fireEvent.press(screen.getByRole("tab", { name: "Winter 2027" }));

    expect(screen.getByLabelText("Lucía Ortega: from 1200 to 1215, +15")).toBeOnTheScreen();
  });

  test("is marked as an estimate offline", async () => {
    await openWithPlayers();
    await setOnline(false);

    await reviewStraightSets();

    expect(screen.getByText("Estimate")).toBeOnTheScreen();
    expect(screen.getByLabelText("Lucía Ortega: from 1200 to 1219, +19")).toBeOnTheScreen();
  });
});

describe("when the server does not accept the result", () => {
  test("a slow server closes the form with the result queued", async () => {
    apiMock.respondWith(
      "logMatch",
      () =>
        new Promise((resolve) => setTimeout(() => resolve(buildMatch({ id: "new-match" })), 8_000)),
    );
    await openWithPlayers();

    await saveStraightSets();
    await advanceTime(4_000);

    expect(getCurrentUrl()).toBe("/");
    await advanceTime(4_000);
    expect(getSentBodies()).toHaveLength(1);
  });

  test("a refusal shows its message and keeps the input", async () => {
    apiMock.fail("logMatch", {
      status: 422,
      code: "player_not_member",
      message: "Every player must be a member.",
    });
    await openWithPlayers();

    await saveStraightSets();

    expect(screen.getByText("Every player must be a member.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Set 2, Sara / Diego: 4")).toBeOnTheScreen();
  });

  test("a duplicate can be opened", async () => {
    apiMock.fail("logMatch", DUPLICATE);
    await openWithPlayers();
    await saveStraightSets();

    await pressButton("Open that match");

    expect(getCurrentUrl()).toBe("/matches/other-match");
  });

  test("a duplicate can be saved as another match", async () => {
    apiMock.fail("logMatch", DUPLICATE);
    await openWithPlayers();
    await saveStraightSets();

    await pressButton("This is another match");

    expect(getSentBodies()).toMatchObject([{ allowDuplicate: false }, { allowDuplicate: true }]);
  });
});

describe("a prefilled form", () => {
  test("converts a scheduled match under its id, with the viewer's team first", async () => {
    const match = buildPlayedScheduledMatch();
    apiMock.respond("getMatch", match);
    await renderApp("/matches/log?scheduledMatchId=scheduled-1");
    await screen.findByText("Review result");

    await saveStraightSets();

    expect(getSentBodies()[0]).toMatchObject({
      id: "scheduled-1",
      teamA: ["lucia", "marco"],
      teamB: ["sara", "diego"],
      playedAt: match.scheduledAt,
    });
  });

  test("saves the result of a cancelled match under a new id", async () => {
    apiMock.respond("getMatch", buildPlayedScheduledMatch());
    apiMock.fail("logMatch", { status: 409, code: "match_cancelled" });
    await renderApp("/matches/log?scheduledMatchId=scheduled-1");
    await screen.findByText("Review result");
    await saveStraightSets();

    await pressButton("Review result");
    await pressButton("Save result");

    expect(getSentBodies()).toMatchObject([{ id: "scheduled-1" }, { id: "new-match" }]);
  });

  test("saves a closed season's draft in the current season", async () => {
    const entry = await enqueueResult(VIEWER_ID, buildLocalResult({ id: "new-match" }));
    const refusal = {
      code: "season_closed",
      message: "This season has ended.",
      duplicateMatchId: null,
    };
    await replaceQueueEntry(VIEWER_ID, entry, { status: "draft", result: entry.result, refusal });
    apiMock.respond("getMatchFormOptions", buildMatchOptions(undefined, "season-2"));
    await renderApp("/matches/log?draftId=new-match");

    await pressButton("Review result");
    await pressButton("Save result");

    expect(getSentBodies()).toMatchObject([{ seasonId: "season-2", sets: entry.result.sets }]);
    expect(useMatchQueueStore.getState().entriesByPlayerId[VIEWER_ID]).toEqual([]);
  });

  test("resubmits an edited result with its revision", async () => {
    apiMock.respond("getMatch", buildMatch({ status: "disputed", revision: 3, actions: ["edit"] }));
    apiMock.respond("resubmitMatch", buildMatch({ revision: 4 }));
    await renderApp("/matches/log?editMatchId=match-1");
    await screen.findByText("Review result");

    pressKeys(7, 5);
    await pressButton("Review result");
    await pressButton("Send again");

    expect(apiMock.getRequests("resubmitMatch")).toMatchObject([
      {
        body: {
          revision: 3,
          sets: [
            { a: 7, b: 5 },
            { a: 6, b: 4 },
          ],
        },
      },
    ]);
  });
});
