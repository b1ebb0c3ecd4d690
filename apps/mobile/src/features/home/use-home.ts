import { getHomeOptions, type Home } from "@remontada/api-client";
import { useQuery } from "@tanstack/react-query";

import type { ApiQuery } from "../../api/query-types";

export function useHome(): ApiQuery<Home> {
  return useQuery(getHomeOptions());
}
