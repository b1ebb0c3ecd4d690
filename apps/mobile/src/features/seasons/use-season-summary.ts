import { getSeasonSummaryOptions, type SeasonSummary } from "@remontada/api-client";
import { useQuery } from "@tanstack/react-query";

import type { ApiQuery } from "../../api/query-types";

export function useSeasonSummary(seasonId: string): ApiQuery<SeasonSummary> {
  return useQuery(getSeasonSummaryOptions({ path: { seasonId } }));
}
