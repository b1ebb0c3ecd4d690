import {
  type ClubSummary,
  type CreateClubData,
  createClubMutation,
  listClubsInfiniteOptions,
} from "@remontada/api-client";

import type { ApiMutation, PaginatedQuery } from "../../api/query-types";
import { useApiMutation } from "../../api/use-api-mutation";
import { usePaginatedQuery } from "../../api/use-paginated-query";

export function useClubSearch(query: string): PaginatedQuery<ClubSummary> {
  return usePaginatedQuery(listClubsInfiniteOptions({ query: { query } }), {
    keepsPreviousData: true,
  });
}

export function useCreateClub(): ApiMutation<ClubSummary, CreateClubData> {
  return useApiMutation(createClubMutation(), {
    getEvent: () => ({ type: "club.created" }),
    showsErrorToast: false,
  });
}
