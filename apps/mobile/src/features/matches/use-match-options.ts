import { getMatchFormOptionsOptions, type MatchOptions } from "@remontada/api-client";
import { useQuery } from "@tanstack/react-query";

import type { ApiQuery } from "../../api/query-types";

/** The players, leagues and clubs that the match forms offer. Persisted for offline use. */
export function useMatchOptions(): ApiQuery<MatchOptions> {
  return useQuery(getMatchFormOptionsOptions());
}
