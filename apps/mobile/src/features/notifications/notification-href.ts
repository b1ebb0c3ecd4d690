import type { NotificationView } from "@remontada/api-client";
import type { Href } from "expo-router";

/** Returns the screen that shows the notification's subject, or null when there is none. */
export function getNotificationHref({
  kind,
  matchId,
  league,
  actor,
}: NotificationView): Href | null {
  const leagueHref = league && (`/leagues/${league.id}` as const);

  switch (kind) {
    case "friend_request":
      return "/friends";
    case "friend_accepted":
      return actor && `/players/${actor.id}`;
    case "league_request":
      return leagueHref && `${leagueHref}?tab=members`;
    case "guest_claim_requested":
      return leagueHref && `${leagueHref}/guests`;
    // The match no longer exists, or the viewer is no longer one of its players.
    case "match_deleted":
    case "match_cancelled":
    case "match_replaced":
      return leagueHref ?? "/matches";
    default:
      return matchId === null ? leagueHref : `/matches/${matchId}`;
  }
}
