import { zodResolver } from "@hookform/resolvers/zod";
import {
  type MatchDetail,
  scheduleMatchMutation,
  updateScheduledMatchMutation,
} from "@remontada/api-client";
import { showToast } from "@remontada/ui";
import { useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { parseApiError } from "../../api/api-error";
import { useApiMutation } from "../../api/use-api-mutation";
import { showServerErrors } from "../../components/server-errors";
import { getMatchEvent } from "../matches/match-event";
import { cacheMatch } from "../matches/use-match-actions";
import { createScheduleSchema, type ScheduleValues } from "./schedule-schema";

interface ScheduleForm {
  form: UseFormReturn<ScheduleValues>;
  matchId: string;
  submit: () => void;
  isSubmitting: boolean;
  isSaved: boolean;
}

/** Updates the match `editedMatchId`, or schedules a new one when it is undefined. */
export function useScheduleForm(
  initialValues: ScheduleValues,
  editedMatchId: string | undefined,
): ScheduleForm {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isEditing = editedMatchId !== undefined;
  // One id for every attempt, so a retry after a lost response schedules no second match.
  const [matchId] = useState(() => editedMatchId ?? randomUUID());
  const form = useForm<ScheduleValues>({
    defaultValues: initialValues,
    resolver: zodResolver(createScheduleSchema(isEditing ? initialValues.scheduledAt : null)),
  });

  const mutationOptions = {
    showsErrorToast: false,
    getEvent: getMatchEvent,
    onSuccess(match: MatchDetail): void {
      cacheMatch(queryClient, match);
      showToast({
        tone: "success",
        message: t(isEditing ? "schedule.toasts.updated" : "schedule.toasts.scheduled"),
      });
    },
    onError(error: unknown): void {
      const message = parseApiError(error).fieldMessages.playerIds;
      if (message === undefined) {
        showServerErrors(form, error);
      } else {
        form.setError("players", { type: "server", message });
      }
    },
  };
  const creation = useApiMutation(scheduleMatchMutation(), mutationOptions);
  const update = useApiMutation(updateScheduledMatchMutation(), mutationOptions);

  function saveMatch({ leagueId, players, scheduledAt, club }: ScheduleValues): void {
    const body = {
      playerIds: players.map((player) => player?.id ?? null),
      scheduledAt: scheduledAt.toISOString(),
      clubId: club?.id ?? null,
    };
    if (isEditing) {
      update.mutate({ path: { matchId }, body });
    } else {
      creation.mutate({ body: { ...body, id: matchId, leagueId } });
    }
  }

  const { isPending, isSuccess } = isEditing ? update : creation;
  return {
    form,
    matchId,
    submit: () => void form.handleSubmit(saveMatch)(),
    isSubmitting: isPending,
    isSaved: isSuccess,
  };
}
