import { zodResolver } from "@hookform/resolvers/zod";
import type { MatchView } from "@remontada/api-client";
import { Button, type ButtonProps, Sheet, Text } from "@remontada/ui";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { parseApiError } from "../../api/api-error";
import { FormTextField } from "../../components/form-fields";
import { createNameSchema } from "../../format/name-schema";
import { getShortName } from "../../format/names";
import { useDisputeMatch } from "./use-match-actions";

const disputeSchema = z.object({
  reason: createNameSchema(0, 200, "matches.dispute.reasonTooLong"),
});

interface DisputeButtonProps extends Pick<ButtonProps, "flex" | "size" | "isDisabled"> {
  match: MatchView;
}

/** Opens a sheet that names the consequence and takes an optional reason. */
export function DisputeButton({ match, ...buttonProps }: DisputeButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispute = useDisputeMatch();
  const form = useForm({ resolver: zodResolver(disputeSchema), defaultValues: { reason: "" } });
  // The revision that the player saw: the result can be resubmitted while the sheet is open.
  const [revision, setRevision] = useState<number | null>(null);
  const closeSheet = (): void => setRevision(null);

  const submitDispute = form.handleSubmit(({ reason }) => {
    if (revision === null) return;
    dispute.mutate(
      { path: { matchId: match.id }, body: { revision, reason: reason || null } },
      {
        onSuccess: closeSheet,
        onError: (error) => {
          if (parseApiError(error).status === 409) closeSheet();
        },
      },
    );
  });

  return (
    <>
      <Button
        {...buttonProps}
        variant="outline"
        label={t("matches.actions.dispute")}
        onPress={() => setRevision(match.revision)}
      />
      <Sheet
        isOpen={revision !== null}
        onClose={closeSheet}
        title={t("matches.dispute.title")}
        footer={
          <Button
            variant="danger"
            label={t("matches.dispute.submit")}
            isLoading={dispute.isPending}
            onPress={submitDispute}
          />
        }
      >
        <Text color="$muted">
          {match.status === "confirmed"
            ? t("matches.dispute.confirmedMessage")
            : t("matches.dispute.pendingMessage", {
                name: match.loggedBy && getShortName(match.loggedBy),
              })}
        </Text>
        <FormTextField
          control={form.control}
          name="reason"
          label={t("matches.dispute.reason")}
          placeholder={t("matches.dispute.reasonPlaceholder")}
          returnKeyType="done"
        />
      </Sheet>
    </>
  );
}
