import {
  getPlayerOptions,
  getPlayerStatisticsOptions,
  type PlayerProfile,
  type PlayerStatistics,
} from "@remontada/api-client";
import { useQuery } from "@tanstack/react-query";

import type { ApiQuery } from "../../api/query-types";

export function usePlayer(playerId: string): ApiQuery<PlayerProfile> {
  return useQuery(getPlayerOptions({ path: { playerId } }));
}

/** All-time statistics when `seasonId` is undefined. */
export function usePlayerStatistics(
  playerId: string,
  seasonId?: string,
): ApiQuery<PlayerStatistics> {
  return useQuery(getPlayerStatisticsOptions({ path: { playerId }, query: { seasonId } }));
}
