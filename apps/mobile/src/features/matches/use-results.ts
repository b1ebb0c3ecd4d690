import {
  listOwnMatchesInfiniteOptions,
  listPlayerMatchesInfiniteOptions,
  listSeasonMatchesInfiniteOptions,
  type MatchView,
} from "@remontada/api-client";

import type { PaginatedQuery } from "../../api/query-types";
import { usePaginatedQuery } from "../../api/use-paginated-query";

export type ResultSource =
  | { kind: "own" }
  | { kind: "season"; seasonId: string }
  | { kind: "player"; playerId: string; seasonId?: string };

export function useOwnResults(): PaginatedQuery<MatchView> {
  return usePaginatedQuery(listOwnMatchesInfiniteOptions());
}

export function useSeasonResults(seasonId: string): PaginatedQuery<MatchView> {
  return usePaginatedQuery(listSeasonMatchesInfiniteOptions({ path: { seasonId } }));
}

export function usePlayerResults(playerId: string, seasonId?: string): PaginatedQuery<MatchView> {
  return usePaginatedQuery(
    listPlayerMatchesInfiniteOptions({ path: { playerId }, query: { seasonId } }),
  );
}
