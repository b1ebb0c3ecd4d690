import {
  type ClubSummary,
  type CreateClubData,
  createClubMutation,
  listClubsInfiniteOptions,
} from "@remontada/api-client";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

import { CURSOR_PAGINATION } from "../../api/pagination";
import type { ApiMutation, PaginatedQuery } from "../../api/query-types";
import { useApiMutation } from "../../api/use-api-mutation";

export function useClubSearch(query: string): PaginatedQuery<ClubSummary> {
  return useInfiniteQuery({
    ...listClubsInfiniteOptions({ query: { query } }),
    ...CURSOR_PAGINATION,
    placeholderData: keepPreviousData,
  });
}

export function useCreateClub(): ApiMutation<ClubSummary, CreateClubData> {
  return useApiMutation(createClubMutation(), {
    getEvent: () => ({ type: "club.created" }),
    showsErrorToast: false,
  });
}
