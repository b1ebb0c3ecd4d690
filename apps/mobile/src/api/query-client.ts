import { QueryClient } from "@tanstack/react-query";

import { parseApiError } from "./api-error";

/** Socket events invalidate the viewer's own data, so this only bounds the age of other players'. */
const STALE_TIME_MS = 5 * 60 * 1000;

/** Groups play weekly. The value stays below setTimeout's maximum delay of 24.8 days. */
export const CACHE_LIFETIME_MS = 24 * 24 * 60 * 60 * 1000;

function shouldRetry(failureCount: number, error: unknown): boolean {
  const { status } = parseApiError(error);
  return failureCount < 1 && (status === null || status >= 500);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, gcTime: CACHE_LIFETIME_MS, retry: shouldRetry },
      // By default a mutation pauses while offline, which leaves its button spinning.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
