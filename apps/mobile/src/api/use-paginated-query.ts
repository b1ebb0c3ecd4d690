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

import { useIsOnline } from "../hooks/use-is-online";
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

interface PaginatedOptions<ItemPage, Key extends QueryKey> extends GeneratedInfiniteOptions<
  ItemPage,
  Key
> {
  initialPageParam: PageParam<Key>;
  getNextPageParam: (lastPage: ItemPage) => string | null;
}

/** Adds the API's keyset pagination to a generated `...InfiniteOptions`. */
export function buildPaginatedOptions<ItemPage extends Page<unknown>, Key extends QueryKey>({
  queryKey,
  queryFn,
}: GeneratedInfiniteOptions<ItemPage, Key>): PaginatedOptions<ItemPage, Key> {
  return {
    queryKey,
    queryFn,
    initialPageParam: queryKey[0],
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  };
}

export function usePaginatedQuery<ItemPage extends Page<unknown>, Key extends QueryKey>(
  generatedOptions: GeneratedInfiniteOptions<ItemPage, Key>,
  { keepsPreviousData = false, ...options }: PaginatedQueryOptions = {},
): UseInfiniteQueryResult<InfiniteData<ItemPage>, AxiosError> {
  // Offline the new items never load, so the previous ones would pass for the answer.
  const isOnline = useIsOnline();

  return useInfiniteQuery<ItemPage, AxiosError, InfiniteData<ItemPage>, Key, PageParam<Key>>({
    ...buildPaginatedOptions(generatedOptions),
    ...options,
    placeholderData: keepsPreviousData && isOnline ? keepPreviousData : undefined,
  });
}
