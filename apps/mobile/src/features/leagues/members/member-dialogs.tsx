import type { PlayerSummary } from "@remontada/api-client";
import { showToast } from "@remontada/ui";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import UserMinus from "lucide-react-native/icons/user-minus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/confirm-dialog";
import { useRemoveMember, useTransferAdmin } from "./use-members";

interface MemberDialogProps {
  leagueId: string;
  /** Null closes the dialog. */
  player: PlayerSummary | null;
  onClose: () => void;
}

export function RemoveMemberDialog({ leagueId, player, onClose }: MemberDialogProps): ReactElement {
  const { t } = useTranslation();
  const name = player?.displayName ?? "";
  const mutation = useRemoveMember(() => {
    onClose();
    showToast({ message: t("leagues.members.removed") });
  });

  return (
    <ConfirmDialog
      isOpen={player !== null}
      icon={UserMinus}
      title={t("leagues.members.removeTitle", { name })}
      message={t("leagues.members.removeMessage")}
      confirmLabel={t("leagues.members.removeConfirm")}
      isDestructive
      isPending={mutation.isPending}
      onConfirm={() => player && mutation.mutate({ path: { leagueId, playerId: player.id } })}
      onCancel={onClose}
    />
  );
}

export function TransferAdminDialog({
  leagueId,
  player,
  onClose,
}: MemberDialogProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useTransferAdmin(onClose);

  return (
    <ConfirmDialog
      isOpen={player !== null}
      icon={ShieldCheck}
      title={t("leagues.members.transferTitle", { name: player?.displayName ?? "" })}
      message={t("leagues.members.transferMessage")}
      confirmLabel={t("leagues.members.makeAdmin")}
      isPending={mutation.isPending}
      onConfirm={() =>
        player && mutation.mutate({ path: { leagueId }, body: { playerId: player.id } })
      }
      onCancel={onClose}
    />
  );
}
