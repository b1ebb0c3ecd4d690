import { zodResolver } from "@hookform/resolvers/zod";
import type { MatchOptions } from "@remontada/api-client";
import { Banner, Button, Dialog, Sheet } from "@remontada/ui";
import { useRouter } from "expo-router";
import Copy from "lucide-react-native/icons/copy";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "../../components/form-screen";
import { useGoBack } from "../../hooks/use-go-back";
import { logMatchSchema, type LogMatchValues } from "./log-match-schema";
import { MatchFields } from "./match-fields";
import { PreviewContent } from "./preview-content";
import { buildReviewedResult, type ReviewedResult } from "./reviewed-result";
import type { SaveResult } from "./save-result";

type Step =
  | { name: "editing"; errorMessage?: string }
  | { name: "reviewing"; review: ReviewedResult }
  | { name: "duplicate"; review: ReviewedResult; matchId: string }
  /** `matchId` is the match to open, or null to go back. */
  | { name: "leaving"; matchId: string | null };

interface LogMatchFormProps {
  title: string;
  saveLabel: string;
  options: MatchOptions;
  initialValues: LogMatchValues;
  initialErrorMessage?: string;
  onSave: SaveResult;
}

export function LogMatchForm({
  title,
  saveLabel,
  options,
  initialValues,
  initialErrorMessage,
  onSave,
}: LogMatchFormProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const form = useForm({ resolver: zodResolver(logMatchSchema), defaultValues: initialValues });
  const [step, setStep] = useState<Step>({ name: "editing", errorMessage: initialErrorMessage });
  const [isSaving, setIsSaving] = useState(false);

  async function saveReview(review: ReviewedResult, allowDuplicate: boolean): Promise<void> {
    setIsSaving(true);
    const outcome = await onSave({ ...review.result, allowDuplicate });
    setIsSaving(false);
    if (outcome.status !== "refused") {
      setStep({ name: "leaving", matchId: outcome.status === "saved" ? outcome.matchId : null });
      return;
    }
    const { duplicateMatchId, message } = outcome.refusal;
    setStep(
      duplicateMatchId === null
        ? { name: "editing", errorMessage: message }
        : { name: "duplicate", review, matchId: duplicateMatchId },
    );
  }

  function resumeEditing(): void {
    if (!isSaving) setStep({ name: "editing" });
  }

  function leaveScreen(): void {
    if (step.name === "leaving" && step.matchId !== null)
      router.dismissTo(`/matches/${step.matchId}`);
    else goBack();
  }

  return (
    <FormScreen
      title={title}
      isDirty={form.formState.isDirty}
      isSubmitting={isSaving}
      isSaved={step.name === "leaving"}
      submitLabel={t("logMatch.review")}
      onSubmit={form.handleSubmit((values) =>
        setStep({ name: "reviewing", review: buildReviewedResult(options, values) }),
      )}
      onSaved={leaveScreen}
    >
      {step.name === "editing" && step.errorMessage !== undefined && (
        <Banner tone="danger" title={t("matchQueue.notSaved")} message={step.errorMessage} />
      )}
      <MatchFields control={form.control} options={options} />
      <Sheet
        isOpen={step.name === "reviewing"}
        title={t("logMatch.review")}
        isTitleHidden
        onClose={resumeEditing}
        footer={
          step.name === "reviewing" && (
            <Button
              label={saveLabel}
              isLoading={isSaving}
              onPress={() => void saveReview(step.review, false)}
            />
          )
        }
      >
        {step.name === "reviewing" && <PreviewContent review={step.review} />}
      </Sheet>
      <Dialog
        isOpen={step.name === "duplicate"}
        icon={Copy}
        title={t("logMatch.duplicate.title")}
        message={t("logMatch.duplicate.message")}
        onClose={resumeEditing}
        actions={
          step.name === "duplicate" && (
            <>
              <Button
                label={t("logMatch.duplicate.open")}
                isDisabled={isSaving}
                onPress={() => setStep({ name: "leaving", matchId: step.matchId })}
              />
              <Button
                variant="outline"
                label={t("logMatch.duplicate.saveAnyway")}
                isLoading={isSaving}
                onPress={() => void saveReview(step.review, true)}
              />
            </>
          )
        }
      />
    </FormScreen>
  );
}
