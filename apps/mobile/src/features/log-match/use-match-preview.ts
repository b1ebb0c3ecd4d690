import { type MatchPreview, previewMatch } from "@remontada/api-client";
import { useQuery } from "@tanstack/react-query";

import { parseApiError } from "../../api/api-error";
import { findRefusal } from "../match-queue/response-table";
import { buildResultBody } from "../match-queue/send-entry";
import type { ReviewedResult } from "./reviewed-result";

/** On a weak signal the estimate is worth more than a longer wait. */
const PREVIEW_TIMEOUT_MS = 3_000;

interface PreviewState {
  status: "loading" | "exact" | "estimate";
  /** The estimate until the server has answered. */
  preview: MatchPreview;
  /** Why the server would refuse the result. */
  refusalMessage: string | undefined;
}

export function useMatchPreview({ result, estimate }: ReviewedResult): PreviewState {
  const body = buildResultBody(result);
  const query = useQuery({
    queryKey: ["previewMatch", body],
    queryFn: async ({ signal }) =>
      (await previewMatch({ body, signal, timeout: PREVIEW_TIMEOUT_MS, throwOnError: true })).data,
    retry: false,
    gcTime: 0,
  });

  if (query.data !== undefined)
    return { status: "exact", preview: query.data, refusalMessage: undefined };
  return {
    status: query.isLoading ? "loading" : "estimate",
    preview: estimate,
    refusalMessage: findRefusal(parseApiError(query.error))?.message,
  };
}
