import { browseLeaguesInfiniteOptions, type LeagueSummary } from "@remontada/api-client";

import type { PaginatedQuery } from "../../api/query-types";
import { usePaginatedQuery } from "../../api/use-paginated-query";

export function usePublicLeagues(query: string): PaginatedQuery<LeagueSummary> {
  return usePaginatedQuery(browseLeaguesInfiniteOptions({ query: { query } }), {
    keepsPreviousData: true,
    // No event announces another player's new league.
    staleTime: 0,
  });
}
