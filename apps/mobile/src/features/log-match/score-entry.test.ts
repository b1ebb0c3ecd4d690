import vectors from "@remontada/api-client/test-vectors/ratings.json";

import { findEvenPairing } from "../matches/even-pairing";
import { getWinner } from "../matches/match-score";
import { estimateScopeRating } from "../matches/rating-estimate";
import {
  createSetEntries,
  EMPTY_SET,
  findScoreError,
  FIRST_CELL,
  getNextCell,
  updateSetEntry,
} from "./score-entry";

function pressKeys(...keys: number[]) {
  let entries = createSetEntries();
  let cell = FIRST_CELL;
  for (const games of keys) {
    entries = updateSetEntry(entries, cell.setIndex, { [cell.side]: games });
    cell = getNextCell(entries, cell);
  }
  return { entries, cell };
}

function createPlayers(ratings: number[]) {
  return ratings.map((rating, index) => ({ id: `player-${index}`, rating }));
}

describe("the server's test vectors", () => {
  // The score grid has three columns, so a fourth set cannot be entered.
  const scores = vectors.scores.filter(({ sets }) => sets.length <= 3);

  test.each(scores.filter(({ error }) => error === null))("accepts $name", ({ sets, winner }) => {
    expect(findScoreError(createSetEntries(sets))).toBeNull();
    expect(getWinner(sets)).toBe(winner);
  });

  test.each(scores.filter(({ error }) => error !== null))("refuses $name", ({ sets, setIndex }) => {
    expect(findScoreError(createSetEntries(sets))?.setIndex).toBe(setIndex ?? sets.length);
  });

  test.each(vectors.estimates)("estimates $name", (vector) => {
    const rating = estimateScopeRating(
      "global",
      createPlayers(vector.teamA),
      createPlayers(vector.teamB),
      vector.sets,
    );

    expect(rating).toMatchObject({
      teamARating: vector.teamARating,
      teamBRating: vector.teamBRating,
      gameMargin: vector.gameMargin,
      winChanceA: expect.closeTo(vector.winChanceA, 5),
      marginMultiplier: expect.closeTo(vector.marginMultiplier, 5),
    });
    const deltaB = 0 - vector.deltaA;
    expect(rating.changes.map(({ delta }) => delta)).toEqual([
      vector.deltaA,
      vector.deltaA,
      deltaB,
      deltaB,
    ]);
  });
});

describe("score errors", () => {
  test.each([
    [6, 5, "noTwoGameLead"],
    [6, 6, "noTwoGameLead"],
    [7, 7, "noTwoGameLead"],
    [7, 4, "tooManyGames"],
    [5, 3, "unfinished"],
    [1, 0, "earlySuperTieBreak"],
  ])("%i-%i is refused as %s", (a, b, code) => {
    expect(findScoreError(createSetEntries([{ a, b }]))).toEqual({ code, setIndex: 0 });
  });

  test("a set with one empty cell is incomplete", () => {
    expect(findScoreError(pressKeys(6, 3, 6).entries)).toEqual({ code: "incomplete", setIndex: 1 });
  });

  test("an empty set before a filled one is incomplete", () => {
    expect(findScoreError([EMPTY_SET, { a: 6, b: 3 }, EMPTY_SET])).toEqual({
      code: "incomplete",
      setIndex: 0,
    });
  });
});

describe("the active cell", () => {
  test.each([
    ["advances to the opponents' games", [6], { setIndex: 0, side: "b" }],
    ["advances to the next set after a valid one", [6, 3], { setIndex: 1, side: "a" }],
    ["stays on an invalid set", [6, 5], { setIndex: 0, side: "b" }],
    ["stays on the second set after 2-0", [6, 3, 6, 4], { setIndex: 1, side: "b" }],
    ["advances to the third set after 1-1", [6, 3, 4, 6], { setIndex: 2, side: "a" }],
    ["stays on the last cell", [6, 3, 4, 6, 7, 5], { setIndex: 2, side: "b" }],
  ])("%s", (_name, keys, expectedCell) => {
    expect(pressKeys(...keys).cell).toEqual(expectedCell);
  });
});

describe("findEvenPairing", () => {
  test("pairs the strongest player with the weakest", () => {
    const { teamA } = findEvenPairing(createPlayers([1400, 1300, 1200, 1100]));

    expect(teamA.map(({ rating }) => rating)).toEqual([1400, 1100]);
  });

  test("keeps the current pairing when another is only as even", () => {
    const { teamA } = findEvenPairing(createPlayers([1200, 1200, 1200, 1200]));

    expect(teamA.map(({ id }) => id)).toEqual(["player-0", "player-1"]);
  });
});
