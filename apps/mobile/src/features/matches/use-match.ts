import {
  getHomeOptions,
  getMatchOptions,
  listOwnMatchesInfiniteQueryKey,
  listScheduledMatchesInfiniteQueryKey,
  type MatchDetail,
  type MatchView,
} from "@remontada/api-client";
import {
  type InfiniteData,
  type QueryClient,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { getPageItems } from "../../api/pagination";
import type { ApiQuery, Page } from "../../api/query-types";

function findListedMatch(
  queryClient: QueryClient,
  matchId: string | undefined,
): MatchDetail | undefined {
  const home = queryClient.getQueryData(getHomeOptions().queryKey);
  const homeMatches = home ? [...home.actionMatches, ...home.pendingMatches, home.nextMatch] : [];
  const listedMatches = [listScheduledMatchesInfiniteQueryKey(), listOwnMatchesInfiniteQueryKey()]
    .flatMap((queryKey) => queryClient.getQueriesData<InfiniteData<Page<MatchView>>>({ queryKey }))
    .flatMap(([, data]) => getPageItems(data));
  const match = [...homeMatches, ...listedMatches].find((candidate) => candidate?.id === matchId);
  return match ? { ...match, ratingScopes: [] } : undefined;
}

/**
 * Starts from the match's row in a cached list, so that it opens offline even if it has never been
 * opened. The query is disabled while `matchId` is undefined.
 */
export function useMatch(matchId: string | undefined): ApiQuery<MatchDetail> {
  const queryClient = useQueryClient();

  return useQuery({
    ...getMatchOptions({ path: { matchId: matchId ?? "" } }),
    enabled: matchId !== undefined,
    initialData: () => findListedMatch(queryClient, matchId),
    // A list's row has no rating changes, so it is stale from the start.
    initialDataUpdatedAt: 0,
  });
}
