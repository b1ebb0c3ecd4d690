import type {
  Home,
  MatchTotals,
  NotificationView,
  PlayerListItem,
  PlayerProfile,
  PlayerStatistics,
  PlayerSummary,
  RankingPage,
  RatingHistory,
} from "@remontada/api-client";

import { buildPage, CLUB, LUCIA, MARCO, VIEWER_ID } from "./fixtures";

const DAY_MS = 24 * 60 * 60_000;
const NO_TOTALS: MatchTotals = { played: 0, won: 0, lost: 0, winRate: null, gameDifference: 0 };

/** The Home of a new account. */
export function buildHome(overrides: Partial<Home> = {}): Home {
  return {
    player: LUCIA,
    globalRating: 1200,
    lastDelta: null,
    rank: null,
    rankedPlayerCount: 3180,
    ratingTrend: [],
    actionMatches: [],
    pendingMatches: [],
    nextMatch: null,
    leagues: [],
    friendRequests: [],
    unreadNotificationCount: 0,
    ...overrides,
  };
}

export function buildPlayerListItem(
  player: PlayerSummary,
  overrides: Partial<PlayerListItem> = {},
): PlayerListItem {
  return {
    ...player,
    level: 3.5,
    clubName: CLUB.name,
    globalRating: 1200,
    categoryRatings: [],
    friendship: "friends",
    ...overrides,
  };
}

export function buildProfile(
  player: PlayerSummary,
  overrides: Partial<PlayerProfile> = {},
): PlayerProfile {
  return {
    ...player,
    level: 3.5,
    hand: "right",
    style: "backhand",
    homeClub: CLUB,
    globalRating: 1200,
    categoryRatings: [],
    rank: null,
    totals: NO_TOTALS,
    friendship: "none",
    isBlocked: false,
    seasons: [],
    ...overrides,
  };
}

export function buildStatistics(overrides: Partial<PlayerStatistics> = {}): PlayerStatistics {
  return {
    totals: NO_TOTALS,
    bestPartner: null,
    mostBeaten: null,
    toughestOpponent: null,
    headToHead: null,
    ...overrides,
  };
}

/** Ranks `players` in the given order: 1300 for the first, and 10 less for each next one. */
export function buildRankings(
  players: PlayerSummary[],
  overrides: Partial<RankingPage> = {},
): RankingPage {
  const rows = players.map((player, index) => ({
    rank: index + 1,
    player,
    rating: 1300 - index * 10,
    clubName: null,
  }));
  const unrankedRow = { rank: null, player: LUCIA, rating: 1200, clubName: null };
  return {
    ...buildPage(rows),
    viewerRow: rows.find((row) => row.player.id === VIEWER_ID) ?? unrankedRow,
    ...overrides,
  };
}

/** One match a day from 1200, ending today, with the ids `match-0`, `match-1` and so on. */
export function buildRatingHistory(deltas: number[]): RatingHistory {
  let rating = 1200;
  const points = deltas.map((delta, index) => {
    rating += delta;
    const playedAt = new Date(Date.now() - (deltas.length - 1 - index) * DAY_MS).toISOString();
    return { matchId: `match-${index}`, playedAt, rating, delta };
  });
  return { rating, points };
}

/** Marco's invitation to a match, already read. */
export function buildNotification(overrides: Partial<NotificationView> = {}): NotificationView {
  return {
    id: "notification",
    kind: "match_invitation",
    actor: MARCO,
    matchId: "match",
    league: null,
    scheduledAt: null,
    createdAt: new Date().toISOString(),
    isRead: true,
    ...overrides,
  };
}
