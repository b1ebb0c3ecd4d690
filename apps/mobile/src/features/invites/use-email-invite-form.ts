import { zodResolver } from "@hookform/resolvers/zod";
import { sendEmailInviteMutation } from "@remontada/api-client";
import { showToast } from "@remontada/ui";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useApiMutation } from "../../api/use-api-mutation";
import { showServerErrors } from "../../components/server-errors";
import { messageKey } from "../../i18n/translation-key";

const emailInviteSchema = z.object({
  email: z
    .string()
    .trim()
    .pipe(z.email(messageKey("invites.email.invalid"))),
});

interface EmailInviteForm {
  form: UseFormReturn<z.infer<typeof emailInviteSchema>>;
  submit: () => void;
  isSubmitting: boolean;
}

export function useEmailInviteForm(leagueId: string): EmailInviteForm {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(emailInviteSchema), defaultValues: { email: "" } });
  const mutation = useApiMutation(sendEmailInviteMutation(), {
    onSuccess(_response, { body }) {
      form.reset();
      showToast({ message: t("invites.email.sent", { email: body.email }) });
    },
    onError: (error) => showServerErrors(form, error),
    showsErrorToast: false,
  });

  const submit = form.handleSubmit((body) => mutation.mutate({ path: { leagueId }, body }));

  return { form, submit: () => void submit(), isSubmitting: mutation.isPending };
}
