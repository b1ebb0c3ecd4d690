import {
  type LeagueSummary,
  listSeasonsInfiniteOptions,
  type SeasonView,
} from "@remontada/api-client";

import { getPageItems } from "../../api/pagination";
import type { PaginatedQuery } from "../../api/query-types";
import { usePaginatedQuery } from "../../api/use-paginated-query";

export function useSeasons(leagueId: string): PaginatedQuery<SeasonView> {
  return usePaginatedQuery(listSeasonsInfiniteOptions({ path: { leagueId } }));
}

/** Returns the league's season with `seasonId`, or its active season. */
export function useSelectedSeason(league: LeagueSummary, seasonId: string | undefined): SeasonView {
  const { data } = useSeasons(league.id);
  return getPageItems(data).find((season) => season.id === seasonId) ?? league.activeSeason;
}
