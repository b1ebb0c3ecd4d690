import type { MatchView } from "@remontada/api-client";

import type { ChangeEvent } from "../../api/invalidation";

const EVENT_TYPE_BY_STATUS: Record<MatchView["status"], ChangeEvent["type"]> = {
  scheduled: "match.scheduled",
  pending: "match.pending",
  confirmed: "match.confirmed",
  disputed: "match.disputed",
  cancelled: "match.deleted",
};

/** Describes the change that left `match` in its current status, for query invalidation. */
export function getMatchEvent(match: MatchView): ChangeEvent {
  return {
    type: EVENT_TYPE_BY_STATUS[match.status],
    matchId: match.id,
    leagueId: match.league?.id,
    seasonId: match.season?.id,
  };
}
