import { listScheduledMatchesInfiniteOptions } from "@remontada/api-client";
import { useInfiniteQuery } from "@tanstack/react-query";

import { getPageItems } from "../../api/pagination";
import type { PaginatedQuery } from "../../api/query-types";
import { buildPaginatedOptions } from "../../api/use-paginated-query";
import { useCurrentTime } from "../../hooks/use-current-time";
import { buildScheduleRows, type ScheduleRow } from "./schedule-sections";
import { isScheduled } from "./scheduled-match";

/** A league's schedule, or the viewer's own without `leagueId`. */
export function useScheduleRows(leagueId?: string): PaginatedQuery<ScheduleRow> {
  const now = useCurrentTime();

  return useInfiniteQuery({
    ...buildPaginatedOptions(listScheduledMatchesInfiniteOptions({ query: { leagueId } })),
    // Sections span pages, so the loaded pages become one.
    select: (data) => ({
      pageParams: data.pageParams,
      pages: [
        { items: buildScheduleRows(getPageItems(data).filter(isScheduled), now), nextCursor: null },
      ],
    }),
  });
}
