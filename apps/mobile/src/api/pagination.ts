import type { InfiniteData } from "@tanstack/react-query";

import type { Page } from "./query-types";

/** Completes a generated `...InfiniteOptions` for the API's keyset pagination. */
export const CURSOR_PAGINATION = {
  // The generated query function merges an object into the request and sends a string as `cursor`.
  initialPageParam: {},
  getNextPageParam: (lastPage: { nextCursor: string | null }): string | null => lastPage.nextCursor,
};

export function getPageItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
