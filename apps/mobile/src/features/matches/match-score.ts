import type { SetScore } from "@remontada/api-client";

export type TeamSide = "A" | "B";

export type SetErrorCode = "unfinished" | "noTwoGameLead" | "tooManyGames" | "earlySuperTieBreak";

export const MAX_SET_COUNT = 3;
const MAX_GAME_COUNT = 7;
export const SUPER_TIE_BREAK_SET_INDEX = 2;

export function isSuperTieBreak({ a, b }: SetScore): boolean {
  return Math.max(a, b) === 1 && Math.min(a, b) === 0;
}

/** Returns why `set` is invalid at the zero-based `setIndex`, or null when it is valid. */
export function getSetError(set: SetScore, setIndex: number): SetErrorCode | null {
  if (isSuperTieBreak(set)) {
    return setIndex === SUPER_TIE_BREAK_SET_INDEX ? null : "earlySuperTieBreak";
  }
  const winnerGames = Math.max(set.a, set.b);
  const loserGames = Math.min(set.a, set.b);
  if (winnerGames < 6 || loserGames < 0) return "unfinished";
  if (winnerGames === 6) return loserGames <= 4 ? null : "noTwoGameLead";
  if (winnerGames > MAX_GAME_COUNT || loserGames < 5) return "tooManyGames";
  return loserGames === MAX_GAME_COUNT ? "noTwoGameLead" : null;
}

export function countSetsWon(sets: readonly SetScore[], side: TeamSide): number {
  return sets.filter(({ a, b }) => (side === "A" ? a > b : b > a)).length;
}

/** Returns the side with more sets, or null when the set count is tied. */
export function getWinner(sets: readonly SetScore[]): TeamSide | null {
  const setDifference = countSetsWon(sets, "A") - countSetsWon(sets, "B");
  if (setDifference === 0) return null;
  return setDifference > 0 ? "A" : "B";
}

export function getGameMargin(sets: readonly SetScore[]): number {
  return Math.abs(sets.reduce((difference, { a, b }) => difference + a - b, 0));
}

/** Formats `set` as "6-3", with the games of `firstSide` first. */
export function formatSet({ a, b }: SetScore, firstSide: TeamSide = "A"): string {
  return firstSide === "A" ? `${a}-${b}` : `${b}-${a}`;
}

/** Formats `sets` as "6-3 6-4", with the games of `firstSide` first. */
export function formatSets(sets: readonly SetScore[], firstSide: TeamSide = "A"): string {
  return sets.map((set) => formatSet(set, firstSide)).join(" ");
}
