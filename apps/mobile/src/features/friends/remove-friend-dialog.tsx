import type { PlayerSummary } from "@remontada/api-client";
import UserMinus from "lucide-react-native/icons/user-minus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../components/confirm-dialog";
import { useRemoveFriendship } from "./use-friendship-actions";

interface RemoveFriendDialogProps {
  player: PlayerSummary;
  isOpen: boolean;
  onClose: () => void;
}

export function RemoveFriendDialog({
  player,
  isOpen,
  onClose,
}: RemoveFriendDialogProps): ReactElement {
  const { t } = useTranslation();
  const { isPending, onPress } = useRemoveFriendship(player, "removed", onClose);

  return (
    <ConfirmDialog
      isOpen={isOpen}
      icon={UserMinus}
      title={t("friends.removeTitle", { name: player.displayName })}
      message={t("friends.removeMessage")}
      confirmLabel={t("common.remove")}
      isDestructive
      isPending={isPending}
      onConfirm={onPress}
      onCancel={onClose}
    />
  );
}
