import { Button } from "@remontada/ui";
import type { ReactElement } from "react";

import type { PaginatedQuery } from "../api/query-types";

interface NextPageLinkProps {
  query: PaginatedQuery<unknown>;
  label: string;
}

/** Pagination for a short list that sits inside other scrolling content. */
export function NextPageLink({ query, label }: NextPageLinkProps): ReactElement | null {
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      variant="text"
      size="small"
      label={label}
      isLoading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
