import {
  getHomeOptions,
  getLeagueOptions,
  getLeagueQueryKey,
  type LeagueDetail,
} from "@remontada/api-client";
import { useQuery, useQueryClient } from "@tanstack/react-query";

import { invalidateForEvent } from "../../api/invalidation";
import type { ApiQuery } from "../../api/query-types";

export function useLeague(leagueId: string): ApiQuery<LeagueDetail> {
  return useQuery(getLeagueOptions({ path: { leagueId } }));
}

/** Reads the name from Home's cached list of the viewer's leagues, without a request. */
export function useCachedLeagueName(leagueId: string): string | undefined {
  const { data: home } = useQuery({ ...getHomeOptions(), enabled: false });
  return home?.leagues.find(({ id }) => id === leagueId)?.name;
}

/** Returns a function that caches a league from a mutation's response and refetches what depends on it. */
export function useStoreLeague(): (league: LeagueDetail) => void {
  const queryClient = useQueryClient();

  return (league) => {
    queryClient.setQueryData(getLeagueQueryKey({ path: { leagueId: league.id } }), league);
    void invalidateForEvent(queryClient, { type: "league.changed", leagueId: league.id });
  };
}
