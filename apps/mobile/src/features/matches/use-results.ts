import {
  listOwnMatchesInfiniteOptions,
  listPlayerMatchesInfiniteOptions,
  listSeasonMatchesInfiniteOptions,
  type MatchView,
} from "@remontada/api-client";
import { useInfiniteQuery } from "@tanstack/react-query";

import { CURSOR_PAGINATION } from "../../api/pagination";
import type { PaginatedQuery } from "../../api/query-types";

export type ResultSource =
  | { kind: "own" }
  | { kind: "season"; seasonId: string }
  | { kind: "player"; playerId: string; seasonId?: string };

export function useOwnResults(): PaginatedQuery<MatchView> {
  return useInfiniteQuery({ ...listOwnMatchesInfiniteOptions(), ...CURSOR_PAGINATION });
}

export function useSeasonResults(seasonId: string): PaginatedQuery<MatchView> {
  return useInfiniteQuery({
    ...listSeasonMatchesInfiniteOptions({ path: { seasonId } }),
    ...CURSOR_PAGINATION,
    initialPageParam: { path: { seasonId } },
  });
}

export function usePlayerResults(playerId: string, seasonId?: string): PaginatedQuery<MatchView> {
  return useInfiniteQuery({
    ...listPlayerMatchesInfiniteOptions({ path: { playerId }, query: { seasonId } }),
    ...CURSOR_PAGINATION,
    initialPageParam: { path: { playerId } },
  });
}
