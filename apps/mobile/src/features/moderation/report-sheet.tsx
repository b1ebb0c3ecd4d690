import { Button, FieldError, RadioList, Sheet, Text } from "@remontada/ui";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "../../components/form-fields";
import { translateMessage } from "../../i18n/translation-key";
import { REASONS_BY_TARGET, type ReportSubject, useReportForm } from "./use-report-form";

interface ReportSheetProps {
  subject: ReportSubject;
  isOpen: boolean;
  onClose: () => void;
}

/** Keeps an unsent report's input for as long as it stays mounted. */
export function ReportSheet({ subject, isOpen, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, isPending, submit } = useReportForm(subject, onClose);
  const { field, fieldState } = useController({ control, name: "reason" });
  const reasonError = translateMessage(fieldState.error?.message);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`moderation.report.action.${subject.type}`)}
      footer={
        <Button label={t("moderation.report.submit")} isLoading={isPending} onPress={submit} />
      }
    >
      <Text color="$muted">{t("moderation.report.message", { name: subject.name })}</Text>
      {/* Above the options, which can fill a small screen. */}
      {reasonError ? <FieldError message={reasonError} /> : null}
      <RadioList
        label={t("moderation.report.reason")}
        options={REASONS_BY_TARGET[subject.type].map((value) => ({
          value,
          label: t(`moderation.report.reasons.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      <FormTextField
        control={control}
        name="comment"
        label={t("moderation.report.comment")}
        placeholder={t("moderation.report.commentPlaceholder")}
        returnKeyType="done"
      />
    </Sheet>
  );
}
