import type { InfiniteData } from "@tanstack/react-query";

import type { Page } from "./query-types";

export function getPageItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
