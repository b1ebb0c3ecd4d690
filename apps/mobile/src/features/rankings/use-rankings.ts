import {
  type Category,
  getRatingHistoryOptions,
  listRankingsInfiniteOptions,
  type RankingAudience,
  type RankingPage,
  type RankingRow,
  type RatingHistory,
} from "@remontada/api-client";
import { useQuery } from "@tanstack/react-query";

import type { ApiQuery, PaginatedQuery } from "../../api/query-types";
import { usePaginatedQuery } from "../../api/use-paginated-query";

/** The global ranking when `category` is undefined. */
export function useRankings(
  audience: RankingAudience,
  category?: Category,
): PaginatedQuery<RankingRow, RankingPage> {
  return usePaginatedQuery(listRankingsInfiniteOptions({ query: { audience, category } }));
}

export function useRatingHistory(category?: Category): ApiQuery<RatingHistory> {
  return useQuery(getRatingHistoryOptions({ query: { category } }));
}
