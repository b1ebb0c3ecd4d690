import {
  type ConfirmMatchData,
  confirmMatchMutation,
  type DeleteMatchData,
  deleteMatchMutation,
  type DisputeMatchData,
  disputeMatchMutation,
  getMatchOptions,
  type MatchDetail,
  type MatchView,
} from "@remontada/api-client";
import { formatSignedNumber, showToast } from "@remontada/ui";
import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useTranslation } from "react-i18next";

import type { ApiMutation } from "../../api/query-types";
import { useApiMutation } from "../../api/use-api-mutation";
import { useViewerId } from "../../stores/session";
import { getMatchEvent } from "./match-event";
import { findGlobalRating, findRatingChange } from "./match-teams";

/** Stores a mutation's response, so that Match detail shows it without waiting for a refetch. */
export function cacheMatch(queryClient: QueryClient, match: MatchDetail): void {
  queryClient.setQueryData(getMatchOptions({ path: { matchId: match.id } }).queryKey, match);
}

export function useConfirmMatch(): ApiMutation<MatchDetail, ConfirmMatchData> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const viewerId = useViewerId();

  return useApiMutation(confirmMatchMutation(), {
    getEvent: getMatchEvent,
    onSuccess(match) {
      cacheMatch(queryClient, match);
      void notificationAsync(NotificationFeedbackType.Success);
      const rating = findGlobalRating(match);
      const change = rating && findRatingChange(rating, viewerId);
      const message = change
        ? t("matches.ratedToast", { delta: formatSignedNumber(change.delta) })
        : t("matches.confirmedToast");
      showToast({ tone: "success", message });
    },
  });
}

export function useDisputeMatch(): ApiMutation<MatchDetail, DisputeMatchData> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  return useApiMutation(disputeMatchMutation(), {
    getEvent: getMatchEvent,
    onSuccess(match) {
      cacheMatch(queryClient, match);
      void notificationAsync(NotificationFeedbackType.Warning);
      showToast({ tone: "neutral", message: t("matches.disputedToast") });
    },
  });
}

export function useDeleteMatch(
  match: MatchView,
  onDeleted: () => void,
): ApiMutation<void, DeleteMatchData> {
  const { t } = useTranslation();

  return useApiMutation(deleteMatchMutation(), {
    getEvent: () => getMatchEvent({ ...match, status: "cancelled" }),
    onSuccess() {
      showToast({ tone: "neutral", message: t("matches.deletedToast") });
      onDeleted();
    },
  });
}
