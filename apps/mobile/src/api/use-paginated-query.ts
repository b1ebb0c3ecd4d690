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
type PageParam<Key extends QueryKey> = string | Key[0];

/** Only these fields are read: the generator's own type for the other options does not resolve. */
interface GeneratedInfiniteOptions<ItemPage, Key extends QueryKey> {
  queryKey: Key;
  queryFn?: QueryFunction<ItemPage, Key, PageParam<Key>> | SkipToken;
}

interface PaginatedQueryOptions {
  enabled?: boolean;
  staleTime?: number;
  /** Shows the previous key's items while the new ones load, as a search does. */
  keepsPreviousData?: boolean;
}

/** Runs a generated `...InfiniteOptions` with the API's keyset pagination. */
export function usePaginatedQuery<ItemPage extends Page<unknown>, Key extends QueryKey>(
  { queryKey, queryFn }: GeneratedInfiniteOptions<ItemPage, Key>,
  { keepsPreviousData = false, ...options }: PaginatedQueryOptions = {},
): UseInfiniteQueryResult<InfiniteData<ItemPage>, AxiosError> {
  return useInfiniteQuery<ItemPage, AxiosError, InfiniteData<ItemPage>, Key, PageParam<Key>>({
    queryKey,
    queryFn,
    ...options,
    initialPageParam: queryKey[0],
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
