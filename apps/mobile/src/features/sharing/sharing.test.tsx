import type { MatchDetail } from "@remontada/api-client";
import { fireEvent, screen } from "@testing-library/react-native";

import { apiMock, buildPage, LUCIA, MARCO, pressButton, renderApp } from "../../testing";
import { buildLeague, buildSeason, buildStandings } from "../../testing/league-fixtures";
import { buildMatch } from "../../testing/match-fixtures";

async function openResultCard(overrides: Partial<MatchDetail>) {
  apiMock.respond("getMatch", buildMatch(overrides));
  const gateways = await renderApp("/matches/match-1");
  await pressButton("Share the result");
  return gateways;
}

async function openStandingsCard() {
  const gateways = await renderApp("/leagues/crew");
  await pressButton("Share the standings");
  return gateways;
}

beforeEach(() => {
  apiMock.respond("getLeague", buildLeague());
  apiMock.respond("getStandings", buildStandings([MARCO, LUCIA]));
});

describe("the result card", () => {
  test("is captured and handed to the share sheet", async () => {
    const { share } = await openResultCard({ status: "confirmed" });

    await pressButton("Share image");

    expect(share.shareImage).toHaveBeenCalledWith({
      uri: "file:///capture.png",
      fileName: "Remontada 6-3 6-4.png",
    });
  });

  test("marks a win after losing the first set", async () => {
    const sets = [
      { a: 6, b: 3 },
      { a: 4, b: 6 },
      { a: 0, b: 1 },
    ];

    await openResultCard({ status: "confirmed", winner: "B", sets });

    expect(screen.getByText("Comeback win", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test("reports a failed capture", async () => {
    const { viewCapture } = await openResultCard({ status: "confirmed" });
    jest.mocked(viewCapture.captureView).mockRejectedValue(new Error("Out of memory"));

    await pressButton("Share image");

    expect(screen.getByText("Something went wrong. Try again.")).toBeOnTheScreen();
  });

  test("is not offered for a disputed result", async () => {
    apiMock.respond("getMatch", buildMatch({ status: "disputed" }));

    await renderApp("/matches/match-1");

    expect(await screen.findByText("Disputed")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Share the result" })).toBeNull();
  });
});

describe("the standings card", () => {
  test("is shared under the league's and season's names", async () => {
    const { share } = await openStandingsCard();

    await pressButton("Share image");

    expect(share.shareImage).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: "Thursday Crew Winter 2027.png" }),
    );
  });

  test("says when it lists only the top ten", async () => {
    const players = Array.from({ length: 11 }, (_, index) => ({ ...MARCO, id: `player-${index}` }));
    apiMock.respond("getStandings", buildStandings(players));

    await openStandingsCard();

    expect(screen.getByText(/^Top 10 ·/, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test("cannot be shared before the first result", async () => {
    apiMock.respond("getStandings", buildStandings([]));

    await openStandingsCard();

    expect(screen.getByText("Nothing to share yet")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Share image" })).toBeNull();
  });
});

describe("a season's CSV", () => {
  test.each(["rank", "\uFEFFrank"])("starts with one byte order mark, given %j", async (body) => {
    apiMock.respond("exportSeasonStandings", body);
    const { share } = await openStandingsCard();

    fireEvent.press(screen.getByRole("tab", { name: "Spreadsheet" }));
    await pressButton(/^Standings/);

    expect(share.shareTextFile).toHaveBeenCalledWith(
      expect.objectContaining({ mimeType: "text/csv", content: "\uFEFFrank" }),
    );
  });

  test("is exported for the season chosen in League settings", async () => {
    const closedSeason = buildSeason({ id: "season-1", name: "Autumn 2026", status: "closed" });
    apiMock.respond("listSeasons", buildPage([buildSeason(), closedSeason]));
    await renderApp("/leagues/crew/settings");
    await pressButton("Export a season");
    await pressButton("Season: Winter 2027");

    fireEvent.press(await screen.findByRole("radio", { name: /Autumn 2026/ }));
    await pressButton(/^Matches/);

    expect(apiMock.getRequests("exportSeasonMatches")).toMatchObject([
      { path: "/seasons/season-1/exports/matches" },
    ]);
  });
});
