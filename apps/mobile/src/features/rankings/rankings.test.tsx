import { fireEvent, screen, within } from "@testing-library/react-native";
import { FlatList } from "react-native";

import {
  advanceTime,
  apiMock,
  DIEGO,
  getCurrentPath,
  LUCIA,
  MARCO,
  pressButton,
  renderApp,
  SARA,
} from "../../testing";
import { buildRankings, buildRatingHistory } from "../../testing/people-fixtures";
import { AXIS_WIDTH } from "./rating-plot";
import { getRatingAxis, getRatingSeries, getRatingTrend } from "./rating-series";

const CHART_WIDTH = 342;

async function renderChart(deltas: number[]) {
  apiMock.respond("listRankings", buildRankings([LUCIA]));
  apiMock.respond("getRatingHistory", buildRatingHistory(deltas));
  await renderApp("/rankings");
  const chart = screen.getByRole("slider");
  fireEvent(chart, "layout", { nativeEvent: { layout: { width: CHART_WIDTH } } });
  await advanceTime(1000);
  return chart;
}

function selectFriendsAudience() {
  fireEvent.press(within(screen.getByLabelText("Players to rank")).getByText("Friends"));
}

describe("the rating series", () => {
  it("starts at the rating before the first match", () => {
    expect(getRatingSeries(buildRatingHistory([19, -5]).points)).toEqual([1200, 1219, 1214]);
  });

  it.each([
    [[1200, 1200], { minimum: 1200, step: 10, sectionCount: 1 }],
    [[1200, 1181], { minimum: 1180, step: 10, sectionCount: 2 }],
    [[1188, 1287], { minimum: 1170, step: 30, sectionCount: 4 }],
    [[905, 1790], { minimum: 900, step: 300, sectionCount: 3 }],
  ])("fits a round axis to %j", (ratings, expectedAxis) => {
    expect(getRatingAxis(ratings)).toEqual(expectedAxis);
  });

  it.each([
    [3, "matches", 3],
    [22, "weeks", 3],
    [92, "months", 3],
  ])("describes %i daily matches in %s", (matchCount, unit, count) => {
    const { points } = buildRatingHistory(Array(matchCount).fill(1));

    expect(getRatingTrend(points, Date.now())).toEqual({ delta: matchCount, unit, count });
  });
});

describe("the rating chart", () => {
  it("explains itself before the first match", async () => {
    apiMock.respond("getRatingHistory", buildRatingHistory([]));

    await renderApp("/rankings");

    expect(
      screen.getByText("Your chart starts with your first confirmed match."),
    ).toBeOnTheScreen();
  });

  it("summarises a single match", async () => {
    expect(await renderChart([19])).toHaveAccessibleName(
      "Rating history: from 1200 to 1219 in 1 match.",
    );
  });

  it("summarises hundreds of matches", async () => {
    const deltas = Array.from({ length: 300 }, (_, index) => (index < 200 ? 2 : -5));

    expect(await renderChart(deltas)).toHaveAccessibleName(
      "Rating history: from 1200 to 1100 over 300 matches. Highest 1600, lowest 1100.",
    );
  });

  it("opens the match of a touched point", async () => {
    const chart = await renderChart([19, -12, 15]);

    fireEvent(chart, "responderGrant", { nativeEvent: { locationX: AXIS_WIDTH + 200 } });
    await pressButton("View match");

    expect(getCurrentPath()).toBe("/matches/match-1");
  });

  it("drops the selection when the touch becomes a scroll", async () => {
    const chart = await renderChart([19, -12]);

    fireEvent(chart, "responderGrant", { nativeEvent: { locationX: AXIS_WIDTH } });
    fireEvent(chart, "responderTerminate");

    expect(screen.queryByText("View match")).toBeNull();
  });

  it("lets a screen reader step to the previous match", async () => {
    const chart = await renderChart([19, -12]);

    fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName: "decrement" } });

    expect(chart).toHaveAccessibilityValue({ text: "Yesterday: 1219, +19" });
  });
});

