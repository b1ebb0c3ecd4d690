import {
  type AcceptInvitationData,
  acceptInvitationMutation,
  type DeclineInvitationData,
  declineInvitationMutation,
  type MatchDetail,
  type TakeOpenSlotData,
  takeOpenSlotMutation,
} from "@remontada/api-client";
import { showToast } from "@remontada/ui";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { ApiMutation } from "../../api/query-types";
import { useApiMutation } from "../../api/use-api-mutation";
import { getMatchEvent } from "../matches/match-event";
import { cacheMatch } from "../matches/use-match-actions";
import { requestReminderPrompt } from "../reminders/reminder-prompt-store";

function useAttendanceFeedback(): (match: MatchDetail) => void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return (match) => {
    cacheMatch(queryClient, match);
    showToast({ message: t("schedule.toasts.accepted"), tone: "success" });
    requestReminderPrompt();
  };
}

export function useAcceptInvitation(): ApiMutation<MatchDetail, AcceptInvitationData> {
  const onSuccess = useAttendanceFeedback();
  return useApiMutation(acceptInvitationMutation(), { getEvent: getMatchEvent, onSuccess });
}

export function useTakeOpenSlot(): ApiMutation<MatchDetail, TakeOpenSlotData> {
  const onSuccess = useAttendanceFeedback();
  return useApiMutation(takeOpenSlotMutation(), { getEvent: getMatchEvent, onSuccess });
}

export function useDeclineInvitation(): ApiMutation<MatchDetail, DeclineInvitationData> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiMutation(declineInvitationMutation(), {
    getEvent: getMatchEvent,
    onSuccess: (match) => {
      cacheMatch(queryClient, match);
      showToast({ message: t("schedule.toasts.declined"), tone: "neutral" });
    },
  });
}
