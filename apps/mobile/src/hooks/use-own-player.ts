import { getOwnPlayerOptions, type OwnPlayer } from "@remontada/api-client";
import { useQuery } from "@tanstack/react-query";

import type { ApiQuery } from "../api/query-types";

export function useOwnPlayer(): ApiQuery<OwnPlayer> {
  return useQuery(getOwnPlayerOptions());
}
