import type { SetScore } from "@remontada/api-client";

import {
  countSetsWon,
  getSetError,
  getWinner,
  MAX_SET_COUNT,
  type SetErrorCode,
} from "../matches/match-score";

/** A set being entered: null is an empty cell. */
export interface SetEntry {
  a: number | null;
  b: number | null;
}

export interface ScoreCell {
  setIndex: number;
  side: keyof SetEntry;
}

export interface ScoreError {
  code: SetErrorCode | "incomplete" | "empty" | "tiedSets";
  setIndex: number;
}

export const FIRST_CELL: ScoreCell = { setIndex: 0, side: "a" };
export const EMPTY_SET: SetEntry = { a: null, b: null };

export function isSetComplete(entry: SetEntry): entry is SetScore {
  return entry.a !== null && entry.b !== null;
}

export function isSetEmpty(entry: SetEntry): boolean {
  return entry.a === null && entry.b === null;
}

/** Pads `sets` with empty entries, one for each column of the score grid. */
export function createSetEntries(sets: readonly SetScore[] = []): SetEntry[] {
  return Array.from({ length: MAX_SET_COUNT }, (_, setIndex) => sets[setIndex] ?? EMPTY_SET);
}

export function updateSetEntry(
  entries: readonly SetEntry[],
  setIndex: number,
  update: Partial<SetEntry>,
): SetEntry[] {
  return entries.map((entry, index) => (index === setIndex ? { ...entry, ...update } : entry));
}

/** Returns the cell that takes the next key, after `cell` was filled to give `entries`. */
export function getNextCell(entries: readonly SetEntry[], cell: ScoreCell): ScoreCell {
  const entry = entries[cell.setIndex] ?? EMPTY_SET;
  if (cell.side === "a") return { ...cell, side: "b" };
  if (!isSetComplete(entry)) return { ...cell, side: "a" };
  if (getSetError(entry, cell.setIndex) !== null) return cell;

  const playedSets = entries.slice(0, cell.setIndex + 1).filter(isSetComplete);
  const isDecided = countSetsWon(playedSets, "A") === 2 || countSetsWon(playedSets, "B") === 2;
  if (isDecided || cell.setIndex === MAX_SET_COUNT - 1) return cell;
  return { setIndex: cell.setIndex + 1, side: "a" };
}

/** Returns the first complete set that is invalid. It is shown while the player is still typing. */
export function findInvalidSet(entries: readonly SetEntry[]): ScoreError | null {
  for (const [setIndex, entry] of entries.entries()) {
    const code = isSetComplete(entry) ? getSetError(entry, setIndex) : null;
    if (code !== null) return { code, setIndex };
  }
  return null;
}

/** Returns why `entries` cannot be saved, or null when they are a valid result. */
export function findScoreError(entries: readonly SetEntry[]): ScoreError | null {
  if (entries.every(isSetEmpty)) return { code: "empty", setIndex: 0 };
  const invalidSet = findInvalidSet(entries);
  if (invalidSet !== null) return invalidSet;

  const incompleteIndex = entries.findIndex(
    (entry, index) => !isSetComplete(entry) && !entries.slice(index).every(isSetEmpty),
  );
  if (incompleteIndex >= 0) return { code: "incomplete", setIndex: incompleteIndex };

  const sets = entries.filter(isSetComplete);
  return getWinner(sets) === null ? { code: "tiedSets", setIndex: sets.length } : null;
}
