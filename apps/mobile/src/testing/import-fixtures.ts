import type { ImportName, ImportPreview, ImportRow, ImportSummary } from "@remontada/api-client";

import { LUCIA, MARCO } from "./fixtures";

/** A name that would become a new guest. */
function buildImportName(name: string, overrides: Partial<ImportName> = {}): ImportName {
  return {
    name,
    rowCount: 2,
    player: null,
    guestName: name,
    error: null,
    suggestedPlayerIds: [],
    ...overrides,
  };
}

export function buildImportRow(overrides: Partial<ImportRow> = {}): ImportRow {
  return {
    lineNumber: 2,
    status: "new",
    playedOn: "2025-03-13",
    teamA: ["Lucía Ortega", "Toni"],
    teamB: ["Antonio", "Marquitos"],
    sets: [{ a: 6, b: 3 }],
    error: null,
    errorCode: null,
    ...overrides,
  };
}

/** A preview of two matches that is ready to import. The file's third column is empty. */
export function buildImportPreview(overrides: Partial<ImportPreview> = {}): ImportPreview {
  return {
    blocker: null,
    questions: [],
    columns: [
      { index: 0, header: "Pairs", samples: ["Lucía / Toni v Antonio / Eva"], role: "both_teams" },
      { index: 1, header: "Court", samples: ["1-2"], role: "score" },
      { index: 3, header: "Outcome", samples: ["6-3"], role: "ignored" },
    ],
    columnError: null,
    newMatchCount: 2,
    duplicateCount: 0,
    refusedCount: 0,
    newGuestCount: 3,
    firstPlayedOn: "2025-03-13",
    lastPlayedOn: "2026-01-15",
    names: [
      buildImportName("Antonio"),
      buildImportName("Lucía Ortega", { player: LUCIA, guestName: null }),
      buildImportName("Marquitos", { suggestedPlayerIds: [MARCO.id] }),
      buildImportName("Toni"),
    ],
    players: [LUCIA, MARCO],
    rows: [buildImportRow(), buildImportRow({ lineNumber: 3 })],
    standings: [
      { rank: 1, name: "Toni", player: null, rating: 1236, played: 2, won: 2, gameDifference: 6 },
    ],
    ...overrides,
  };
}

export function buildImportSummary(overrides: Partial<ImportSummary> = {}): ImportSummary {
  return {
    id: "import-1",
    fileName: "results.csv",
    seasonId: "season-2",
    seasonName: "Winter 2027",
    hasCreatedSeason: false,
    matchCount: 2,
    createdAt: "2027-01-05T10:00:00Z",
    canUndo: true,
    ...overrides,
  };
}
