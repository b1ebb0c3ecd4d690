import { zodResolver } from "@hookform/resolvers/zod";
import { createLeagueMutation, type LeagueDetail } from "@remontada/api-client";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../api/use-api-mutation";
import { showServerErrors } from "../../components/server-errors";
import { createLeagueSchema, type CreateLeagueValues } from "./league-schemas";
import { useStoreLeague } from "./use-league";

interface CreateLeagueForm {
  form: UseFormReturn<CreateLeagueValues>;
  submit: () => void;
  isSubmitting: boolean;
  createdLeague: LeagueDetail | undefined;
}

export function useCreateLeagueForm(): CreateLeagueForm {
  const { t } = useTranslation();
  const form = useForm<CreateLeagueValues>({
    resolver: zodResolver(createLeagueSchema),
    defaultValues: {
      name: "",
      visibility: "private",
      requiresApproval: false,
      category: "open",
      seasonName: t("seasons.defaultName", { number: 1 }),
      club: null,
    },
  });
  const mutation = useApiMutation(createLeagueMutation(), {
    onSuccess: useStoreLeague(),
    onError: (error) => showServerErrors(form, error),
    showsErrorToast: false,
  });

  const submit = form.handleSubmit(({ club, requiresApproval, ...values }) =>
    mutation.mutate({
      body: {
        ...values,
        requiresApproval: requiresApproval && values.visibility === "public",
        clubId: club?.id ?? null,
      },
    }),
  );

  return {
    form,
    submit: () => void submit(),
    isSubmitting: mutation.isPending,
    createdLeague: mutation.data,
  };
}
