import type { RealtimeEvent } from "@remontada/api-client";
import type { Query, QueryClient, QueryKey } from "@tanstack/react-query";

import { parseQueryKey, type QueryOperationId } from "./query-key";

/** Changes that only the player's own mutations report. */
type LocalEventType =
  | "profile.changed"
  | "settings.changed"
  | "club.created"
  | "notification.read"
  | "block.changed"
  | "history.changed";

type ChangeEventType = Exclude<RealtimeEvent["type"], "ping"> | LocalEventType;

/** A socket event, or the same description of a mutation. An absent id matches every query. */
export interface ChangeEvent {
  type: ChangeEventType;
  matchId?: string | null;
  leagueId?: string | null;
  seasonId?: string | null;
  playerId?: string | null;
}

const RESULT_QUERIES: QueryOperationId[] = [
  "getHome",
  "getMatch",
  "listOwnMatches",
  "listSeasonMatches",
  "listPlayerMatches",
];

const RATING_QUERIES: QueryOperationId[] = [
  "getLeague",
  "getMatchFormOptions",
  "getOwnPlayer",
  "getPlayer",
  "getPlayerStatistics",
  "getRatingHistory",
  "getSeasonSummary",
  "getStandings",
  "listFriends",
  "listGuests",
  "listMembers",
  "listRankings",
];

const SCHEDULE_QUERIES: QueryOperationId[] = [
  "getHome",
  "getMatch",
  "listScheduledMatches",
  "listReminders",
];

const FRIENDSHIP_QUERIES: QueryOperationId[] = [
  "getHome",
  "getPlayer",
  "listFriendRequests",
  "listNotifications",
  "searchPlayers",
];

const FRIEND_LIST_QUERIES: QueryOperationId[] = [
  "getMatchFormOptions",
  "listFriends",
  "listRankings",
];

const MEMBERSHIP_QUERIES: QueryOperationId[] = [
  "browseLeagues",
  "getHome",
  "getLeague",
  "listGuestClaims",
  "listGuests",
  "listMembers",
];

const AFFECTED_QUERIES: Record<ChangeEventType, QueryOperationId[] | "all"> = {
  // Converting a scheduled match removes it from the schedule.
  "match.pending": [...RESULT_QUERIES, ...SCHEDULE_QUERIES],
  "match.confirmed": [...RESULT_QUERIES, ...RATING_QUERIES, "listScheduledMatches"],
  // Disputing an auto-confirmed match reverses its rating changes.
  "match.disputed": [...RESULT_QUERIES, ...RATING_QUERIES],
  "match.deleted": [...RESULT_QUERIES, ...RATING_QUERIES, ...SCHEDULE_QUERIES],
  "match.scheduled": SCHEDULE_QUERIES,
  "friend.request": FRIENDSHIP_QUERIES,
  "friend.changed": [...FRIENDSHIP_QUERIES, ...FRIEND_LIST_QUERIES],
  "block.changed": [...FRIENDSHIP_QUERIES, ...FRIEND_LIST_QUERIES, "listBlocks"],
  "league.request": MEMBERSHIP_QUERIES,
  "league.changed": [
    ...MEMBERSHIP_QUERIES,
    ...SCHEDULE_QUERIES,
    "getMatchFormOptions",
    "getSeasonSummary",
    "getStandings",
    "listSeasonMatches",
    "listSeasons",
  ],
  "notification.created": ["getHome", "listNotifications"],
  "notification.read": ["getHome", "listNotifications"],
  "reminder.schedule": ["listReminders"],
  "reminder.cancel": ["listReminders"],
  "settings.changed": ["listReminders"],
  "club.created": ["listClubs"],
  // A name, a photo or an imported history can appear in any response.
  "profile.changed": "all",
  "history.changed": "all",
  resync: "all",
};

/** `playerId` is absent: one player's change, such as a friendship, also alters other profiles. */
const SCOPE_PARAMETERS = ["matchId", "leagueId", "seasonId"] as const;

function isAffected(queryKey: QueryKey, event: ChangeEvent): boolean {
  const operationIds = AFFECTED_QUERIES[event.type];
  if (operationIds === "all") {
    return true;
  }
  const request = parseQueryKey(queryKey);
  if (!operationIds.some((operationId) => operationId === request?._id)) {
    return false;
  }
  const parameters = { ...request?.path, ...request?.query };
  return SCOPE_PARAMETERS.every((name) => {
    // A confirmed friendly has a null league and season, and changes no league's data.
    const isUnknown = event.type === "match.confirmed" ? event[name] === undefined : !event[name];
    return isUnknown || !parameters[name] || parameters[name] === event[name];
  });
}

/** Marks the queries that `event` affects as stale. Resolves when the mounted ones have refetched. */
export async function invalidateForEvent(
  queryClient: QueryClient,
  event: ChangeEvent,
): Promise<void> {
  const predicate = (query: Query): boolean => isAffected(query.queryKey, event);
  // Invalidation does not restart a first load, whose response may predate the event.
  await queryClient.cancelQueries({ predicate, type: "active" });
  await queryClient.invalidateQueries({ predicate });
}
