import type {
  Guest,
  LeagueDetail,
  LeagueMember,
  PlayerSummary,
  SeasonSummary,
  SeasonView,
  StandingsPage,
  StandingsRow,
} from "@remontada/api-client";

import { buildPage, LUCIA, MARCO, SARA, VIEWER_ID } from "./fixtures";

export function buildSeason(overrides: Partial<SeasonView> = {}): SeasonView {
  return {
    id: "season-2",
    name: "Winter 2027",
    number: 2,
    status: "active",
    startedAt: "2027-01-01T10:00:00Z",
    endedAt: null,
    champion: null,
    ...overrides,
  };
}

/** A private league whose admin is the viewer. */
export function buildLeague(overrides: Partial<LeagueDetail> = {}): LeagueDetail {
  return {
    id: "crew",
    name: "Thursday Crew",
    category: "open",
    visibility: "private",
    requiresApproval: false,
    club: null,
    activeSeason: buildSeason(),
    memberCount: 4,
    viewerRank: null,
    viewerRole: "admin",
    viewerNeedsApproval: false,
    joinRequestCount: 0,
    adminId: LUCIA.id,
    admin: LUCIA,
    inviteCode: "K7QM4XPD",
    inviteUrl: "https://remontada.example/join/K7QM4XPD",
    publicStandingsUrl: null,
    ...overrides,
  };
}

/** A league whose admin is Marco, with the viewer as a member. */
export function buildOthersLeague(overrides: Partial<LeagueDetail> = {}): LeagueDetail {
  return buildLeague({
    viewerRole: "member",
    adminId: MARCO.id,
    admin: MARCO,
    inviteCode: null,
    inviteUrl: null,
    ...overrides,
  });
}

export function buildMember(
  player: PlayerSummary,
  overrides: Partial<LeagueMember> = {},
): LeagueMember {
  return {
    player,
    status: "active",
    isAdmin: false,
    level: 3.5,
    globalRating: 1200,
    joinedAt: "2027-01-01T10:00:00Z",
    ...overrides,
  };
}

/** Ranks `players` in the given order: 1300 for the first, and 10 less for each next one. */
export function buildStandings(players: PlayerSummary[]): StandingsPage {
  const rows = players.map((player, index): StandingsRow => ({
    rank: index + 1,
    player,
    rating: 1300 - index * 10,
    played: 2,
    won: 1,
    gameDifference: 0,
    recentForm: ["loss", "win"],
  }));
  return { ...buildPage(rows), viewerRow: rows.find((row) => row.player.id === VIEWER_ID) ?? null };
}

/** A closed season that Marco won. */
export function buildSeasonSummary(): SeasonSummary {
  const podium = buildStandings([MARCO, LUCIA, SARA]).items;
  return {
    league: { id: "crew", name: "Thursday Crew" },
    season: { id: "season-2", name: "Winter 2027", status: "closed" },
    champion: podium[0] ?? null,
    podium,
    biggestClimb: { player: SARA, points: 64 },
    bestPair: { players: [LUCIA, MARCO], played: 5, won: 4 },
    matchCount: 12,
  };
}

export function buildGuest(): Guest {
  return {
    player: { id: "toni", displayName: "Toni", photoUrl: null, kind: "guest" },
    matchCount: 6,
  };
}