describe("Rankings", () => {
  it("opens a ranked player's profile", async () => {
    apiMock.respond("listRankings", buildRankings([MARCO, LUCIA]));
    await renderApp("/rankings");

    fireEvent.press(screen.getByLabelText("Rank 1, Marco Peña, rating 1300"));

    expect(getCurrentPath()).toBe("/players/marco");
  });

  it("filters by audience and category", async () => {
    await renderApp("/rankings");

    selectFriendsAudience();
    fireEvent.press(screen.getByRole("radio", { name: "Mixed" }));
    await advanceTime(1);

    expect(apiMock.getRequests("listRankings").at(-1)?.query).toEqual({
      audience: "friends",
      category: "mixed",
    });
  });

  it("charts the selected category", async () => {
    apiMock.respondWith("getRatingHistory", ({ query }) =>
      buildRatingHistory(query.category === "mixed" ? [43] : []),
    );
    await renderApp("/rankings");

    fireEvent.press(screen.getByRole("radio", { name: "Mixed" }));

    expect(await screen.findByText("+43 in 1 match")).toBeOnTheScreen();
  });

  it("loads the next page at the end of the list", async () => {
    apiMock.respondWith("listRankings", ({ query }) =>
      query.cursor ? buildRankings([DIEGO]) : buildRankings([MARCO], { nextCursor: "page-2" }),
    );
    await renderApp("/rankings");

    fireEvent(screen.UNSAFE_getByType(FlatList), "endReached");

    expect(await screen.findByText("Diego Ríos")).toBeOnTheScreen();
  });

  it("pins the viewer's row while it is off screen", async () => {
    apiMock.respond(
      "listRankings",
      buildRankings([MARCO, SARA], {
        viewerRow: { rank: 412, player: LUCIA, rating: 1187, clubName: null },
      }),
    );
    await renderApp("/rankings");

    fireEvent(screen.UNSAFE_getByType(FlatList), "viewableItemsChanged", {
      viewableItems: [{ key: MARCO.id }],
    });

    expect(screen.getByLabelText("Rank 412, Lucía Ortega (You), rating 1187")).toBeOnTheScreen();
  });

  it("unpins the viewer's row when a filter lists it", async () => {
    apiMock.respond("listRankings", buildRankings([MARCO, LUCIA]));
    await renderApp("/rankings");
    fireEvent(screen.UNSAFE_getByType(FlatList), "viewableItemsChanged", {
      viewableItems: [{ key: MARCO.id }],
    });
    apiMock.respond("listRankings", buildRankings([LUCIA]));

    selectFriendsAudience();

    await screen.findByText("Find friends");
    expect(screen.getAllByLabelText(/Lucía Ortega \(You\)/)).toHaveLength(1);
  });

  it("sends a player with no friends to the Friends tab", async () => {
    apiMock.respond("listRankings", buildRankings([LUCIA]));
    await renderApp("/rankings");
    selectFriendsAudience();

    fireEvent.press(await screen.findByText("Find friends"));

    expect(getCurrentPath()).toBe("/friends");
  });

  it("shows an empty ranking", async () => {
    apiMock.respond("listRankings", buildRankings([]));

    await renderApp("/rankings");

    expect(screen.getByText("Nobody is ranked yet")).toBeOnTheScreen();
  });

  it("shows skeletons for the chart and the list while loading", async () => {
    await renderApp("/rankings");

    expect(screen.getAllByRole("progressbar", { name: "Loading" })).toHaveLength(2);
  });

  it.each([
    ["listRankings", "We couldn’t load the rankings"],
    ["getRatingHistory", "We couldn’t load your rating history."],
  ] as const)("offers a retry when %s fails", async (operationId, expectedMessage) => {
    apiMock.disconnect(operationId);

    await renderApp("/rankings");
    await advanceTime(2000);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });
});
