import type {
  MatchDetail,
  MatchOptions,
  PlayerOption,
  PlayerSummary,
  RatingScope,
  ScopeRating,
} from "@remontada/api-client";

import type { LocalResult } from "../stores/match-queue";
import { CLUB, DIEGO, LUCIA, MARCO, SARA } from "./fixtures";

const PLAYERS = [LUCIA, MARCO, SARA, DIEGO];
const STRAIGHT_SETS = [
  { a: 6, b: 3 },
  { a: 6, b: 4 },
];

/** A 6-3 6-4 win for Lucía and Marco between teams rated 1200. */
export function buildScopeRating(scope: RatingScope, deltaA = 19): ScopeRating {
  return {
    scope,
    teamARating: 1200,
    teamBRating: 1200,
    winChanceA: 0.5,
    gameMargin: 5,
    marginMultiplier: 1.208,
    changes: PLAYERS.map(({ id }, slotIndex) => {
      const delta = slotIndex < 2 ? deltaA : -deltaA;
      return { playerId: id, before: 1200, after: 1200 + delta, delta };
    }),
  };
}

/** A pending league match that Lucía logged: she and Marco beat Sara and Diego 6-3 6-4. */
export function buildMatch(overrides: Partial<MatchDetail> = {}): MatchDetail {
  return {
    id: "match-1",
    kind: "league",
    status: "pending",
    revision: 1,
    league: { id: "league-1", name: "Thursday Crew" },
    season: { id: "season-1", name: "Winter 2027", status: "active" },
    category: "open",
    club: CLUB,
    teamA: [LUCIA, MARCO],
    teamB: [SARA, DIEGO],
    sets: STRAIGHT_SETS,
    winner: "A",
    playedAt: new Date(Date.now() - 60 * 60_000).toISOString(),
    scheduledAt: null,
    loggedBy: LUCIA,
    confirmedBy: null,
    disputedBy: null,
    disputeReason: null,
    autoConfirmsAt: new Date(Date.now() + 71 * 60 * 60_000).toISOString(),
    isAutoConfirmed: false,
    isImported: false,
    countedScopes: [],
    viewerDelta: null,
    schedule: null,
    actions: [],
    ratingScopes: [
      buildScopeRating("global"),
      buildScopeRating("category", 18),
      buildScopeRating("season", 17),
    ],
    ...overrides,
  };
}

export function buildPlayerOption(
  player: PlayerSummary,
  overrides: Partial<PlayerOption> = {},
): PlayerOption {
  return { player, globalRating: 1200, categoryRatings: [], isRecent: true, ...overrides };
}

/** Options with one league, whose members are all of `players`. */
export function buildMatchOptions(
  players = PLAYERS.map((player) => buildPlayerOption(player)),
  seasonId = "season-1",
): MatchOptions {
  return {
    players,
    leagues: [
      {
        id: "league-1",
        name: "Thursday Crew",
        category: "open",
        activeSeason: { id: seasonId, name: "Winter 2027", status: "active" },
        members: players.map(({ player }) => ({ playerId: player.id, seasonRating: 1200 })),
      },
    ],
    friendlyPlayerIds: players
      .filter(({ player }) => player.kind === "account")
      .map(({ player }) => player.id),
    clubs: [CLUB],
    lastLeagueId: "league-1",
    lastClubId: CLUB.id,
  };
}

export function buildLocalResult(overrides: Partial<LocalResult> = {}): LocalResult {
  return {
    id: "match-1",
    league: { id: "league-1", seasonId: "season-1" },
    teamA: [LUCIA, MARCO],
    teamB: [SARA, DIEGO],
    sets: STRAIGHT_SETS,
    playedAt: new Date().toISOString(),
    club: CLUB,
    allowDuplicate: false,
    estimatedDelta: 19,
    ...overrides,
  };
}
