import type { MatchView } from "@remontada/api-client";
import { Button } from "@remontada/ui";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../components/confirm-dialog";
import { useGoBack } from "../../hooks/use-go-back";
import { useDeleteMatch } from "./use-match-actions";

export function DeleteMatchButton({ match }: { match: MatchView }): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteMatch(match, useGoBack());
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <Button
        variant="dangerSoft"
        size="small"
        icon={Trash}
        label={t("matches.actions.delete")}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        isDestructive
        isPending={deletion.isPending}
        title={t("matches.delete.title")}
        message={t(
          match.status === "confirmed"
            ? "matches.delete.confirmedMessage"
            : "matches.delete.unconfirmedMessage",
        )}
        confirmLabel={t("common.delete")}
        onConfirm={() => deletion.mutate({ path: { matchId: match.id } })}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
