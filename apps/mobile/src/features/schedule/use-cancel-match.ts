import {
  type DeleteMatchData,
  deleteMatchMutation,
  type DeleteMatchResponse,
  type MatchView,
} from "@remontada/api-client";
import { showToast } from "@remontada/ui";
import { useTranslation } from "react-i18next";

import type { ApiMutation } from "../../api/query-types";
import { useApiMutation } from "../../api/use-api-mutation";
import { useGoBack } from "../../hooks/use-go-back";
import { getMatchEvent } from "../matches/match-event";

/** Cancels a scheduled match and leaves its screen. */
export function useCancelMatch(
  match: MatchView,
): ApiMutation<DeleteMatchResponse, DeleteMatchData> {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return useApiMutation(deleteMatchMutation(), {
    // No rating changes, so only the schedule's queries refetch.
    getEvent: () => getMatchEvent(match),
    onSuccess: () => {
      showToast({ message: t("schedule.toasts.cancelled"), tone: "neutral" });
      goBack();
    },
  });
}
