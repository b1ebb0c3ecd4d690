import { listScheduledMatchesInfiniteOptions } from "@remontada/api-client";
import { useInfiniteQuery } from "@tanstack/react-query";

import { getPageItems } from "../../api/pagination";
import type { PaginatedQuery } from "../../api/query-types";
import { buildScheduleRows, type ScheduleRow } from "./schedule-sections";
import { isScheduled } from "./scheduled-match";
import { useCurrentTime } from "./use-current-time";

/** A league's schedule, or the viewer's own without `leagueId`. */
export function useScheduleRows(leagueId?: string): PaginatedQuery<ScheduleRow> {
  const now = useCurrentTime();
  const { queryKey, queryFn } = listScheduledMatchesInfiniteOptions({ query: { leagueId } });

  return useInfiniteQuery({
    queryKey,
    queryFn,
    initialPageParam: {},
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    // Sections span pages, so the loaded pages become one.
    select: (data) => ({
      pageParams: data.pageParams,
      pages: [
        { items: buildScheduleRows(getPageItems(data).filter(isScheduled), now), nextCursor: null },
      ],
    }),
  });
}
