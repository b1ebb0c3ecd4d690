import { listSeasonMatchesInfiniteOptions, type MatchView } from "@remontada/api-client";

import type { PaginatedQuery } from "../../api/query-types";
import { usePaginatedQuery } from "../../api/use-paginated-query";

/** The season's pending and disputed results. */
export function useUnresolvedMatches(seasonId: string): PaginatedQuery<MatchView> {
  return usePaginatedQuery(
    listSeasonMatchesInfiniteOptions({ path: { seasonId }, query: { unresolved: true } }),
    // The admin decides on this list, so it is fetched each time that it is shown.
    { staleTime: 0 },
  );
}
