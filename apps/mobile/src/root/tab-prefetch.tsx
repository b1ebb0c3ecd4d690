import type { ReactElement } from "react";

import { useFriendRequests, useFriends } from "../features/friends/use-friends";
import { useHome } from "../features/home/use-home";
import { usePlayerResults } from "../features/matches/use-results";
import { usePlayer, usePlayerStatistics } from "../features/players/use-player";
import { useRankings, useRatingHistory } from "../features/rankings/use-rankings";
import { useViewerId } from "../stores/session";

/** Observing the queries, unlike fetching them once, also refreshes them after each event. */
function TabQueryObservers(): null {
  const viewerId = useViewerId();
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

/** Fills the persisted cache for tabs that the player has not opened. Home's request goes first. */
export function TabPrefetch(): ReactElement | null {
  return useHome().isFetchedAfterMount ? <TabQueryObservers /> : null;
}
