import type { ReactElement } from "react";

import { useFriendRequests, useFriends } from "../features/friends/use-friends";
import { useHome } from "../features/home/use-home";
import { useLeaguePrefetch } from "../features/leagues/use-league-prefetch";
import { useMatchOptions } from "../features/matches/use-match-options";
import { useOwnResults, usePlayerResults } from "../features/matches/use-results";
import { usePlayer, usePlayerStatistics } from "../features/players/use-player";
import { useRankings, useRatingHistory } from "../features/rankings/use-rankings";
import { useScheduleRows } from "../features/schedule/use-schedule-rows";
import { useViewerId } from "../stores/session";

/** Observing the queries, unlike fetching them once, also refreshes them after each event. */
function TabQueryObservers(): null {
  const viewerId = useViewerId();
  useLeaguePrefetch(useHome().data?.leagues);
  useOwnResults();
  useRankings("all");
  useRankings("friends");
  useRatingHistory();
  useFriends();
  useFriendRequests();
  usePlayer(viewerId);
  usePlayerStatistics(viewerId);
  usePlayerResults(viewerId);
  return null;
}

/**
 * Fills the persisted cache for screens that the player has not opened. Log match and the schedule
 * load at once, and the others wait for Home's response.
 */
export function OfflinePrefetch(): ReactElement | null {
  useMatchOptions();
  useScheduleRows();
  return useHome().isFetchedAfterMount ? <TabQueryObservers /> : null;
}
