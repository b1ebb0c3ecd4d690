import { type MatchView, resubmitMatchMutation } from "@remontada/api-client";
import { showToast } from "@remontada/ui";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { parseApiError } from "../../api/api-error";
import { useApiMutation } from "../../api/use-api-mutation";
import { findRefusal } from "../match-queue/response-table";
import { buildResultBody } from "../match-queue/send-entry";
import { getMatchEvent } from "../matches/match-event";
import { cacheMatch } from "../matches/use-match-actions";
import type { SaveResult } from "./save-result";

/** Replaces the result of `match`. It is not queued, because the match can change in the meantime. */
export function useResubmitResult(match: MatchView): SaveResult {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const mutation = useApiMutation(resubmitMatchMutation(), {
    showsErrorToast: false,
    // An edit can move the match to another season, so the event names none.
    getEvent: (updatedMatch) => ({
      ...getMatchEvent(updatedMatch),
      leagueId: null,
      seasonId: null,
    }),
    onSuccess: (updatedMatch) => cacheMatch(queryClient, updatedMatch),
  });

  return async function resubmitResult(result) {
    try {
      await mutation.mutateAsync({
        path: { matchId: match.id },
        body: { ...buildResultBody(result), revision: match.revision },
      });
      showToast({ tone: "success", message: t("logMatch.resubmittedToast") });
      return { status: "saved", matchId: match.id };
    } catch (error) {
      const failure = parseApiError(error);
      return {
        status: "refused",
        refusal: findRefusal(failure) ?? {
          code: "unreachable",
          message: failure.message,
          duplicateMatchId: null,
        },
      };
    }
  };
}
