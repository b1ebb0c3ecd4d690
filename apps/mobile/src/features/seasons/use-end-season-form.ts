import { zodResolver } from "@hookform/resolvers/zod";
import { type SeasonView, startSeasonMutation } from "@remontada/api-client";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { parseApiError } from "../../api/api-error";
import { useApiMutation } from "../../api/use-api-mutation";
import { showServerErrors } from "../../components/server-errors";
import { getLeagueEvent } from "../leagues/league-event";
import { seasonNameSchema } from "../leagues/league-schemas";

const endSeasonSchema = z.object({ name: seasonNameSchema });

interface EndSeasonForm {
  form: UseFormReturn<z.infer<typeof endSeasonSchema>>;
  submit: () => void;
  isSubmitting: boolean;
}

export function useEndSeasonForm(
  leagueId: string,
  season: SeasonView,
  onEnded: () => void,
): EndSeasonForm {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(endSeasonSchema),
    values: { name: t("seasons.defaultName", { number: season.number + 1 }) },
  });
  const mutation = useApiMutation(startSeasonMutation(), {
    getEvent: getLeagueEvent,
    onSuccess: onEnded,
    onError(error) {
      if (parseApiError(error).code === "season_already_ended") {
        onEnded();
      } else {
        showServerErrors(form, error);
      }
    },
    showsErrorToast: false,
  });

  // With `endingSeasonId`, a retry after a lost response cannot end the new season as well.
  const submit = form.handleSubmit(({ name }) =>
    mutation.mutate({ path: { leagueId }, body: { name, endingSeasonId: season.id } }),
  );

  return { form, submit: () => void submit(), isSubmitting: mutation.isPending };
}
