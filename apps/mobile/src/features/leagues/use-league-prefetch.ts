import {
  getLeagueOptions,
  getStandingsInfiniteOptions,
  type LeagueSummary,
} from "@remontada/api-client";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { buildPaginatedOptions } from "../../api/use-paginated-query";

const MAX_LEAGUE_COUNT = 5;

/**
 * Loads leagues and standings that are not cached yet. Cached ones are left as they are, so that
 * their screen still shows the ranks moving.
 */
export function useLeaguePrefetch(leagues: readonly LeagueSummary[] | undefined): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    for (const { id, activeSeason } of leagues?.slice(0, MAX_LEAGUE_COUNT) ?? []) {
      void queryClient.prefetchQuery({
        ...getLeagueOptions({ path: { leagueId: id } }),
        staleTime: "static",
      });
      void queryClient.prefetchInfiniteQuery({
        ...buildPaginatedOptions(
          getStandingsInfiniteOptions({ path: { seasonId: activeSeason.id } }),
        ),
        staleTime: "static",
      });
    }
  }, [leagues, queryClient]);
}
