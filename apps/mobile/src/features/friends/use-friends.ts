import {
  listFriendRequestsInfiniteOptions,
  listFriendsInfiniteOptions,
  type PlayerListItem,
  searchPlayersInfiniteOptions,
} from "@remontada/api-client";

import type { PaginatedQuery } from "../../api/query-types";
import { usePaginatedQuery } from "../../api/use-paginated-query";

export function useFriends(): PaginatedQuery<PlayerListItem> {
  return usePaginatedQuery(listFriendsInfiniteOptions());
}

/** Both incoming and outgoing requests. */
export function useFriendRequests(): PaginatedQuery<PlayerListItem> {
  return usePaginatedQuery(listFriendRequestsInfiniteOptions());
}

export function usePlayerSearch(query: string): PaginatedQuery<PlayerListItem> {
  return usePaginatedQuery(searchPlayersInfiniteOptions({ query: { query } }), {
    keepsPreviousData: true,
  });
}
