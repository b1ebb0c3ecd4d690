import {
  keepPreviousData,
  type QueryFunction,
  type QueryKey,
  type SkipToken,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import type { AxiosError } from "axios";

import type { Page } from "./query-types";

/** A generated query function sends a string as `cursor`, and merges an object into the request. */
type PageParam = string | Record<string, never>;

/** Only these fields are read: the generator's own type for the other options does not resolve. */
interface GeneratedInfiniteOptions<ItemPage, Key extends QueryKey> {
  queryKey: Key;
  queryFn?: QueryFunction<ItemPage, Key, PageParam> | SkipToken;
}

interface PaginatedQueryOptions {
  enabled?: boolean;
  /** Shows the previous key's items while the new ones load, as a search does. */
  keepsPreviousData?: boolean;
}

/** Runs a generated `...InfiniteOptions` with the API's keyset pagination. */
export function usePaginatedQuery<ItemPage extends Page<unknown>, Key extends QueryKey>(
  { queryKey, queryFn }: GeneratedInfiniteOptions<ItemPage, Key>,
  { enabled, keepsPreviousData = false }: PaginatedQueryOptions = {},
): UseInfiniteQueryResult<InfiniteData<ItemPage>, AxiosError> {
  return useInfiniteQuery<ItemPage, AxiosError, InfiniteData<ItemPage>, Key, PageParam>({
    queryKey,
    queryFn,
    enabled,
    initialPageParam: {},
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
