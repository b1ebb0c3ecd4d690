import {
  getStandingsInfiniteOptions,
  type StandingsPage,
  type StandingsRow,
} from "@remontada/api-client";

import type { PaginatedQuery } from "../../../api/query-types";
import { usePaginatedQuery } from "../../../api/use-paginated-query";

export function useStandings(seasonId: string): PaginatedQuery<StandingsRow, StandingsPage> {
  return usePaginatedQuery(getStandingsInfiniteOptions({ path: { seasonId } }));
}
