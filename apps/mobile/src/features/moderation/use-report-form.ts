import { zodResolver } from "@hookform/resolvers/zod";
import { createReportMutation, type ReportReason, type ReportTarget } from "@remontada/api-client";
import { showToast } from "@remontada/ui";
import { type Control, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useApiMutation } from "../../api/use-api-mutation";
import { showServerErrors } from "../../components/server-errors";
import { createNameSchema } from "../../format/name-schema";
import { messageKey } from "../../i18n/translation-key";

export interface ReportSubject {
  type: ReportTarget;
  id: string;
  name: string;
}

export const REASONS_BY_TARGET = {
  player: ["offensive", "harassment", "impersonation", "false_results", "spam", "other"],
  league: ["offensive", "impersonation", "false_results", "spam", "other"],
  club: ["offensive", "spam", "other"],
} as const satisfies Record<ReportTarget, ReportReason[]>;

const reportSchema = z.object({
  reason: z
    .string()
    .pipe(z.enum(REASONS_BY_TARGET.player, messageKey("moderation.report.reasonRequired"))),
  comment: createNameSchema(0, 500, "moderation.report.commentTooLong"),
});

interface ReportForm {
  control: Control<z.input<typeof reportSchema>, unknown, z.output<typeof reportSchema>>;
  isPending: boolean;
  submit: () => void;
}

export function useReportForm(subject: ReportSubject, onSent: () => void): ReportForm {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { reason: "", comment: "" },
  });
  const { isPending, mutate } = useApiMutation(createReportMutation(), {
    showsErrorToast: false,
    onError: (error) => showServerErrors(form, error),
    onSuccess() {
      onSent();
      form.reset();
      showToast({ message: t("moderation.report.sent") });
    },
  });
  const submitReport = form.handleSubmit(({ reason, comment }) =>
    mutate({
      body: { targetType: subject.type, targetId: subject.id, reason, comment: comment || null },
    }),
  );

  return { control: form.control, isPending, submit: () => void submitReport() };
}
